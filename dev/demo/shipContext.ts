import type {CalendarDate, ShipStatus} from '@keelmark/core';

import type {HttpClient} from '../support/httpClient';
import type {ClassHistory} from './data/demoShip';
import type {PlannedVisit} from './visitPlan';

/** What each step of loading one ship's history needs. */
export interface ShipContext {
  staff: HttpClient;
  /** `/ships/:id` */
  shipPath: string;
  history: ClassHistory;
  visits: PlannedVisit[];
  today: CalendarDate;
}

export function fetchShipStatus({staff, shipPath}: ShipContext): Promise<ShipStatus> {
  return staff.get(`${shipPath}/status`);
}
