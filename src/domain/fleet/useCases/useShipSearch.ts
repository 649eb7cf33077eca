import {appendQuery} from '@api/paths';
import {useLiveList} from '@infra/useLiveResource';

import {fleetPageSchema} from '../fleetApi';

/** Searches ships by name or ID number on the server. A null `searchText` disables the search. */
export function useShipSearch(searchText: string | null) {
  return useLiveList(
    searchText === null ? null : appendQuery('/ships', {q: searchText}),
    fleetPageSchema,
  );
}
