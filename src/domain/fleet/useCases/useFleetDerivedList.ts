import {useAccount} from '@infra/account';
import type {createPagedQuery} from '@infra/resourceCache';
import type {ResourceState} from '@infra/resourceState';
import {usePersistedList, usePersistedResource} from '@infra/usePersistedResource';

import {createFleetQuery, getFleetRevision} from '../fleetApi';

/** A list over the whole fleet, which is fetched again only when Fleet shows a change. */
export function useFleetDerivedList<Item>(
  query: ReturnType<typeof createPagedQuery<Item>>,
): ResourceState<Item[]> {
  const fleet = usePersistedResource(createFleetQuery(useAccount()));
  const knownRevision = {revision: getFleetRevision(fleet.data), fetchedAt: fleet.fetchedAt ?? 0};
  const list = usePersistedList({staleTime: Infinity, ...query}, knownRevision);

  return {
    ...list,
    isFetching: list.isFetching || fleet.isFetching,
    failure: list.failure ?? fleet.failure,
    async refresh() {
      await Promise.all([fleet.refresh(), list.failure && list.refresh()]);
    },
  };
}
