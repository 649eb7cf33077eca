import {getShipState, listDeadlines, summarizeShip} from '@keelmark/core';

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {useToday} from '@store/clockStore';

export function useOverviewScreen(shipId: string) {
  const today = useToday();
  return selectResource(useShipStatus(shipId), status => ({
    status,
    state: getShipState(summarizeShip(status), today),
    firstDeadline: listDeadlines(status)[0],
  }));
}
