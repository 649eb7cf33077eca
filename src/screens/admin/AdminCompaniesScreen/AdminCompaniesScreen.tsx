import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ADMIN_LISTS} from '@domain/admin/adminApi';

import {RecordListScreen} from '../shared/RecordListScreen';
import {useSearchedList} from '../shared/useSearchedList';

export function AdminCompaniesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordListScreen
      {...useSearchedList(ADMIN_LISTS.companies)}
      title={t('admin.lists.AdminCompanies')}
      entity="company"
      icon="domain"
      toRow={({name, kind}) => ({title: name, subtitle: t(`enums.option.${kind}`)})}
      columns={[
        {title: t('fields.name'), flex: 3, renderCell: ({name}) => name},
        {title: t('fields.kind'), flex: 1, renderCell: ({kind}) => t(`enums.option.${kind}`)},
      ]}
      onAdd={() => navigation.navigate('CompanyForm')}
      onPressRow={({id}) => navigation.navigate('CompanyForm', {id})}
    />
  );
}
