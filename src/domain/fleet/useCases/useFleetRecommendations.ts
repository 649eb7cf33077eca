import {useAccount} from '@infra/account';

import {createFleetRecommendationsQuery} from '../fleetApi';
import {useFleetDerivedList} from './useFleetDerivedList';

export function useFleetRecommendations() {
  return useFleetDerivedList(createFleetRecommendationsQuery(useAccount()));
}
