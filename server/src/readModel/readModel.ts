import {randomBytes} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {listDeadlines, splitIntoChunks, summarizeShip, type ShipStatus} from '@keelmark/core';

import {insertRows} from '../database/bulkWrites';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {buildPublishedStatusJsons, type ShipRevision} from '../ships/shipQueries';

/** Bounds the memory of a rebuild that covers thousands of ships. */
const SHIPS_PER_BATCH = 250;

/** Random, so that a database restored from a backup never repeats one that a device has seen. */
function generateRevision(): string {
  return randomBytes(9).toString('base64url');
}

/** Derives one ship's rows of the read model from its published status. */
function deriveRows(statusJson: string) {
  const status = JSON.parse(statusJson) as ShipStatus;
  const {id, name, imoNumber, flagCode, shipType} = status.ship;
  const fleetShip = {
    id,
    name,
    imoNumber,
    flagCode,
    shipType,
    ...summarizeShip(status),
    classStatus: status.classRecord?.status ?? null,
    revision: status.revision,
  };
  return {
    deadlines: listDeadlines(status).map(deadline => ({shipId: id, shipName: name, ...deadline})),
    fleetShip: {...fleetShip, itemJson: {...fleetShip, inspection: null}},
    shipStatus: {id, gzippedJson: gzipSync(statusJson)},
  };
}

async function rebuildBatch(transaction: Database, ships: readonly ShipRevision[]): Promise<void> {
  const shipIds = ships.map(({id}) => id);
  const shipRows = (await buildPublishedStatusJsons(transaction, ships)).map(deriveRows);

  await transaction.deleteFrom('deadlines').where(isAnyOf('shipId', shipIds)).execute();
  // Cascades to ship_statuses.
  await transaction.deleteFrom('fleet_ships').where(isAnyOf('id', shipIds)).execute();
  if (shipRows.length === 0) {
    return;
  }
  const deadlines = shipRows.flatMap(rows => rows.deadlines);
  const fleetShips = shipRows.map(rows => rows.fleetShip);
  const shipStatuses = shipRows.map(rows => rows.shipStatus);
  await insertRows(transaction, 'deadlines', deadlines);
  await insertRows(transaction, 'fleet_ships', fleetShips);
  await transaction.insertInto('ship_statuses').values(shipStatuses).execute();
}

async function rebuildShips(transaction: Database, ships: readonly ShipRevision[]): Promise<void> {
  for (const batch of splitIntoChunks(ships, SHIPS_PER_BATCH)) {
    await rebuildBatch(transaction, batch);
  }
}

/** Recomputes the read model of `shipIds`, and gives each ship a new revision. */
export function rebuildReadModel(transaction: Database, shipIds: readonly string[]): Promise<void> {
  const ships = shipIds.map(id => ({id, revision: generateRevision()}));
  return rebuildShips(transaction, ships);
}

/** Recomputes every ship in this release's format. No record has changed, so revisions stay. */
export async function upgradeReadModel(transaction: Database): Promise<void> {
  const ships = await transaction.selectFrom('fleet_ships').select(['id', 'revision']).execute();
  await rebuildShips(transaction, ships);
}
