import {
  DUE_STATES,
  getShipState,
  listShipAlerts,
  normalizeImoNumber,
  type CalendarDate,
  type DueState,
  type FleetShip,
  type ShipAlert,
} from '@keelmark/core';

import {normalizeSearchText} from '@utils/search';

export interface FleetRow {
  ship: FleetShip;
  state: DueState | null;
  alerts: ShipAlert[];
  searchName: string;
}

/** Lower is more urgent. An alert ranks with overdue, and a ship with no dates ranks last. */
function getUrgencyRank({state, alerts}: FleetRow): number {
  if (alerts.length > 0) {
    return 0;
  }
  return state === null ? DUE_STATES.length : DUE_STATES.indexOf(state);
}

function getLookupTime({ship}: FleetRow): number {
  return ship.inspection ? Date.parse(ship.inspection.lookedUpAt) : 0;
}

/** A ship with no due date sorts last. */
function compareDueDates({ship: left}: FleetRow, {ship: right}: FleetRow): number {
  if (left.earliestDueDate === right.earliestDueDate) {
    return 0;
  }
  if (left.earliestDueDate === null || right.earliestDueDate === null) {
    return left.earliestDueDate === null ? 1 : -1;
  }
  return left.earliestDueDate < right.earliestDueDate ? -1 : 1;
}

/** Orders by latest inspection, urgency and due date. The stable sort keeps ties in name order. */
export function buildFleetRows(ships: readonly FleetShip[], today: CalendarDate): FleetRow[] {
  return ships
    .map(ship => ({
      ship,
      state: getShipState(ship, today),
      alerts: listShipAlerts(ship, today),
      searchName: normalizeSearchText(ship.name),
    }))
    .sort(
      (left, right) =>
        getLookupTime(right) - getLookupTime(left) ||
        getUrgencyRank(left) - getUrgencyRank(right) ||
        compareDueDates(left, right),
    );
}

export function searchFleetRows(rows: readonly FleetRow[], searchText: string): FleetRow[] {
  const nameText = normalizeSearchText(searchText);
  const imoText = normalizeImoNumber(searchText) || nameText;
  return rows.filter(
    ({ship, searchName}) => searchName.includes(nameText) || ship.imoNumber.includes(imoText),
  );
}
