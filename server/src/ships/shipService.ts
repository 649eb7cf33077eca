import {groupBy, isGrantEndedBy, type UpdateShipInput} from '@keelmark/core';

import {isAnyOf} from '../database/expressions';
import type {StoredRecord} from '../records/entities';
import {findRecords, getRecord} from '../records/recordQueries';
import type {RecordUpdate, RecordWriter} from '../records/recordWriter';

/** Updates ships, and revokes and returns the grants that a change of owner or manager ends. */
export async function updateShips(
  writer: RecordWriter,
  updates: readonly RecordUpdate<'ship'>[],
): Promise<StoredRecord<'grant'>[]> {
  const originals = new Map(updates.map(({record}) => [record.id, record]));
  const ships = await writer.updateRecords('ship', updates);
  const grants = await findRecords(
    writer.transaction,
    'grant',
    isAnyOf(
      'shipId',
      ships.map(({id}) => id),
    ),
  );
  const grantsByShip = groupBy(grants, grant => grant.shipId);

  const endedGrants = ships.flatMap(ship =>
    (grantsByShip.get(ship.id) ?? []).filter(grant =>
      isGrantEndedBy(grant, originals.get(ship.id) ?? ship, ship),
    ),
  );
  await writer.deleteRecords('grant', endedGrants);
  return endedGrants;
}

export async function updateShip(
  writer: RecordWriter,
  ship: StoredRecord<'ship'>,
  input: UpdateShipInput,
) {
  await updateShips(writer, [{record: ship, values: input}]);
  return getRecord(writer.transaction, 'ship', ship.id);
}
