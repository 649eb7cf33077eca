import {useAccount} from '@infra/account';
import {usePersistedList} from '@infra/usePersistedResource';

import {createFleetDeadlinesQuery} from '../fleetApi';
import {useFleetDerivedList} from './useFleetDerivedList';

export function useFleetDeadlines() {
  return useFleetDerivedList(createFleetDeadlinesQuery(useAccount()));
}

/** The deadlines that the device already holds. Sends no request. */
export function useStoredFleetDeadlines() {
  return usePersistedList({...createFleetDeadlinesQuery(useAccount()), enabled: false}).data;
}
