import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {useToday} from '@store/clockStore';
import {formatDayOf, joinFacts} from '@utils/formatting';

import {describeGrantee, describeGrantEnd} from '../shared/describeGrant';
import {RecordListScreen} from '../shared/RecordListScreen';
import {useSearchedList} from '../shared/useSearchedList';

export function AdminGrantsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <RecordListScreen
      {...useSearchedList(ADMIN_LISTS.grants)}
      title={t('admin.lists.AdminGrants')}
      entity="grant"
      icon="key"
      toRow={grant => ({
        title: grant.shipName,
        subtitle: joinFacts(describeGrantee(grant), describeGrantEnd(grant, today)),
      })}
      columns={[
        {title: t('fields.shipId'), flex: 2, renderCell: ({shipName}) => shipName},
        {title: t('admin.access.grantee'), flex: 3, renderCell: describeGrantee},
        {
          title: t('admin.access.grantedAt'),
          flex: 1.5,
          renderCell: ({grantedAt}) => formatDayOf(grantedAt),
        },
        {
          title: t('fields.expiresOn'),
          flex: 2,
          renderCell: grant => describeGrantEnd(grant, today),
        },
      ]}
      onAdd={() => navigation.navigate('GrantForm')}
      onPressRow={({id}) => navigation.navigate('GrantForm', {id})}
    />
  );
}
