import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

export function useRecommendationScreen(shipId: string, recommendationId: string) {
  return selectResource(useShipStatus(shipId), ({recommendations}) =>
    findById(recommendations, recommendationId),
  );
}
