import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {AdminRoutes} from '@routes/routeTypes';
import {searchItems} from '@utils/search';

import {ADMIN_SECTIONS, useAdminSections} from '../shared/adminSections';
import type {RecordRow} from '../shared/recordRows';

export function useAdminShipRecordsScreen({shipId, section}: AdminRoutes['AdminShipRecords']) {
  const navigation = useNavigation();
  const resource = useAdminSections(shipId);
  const [searchText, onSearch] = useState('');
  const {entity, icon, formRoute} = ADMIN_SECTIONS[section];

  return {
    entity,
    icon,
    resource,
    subtitle: resource.data?.status.ship.name,
    items: searchItems(resource.data?.rows[section] ?? [], searchText, ({title, subtitle}) => [
      title,
      subtitle,
    ]),
    searchText,
    onSearch,
    onAdd: () => navigation.navigate(formRoute, {shipId}),
    onPressRow: ({id}: RecordRow) =>
      section === 'visits'
        ? navigation.navigate('VisitEditor', {shipId, visitId: id})
        : navigation.navigate(formRoute, {shipId, id}),
  };
}
