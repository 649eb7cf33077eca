import {
  documentDetailSchema,
  INSPECTION_ACCESS_HOURS,
  LOOKUP_ROLES,
  lookupQuerySchema,
  parseImoNumber,
  ROLES,
} from '@keelmark/core';

import {canLookUpShip, getRow, isStaff, listReadableDocuments, listReadableShips} from '../access';
import {defineRoute, RouteError} from '../route';
import {getShipStatus, selectShipLists} from '../shipRecords';

const INSPECTION_ACCESS_MS = INSPECTION_ACCESS_HOURS * 60 * 60_000;

function defineListRoute(segment: string, list: keyof ReturnType<typeof selectShipLists>) {
  return defineRoute(`GET /ships/:id/${segment}`, ROLES, request => {
    const ship = getRow(listReadableShips(request), request.id);
    const lists = selectShipLists(request.tables, ship, {includeDrafts: isStaff(request)});
    return {body: {items: lists[list], nextCursor: null}};
  });
}

export const SHIP_ROUTES = [
  defineRoute('GET /ships/lookup', [...LOOKUP_ROLES, 'staff'], request => {
    const {tables, caller, query} = request;
    const imoNumber = parseImoNumber(lookupQuerySchema.parse(query).imo);
    if (imoNumber === null) {
      throw new RouteError('invalid', 'Invalid ID number', {imo: 'Invalid ID number'});
    }
    const ship = tables.ships.find(row => row.imoNumber === imoNumber);
    if (!ship || !canLookUpShip(request, ship)) {
      throw new RouteError('not_found', 'No published record for this number');
    }
    if (caller.role === 'psc') {
      const now = Date.now();
      tables.inspections.push({
        userId: caller.id,
        shipId: ship.id,
        lookedUpAt: new Date(now).toISOString(),
        expiresAt: new Date(now + INSPECTION_ACCESS_MS).toISOString(),
      });
    }
    return {body: getShipStatus(request, ship)};
  }),

  defineRoute('GET /ships/:id/status', ROLES, request => ({
    body: getShipStatus(request, getRow(listReadableShips(request), request.id)),
  })),
  defineListRoute('surveys', 'visits'),
  defineListRoute('checklists', 'checklists'),
  defineListRoute('documents', 'documents'),

  defineRoute('GET /documents/:id', ROLES, request => ({
    body: documentDetailSchema.parse(getRow(listReadableDocuments(request), request.id)),
  })),
  defineRoute('GET /documents/:id/file', ROLES, request => ({
    file: getRow(listReadableDocuments(request), request.id),
  })),
];
