import {useShipList} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {findById} from '@utils/lists';

export function useVisitScreen(shipId: string, visitId: string) {
  return selectResource(useShipList(shipId, 'surveys'), visits => findById(visits, visitId));
}
