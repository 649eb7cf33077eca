import type {FleetShip} from '@keelmark/core';

import {useAccount} from '@infra/account';
import type {ResourceState} from '@infra/resourceState';
import {usePersistedList} from '@infra/usePersistedResource';

import {createFleetQuery} from '../fleetApi';

/** Reads the fleet without fetching it on mount; `useFleetSync` keeps it current. */
export function useFleet(): ResourceState<FleetShip[]> {
  return usePersistedList({...createFleetQuery(useAccount()), refetchOnMount: false});
}
