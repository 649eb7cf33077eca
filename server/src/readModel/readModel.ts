import {randomBytes} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {listDeadlines, splitIntoChunks, summarizeShip, type ShipStatus} from '@keelmark/core';

import {insertRows} from '../database/bulkWrites';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import {buildPublishedStatusJsons} from '../ships/shipQueries';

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
  return {
    deadlines: listDeadlines(status).map(deadline => ({shipId: id, shipName: name, ...deadline})),
    fleetShip: {
      id,
      name,
      imoNumber,
      flagCode,
      shipType,
      classStatus: status.classRecord?.status ?? null,
      revision: status.revision,
      ...summarizeShip(status),
    },
    shipStatus: {id, gzippedJson: gzipSync(statusJson)},
  };
}

async function rebuildBatch(transaction: Database, shipIds: readonly string[]): Promise<void> {
  const ships = shipIds.map(id => ({id, revision: generateRevision()}));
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

/** Recomputes the read model of `shipIds`, and gives each ship a new revision. */
export async function rebuildReadModel(
  transaction: Database,
  shipIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoChunks(shipIds, SHIPS_PER_BATCH)) {
    await rebuildBatch(transaction, batch);
  }
}
