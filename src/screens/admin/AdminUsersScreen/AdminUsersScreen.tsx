import type {User} from '@keelmark/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Pill} from '@components/Pill/Pill';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {describeOrganisation, describeRole} from '@i18n/describeProfile';

import {toChoice} from '../shared/directory';
import {RecordListScreen} from '../shared/RecordListScreen';
import {useSearchedList} from '../shared/useSearchedList';

function UserStatus({user}: {user: User}) {
  const {t} = useTranslation();
  if (!user.active) {
    return <Pill tone="grey" label={t('admin.users.deactivated')} />;
  }
  return user.invitationPending ? (
    <Pill tone="amber" label={t('admin.users.invited')} />
  ) : (
    <Pill tone="green" label={t('admin.users.active')} />
  );
}

export function AdminUsersScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordListScreen
      {...useSearchedList(ADMIN_LISTS.users)}
      title={t('admin.lists.AdminUsers')}
      entity="user"
      icon="account"
      toRow={user => ({
        title: user.email,
        subtitle: toChoice(user).detail,
        footer: <UserStatus user={user} />,
      })}
      columns={[
        {title: t('fields.email'), flex: 3, renderCell: ({email}) => email},
        {title: t('fields.role'), flex: 2, renderCell: describeRole},
        {title: t('admin.users.organisation'), flex: 3, renderCell: describeOrganisation},
        {title: t('fields.status'), flex: 1.5, renderCell: user => <UserStatus user={user} />},
      ]}
      onAdd={() => navigation.navigate('UserForm')}
      onPressRow={({id}) => navigation.navigate('UserForm', {id})}
    />
  );
}
