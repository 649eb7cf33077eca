import {useAccount} from '@infra/account';

import {createFleetDeadlinesQuery} from '../fleetApi';
import {useFleetDerivedList} from './useFleetDerivedList';

export function useFleetDeadlines() {
  return useFleetDerivedList(createFleetDeadlinesQuery(useAccount()));
}
