import {getShipState, summarizeShip} from '@keelmark/core';

import {useShipStatus} from '@domain/ship/useCases/useShipSection';
import {selectResource} from '@infra/resourceState';
import {useToday} from '@store/clockStore';

export function useOverviewScreen(shipId: string) {
  const today = useToday();
  return selectResource(useShipStatus(shipId), status => {
    const summary = summarizeShip(status);
    return {status, state: getShipState(summary, today), earliestDueDate: summary.earliestDueDate};
  });
}
