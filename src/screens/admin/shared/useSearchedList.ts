import {useRoute} from '@react-navigation/native';
import {useState} from 'react';

import {useAdminSearch, type ListEndpoint} from '@domain/admin/useCases/useAdminList';
import type {RouteProps} from '@routes/routeTypes';

/** A paged list that is searched on the server, as props for `RecordListScreen`. */
export function useSearchedList<Item>(endpoint: ListEndpoint<Item>) {
  const {params} = useRoute<RouteProps<'AdminShips'>['route']>();
  const [searchText, onSearch] = useState(params?.q ?? '');
  const resource = useAdminSearch(endpoint, searchText);
  return {resource, items: resource.data, searchText, onSearch};
}
