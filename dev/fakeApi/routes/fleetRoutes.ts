import {
  fleetDeadlineQuerySchema,
  getDeadlineKey,
  matchesDueState,
  isOpenRecommendation,
  listDeadlines,
  normalizeImoNumber,
  pageQuerySchema,
  ROLES,
  searchQuerySchema,
  summarizeShip,
  type FleetDeadline,
  type FleetShip,
  type Ship,
} from '@keelmark/core';

import {canReadShip, findInspection, listReadableShips} from '../access';
import {compareAscending, getPage, sortRows} from '../lists';
import {defineRoute, type Reader} from '../route';
import {getShipStatus} from '../shipRecords';

const NO_RECORDS = {
  certificates: [],
  periodicalSurveys: [],
  continuousItems: [],
  recommendations: [],
};

/** After an inspection has expired, the row only identifies the ship. */
function toFleetShip(reader: Reader, ship: Ship): FleetShip {
  const {id, name, imoNumber, flagCode, shipType} = ship;
  const status = canReadShip(reader, ship) ? getShipStatus(reader, ship) : null;
  const inspection = findInspection(reader, ship);
  return {
    id,
    name,
    imoNumber,
    flagCode,
    shipType,
    ...summarizeShip(status ?? NO_RECORDS),
    classStatus: status?.classRecord?.status ?? null,
    revision: status?.revision ?? null,
    inspection: inspection
      ? {lookedUpAt: inspection.lookedUpAt, expiresAt: inspection.expiresAt}
      : null,
  };
}

function matchesSearch({name, imoNumber}: Ship, searchText: string): boolean {
  return (
    name.toLowerCase().includes(searchText.toLowerCase()) ||
    imoNumber.includes(normalizeImoNumber(searchText) || searchText)
  );
}

function listFleetDeadlines(reader: Reader): FleetDeadline[] {
  return listReadableShips(reader).flatMap(ship =>
    listDeadlines(getShipStatus(reader, ship)).map(deadline => ({
      ...deadline,
      shipId: ship.id,
      shipName: ship.name,
    })),
  );
}

export const FLEET_ROUTES = [
  defineRoute('GET /ships', ROLES, request => {
    const {q: searchText = '', ...pageQuery} = searchQuerySchema.parse(request.query);
    const ships = request.tables.ships
      .filter(ship => canReadShip(request, ship) || findInspection(request, ship))
      .filter(ship => matchesSearch(ship, searchText));
    const sorted = sortRows(
      ships,
      compareAscending(ship => ship.name),
    );
    return {
      body: getPage(
        sorted.map(ship => toFleetShip(request, ship)),
        pageQuery,
      ),
    };
  }),

  defineRoute('GET /fleet/due', ROLES, request => {
    const {shipId, state, today, from, to, ...pageQuery} = fleetDeadlineQuerySchema.parse(
      request.query,
    );
    const deadlines = listFleetDeadlines(request)
      .filter(deadline => !shipId || shipId.includes(deadline.shipId))
      .filter(deadline => !from || deadline.dueDate >= from)
      .filter(deadline => !to || deadline.dueDate <= to)
      .filter(
        deadline =>
          !state || !today || state.some(dueState => matchesDueState(deadline, dueState, today)),
      );
    return {body: getPage(sortRows(deadlines, compareAscending(getDeadlineKey)), pageQuery)};
  }),

  defineRoute('GET /fleet/recommendations', ROLES, request => {
    const recommendations = listReadableShips(request).flatMap(ship =>
      request.tables.recommendations
        .filter(row => row.shipId === ship.id && isOpenRecommendation(row))
        .map(row => ({...row, shipName: ship.name})),
    );
    const sorted = sortRows(
      recommendations,
      compareAscending(row => row.dueDate),
      compareAscending(row => row.id),
    );
    return {body: getPage(sorted, pageQuerySchema.parse(request.query))};
  }),
];
