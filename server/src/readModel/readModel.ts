import {randomBytes} from 'node:crypto';
import {
  groupBy,
  listDeadlines,
  splitIntoChunks,
  summarizeShip,
  type ShipRecords,
} from '@keelmark/core';

import {insertRows} from '../database/bulkWrites';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import type {Entity} from '../records/entities';
import {findRecords} from '../records/recordQueries';

/** Bounds the memory of a rebuild that covers thousands of ships. */
const SHIPS_PER_BATCH = 250;

/** Random, so that a database restored from a backup never repeats one that a device has seen. */
function generateRevision(): string {
  return randomBytes(9).toString('base64url');
}

/** Loads the records of `shipIds`, drafts included, and returns a lookup by ship id. */
async function loadShipRecords(
  database: Database,
  shipIds: readonly string[],
): Promise<(shipId: string) => ShipRecords> {
  async function loadByShip<Name extends Entity>(entity: Name) {
    const records = await findRecords(database, entity, isAnyOf('shipId', shipIds));
    return groupBy(records, record => record.shipId);
  }
  const certificates = await loadByShip('certificate');
  const periodicalSurveys = await loadByShip('periodical_survey');
  const continuousItems = await loadByShip('continuous_item');
  const recommendations = await loadByShip('recommendation');
  return shipId => ({
    certificates: certificates.get(shipId) ?? [],
    periodicalSurveys: periodicalSurveys.get(shipId) ?? [],
    continuousItems: continuousItems.get(shipId) ?? [],
    recommendations: recommendations.get(shipId) ?? [],
  });
}

async function rebuildBatch(transaction: Database, shipIds: readonly string[]): Promise<void> {
  const ships = await transaction
    .selectFrom('ships')
    .leftJoin('class_records', 'class_records.id', 'ships.id')
    .select(['ships.id', 'name', 'imoNumber', 'flagCode', 'shipType', 'status as classStatus'])
    .where(isAnyOf('ships.id', shipIds))
    .execute();
  const getRecords = await loadShipRecords(transaction, shipIds);

  const deadlines = ships.flatMap(({id, name}) =>
    listDeadlines(getRecords(id)).map(deadline => ({shipId: id, shipName: name, ...deadline})),
  );
  await transaction.deleteFrom('deadlines').where(isAnyOf('shipId', shipIds)).execute();
  await insertRows(transaction, 'deadlines', deadlines);

  const fleetShips = ships.map(ship => ({
    ...ship,
    ...summarizeShip(getRecords(ship.id)),
    revision: generateRevision(),
  }));
  await transaction.deleteFrom('fleet_ships').where(isAnyOf('id', shipIds)).execute();
  await insertRows(transaction, 'fleet_ships', fleetShips);
}

/** Recomputes the deadlines and fleet rows of `shipIds`, and gives each ship a new revision. */
export async function rebuildReadModel(
  transaction: Database,
  shipIds: readonly string[],
): Promise<void> {
  for (const batch of splitIntoChunks(shipIds, SHIPS_PER_BATCH)) {
    await rebuildBatch(transaction, batch);
  }
}
