import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Notice} from '@components/Notice/Notice';
import {ADMIN_LISTS} from '@domain/admin/adminApi';
import {useAdminList} from '@domain/admin/useCases/useAdminList';

/** Warns when the company has no access grant, because owning a ship gives no access to it. */
export function NoGrantsNotice({companyId}: {companyId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const grants = useAdminList(ADMIN_LISTS.grants, {companyId}).data;
  return (
    grants?.length === 0 && (
      <Notice
        tone="amber"
        message={t('admin.users.noGrants')}
        action={{
          label: t('admin.users.giveAccess'),
          onPress: () => navigation.navigate('GrantForm', {companyId}),
        }}
      />
    )
  );
}
