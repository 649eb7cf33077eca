import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ListRow/ListRow';
import {useAdminSearch} from '@domain/admin/useCases/useAdminList';
import {selectResource} from '@infra/resourceState';

import {DIRECTORY_ENDPOINTS, toChoice, type DirectoryEntity} from '../shared/directory';
import {DESTINATION_ICONS} from './destinations';
import {PreviewCard} from './PreviewCard';

const LIST_ROUTES = {ship: 'AdminShips', company: 'AdminCompanies', user: 'AdminUsers'} as const;

export function SearchResults({entity, searchText}: {entity: DirectoryEntity; searchText: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const records = useAdminSearch(DIRECTORY_ENDPOINTS[entity], searchText);
  const listRoute = LIST_ROUTES[entity];
  const openRecord = {
    ship: (shipId: string) => navigation.navigate('AdminShip', {shipId}),
    company: (id: string) => navigation.navigate('CompanyForm', {id}),
    user: (id: string) => navigation.navigate('UserForm', {id}),
  }[entity];

  return (
    <PreviewCard
      icon={DESTINATION_ICONS[listRoute]}
      title={t(`admin.lists.${listRoute}`)}
      resource={selectResource(records, items => items.map(toChoice))}
      emptyMessage={t('common.noMatches')}
      renderRow={({id, label, detail}) => (
        <ListRow key={id} title={label} subtitle={detail} onPress={() => openRecord(id)} />
      )}
      onSeeAll={() => navigation.navigate(listRoute, {q: searchText})}
    />
  );
}
