import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';

export function useEndorsementScreen(shipId: string) {
  return selectResource(useShipStatus(shipId), ({lastVisit}) => lastVisit);
}
