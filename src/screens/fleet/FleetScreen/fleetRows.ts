import {
  getShipState,
  listShipAlerts,
  normalizeImoNumber,
  type CalendarDate,
  type DueState,
  type FleetShip,
  type ShipAlert,
} from '@keelmark/core';

import {createTextMatcher, normalizeSearchText} from '@utils/search';

export interface FleetRow {
  ship: FleetShip;
  state: DueState | null;
  alerts: ShipAlert[];
  searchName: string;
}

export function hasProblem({state, alerts}: FleetRow): boolean {
  return state === 'overdue' || alerts.length > 0;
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

/**
 * Orders by latest inspection, then problems first, then due date; ties stay in name order. The
 * badge's ranking is not used, because it puts a window with months left before an item due today.
 */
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
        Number(hasProblem(right)) - Number(hasProblem(left)) ||
        compareDueDates(left, right),
    );
}

export function searchFleetRows(rows: readonly FleetRow[], searchText: string): FleetRow[] {
  const matchesName = createTextMatcher(searchText);
  const imoText = normalizeImoNumber(searchText) || searchText;
  return rows.filter(
    ({ship, searchName}) => matchesName(searchName) || ship.imoNumber.includes(imoText),
  );
}
