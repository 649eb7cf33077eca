import type {Ship} from '@keelmark/core';

import {RouteError, type Reader} from './route';
import type {Tables} from './tables';

export function findInspection({tables, caller}: Reader, ship: Ship) {
  return tables.inspections.findLast(
    ({userId, shipId}) => userId === caller.id && shipId === ship.id,
  );
}

export function canReadShip(reader: Reader, ship: Ship): boolean {
  const {tables, caller} = reader;
  switch (caller.role) {
    case 'staff':
      return true;
    case 'owner':
    case 'manager':
      return tables.grants.some(
        ({shipId, userId, companyId}) =>
          shipId === ship.id && (userId === caller.id || companyId === caller.companyId),
      );
    case 'flag':
      return ship.flagCode === caller.flagCode;
    case 'psc': {
      const inspection = findInspection(reader, ship);
      return inspection !== undefined && Date.parse(inspection.expiresAt) > Date.now();
    }
    case null:
      return false;
  }
}

function hasPublishedData({visits, certificates}: Tables, ship: Ship): boolean {
  return (
    visits.some(({shipId, published}) => shipId === ship.id && published) ||
    certificates.some(({shipId, draft}) => shipId === ship.id && !draft)
  );
}

export function canLookUpShip(reader: Reader, ship: Ship): boolean {
  return reader.caller.role === 'psc'
    ? hasPublishedData(reader.tables, ship)
    : canReadShip(reader, ship);
}

export function isStaff({caller}: Reader): boolean {
  return caller.role === 'staff';
}

export function listReadableShips(reader: Reader): Ship[] {
  return reader.tables.ships.filter(ship => canReadShip(reader, ship));
}

function filterByReadableShip<Row extends {shipId: string}>(reader: Reader, rows: Row[]): Row[] {
  const shipIds = new Set(listReadableShips(reader).map(({id}) => id));
  return rows.filter(({shipId}) => shipIds.has(shipId));
}

export function listReadableDocuments(reader: Reader): Tables['documents'] {
  return filterByReadableShip(reader, reader.tables.documents).filter(
    ({draft}) => isStaff(reader) || !draft,
  );
}

export function listReadableAttachments(reader: Reader): Tables['attachments'] {
  return filterByReadableShip(reader, reader.tables.attachments).filter(
    ({companyId}) => isStaff(reader) || companyId === reader.caller.companyId,
  );
}

/** Throws `not_found` unless one of `readableRows` has `id`. */
export function getRow<Row extends {id: string}>(readableRows: Row[], id: string): Row {
  const row = readableRows.find(candidate => candidate.id === id);
  if (!row) {
    throw new RouteError('not_found', 'This record does not exist, or is not available to you');
  }
  return row;
}
