import {groupBy} from '@keelmark/core';

import {isAnyOf} from '../../database/expressions';
import type {StoredRecord} from '../../records/entities';
import type {RecordUpdate} from '../../records/recordWriter';
import type {ImportContext} from '../batches';

/** Reports who loses a ship through `updates`: the holders of `endedGrants`, and flag users. */
export async function reportEndedAccess(
  {writer, report}: ImportContext,
  updates: readonly RecordUpdate<'ship'>[],
  endedGrants: readonly StoredRecord<'grant'>[],
): Promise<void> {
  const flagUsers = await writer.transaction
    .selectFrom('users')
    .select(['email', 'flagCode'])
    .where('role', '=', 'flag')
    .where('active', '=', true)
    .orderBy('email')
    .execute();
  const usersByFlag = groupBy(flagUsers, ({flagCode}) => flagCode);
  const grantsByShip = groupBy(endedGrants, ({shipId}) => shipId);

  for (const {record, values} of updates) {
    const ship = {imoNumber: record.imoNumber, shipName: record.name};
    for (const {label} of grantsByShip.get(record.id) ?? []) {
      report.addEndedAccess({...ship, reader: label, cause: 'company_change'});
    }
    if (values.flagCode && values.flagCode !== record.flagCode) {
      for (const {email} of usersByFlag.get(record.flagCode) ?? []) {
        report.addEndedAccess({...ship, reader: email, cause: 'flag_change'});
      }
    }
  }
}

/** Adds those of `grants` that do not exist. An existing grant keeps its end date. */
export async function addMissingGrants(
  {writer, report}: ImportContext,
  grants: readonly {shipId: string; companyId: string}[],
): Promise<void> {
  const getKey = ({shipId, companyId}: {shipId: string; companyId: string | null}) =>
    [shipId, companyId].join();
  const missingGrants = new Map(grants.map(grant => [getKey(grant), grant]));
  const storedGrants = await writer.transaction
    .selectFrom('grants')
    .select(['shipId', 'companyId'])
    .where(isAnyOf('shipId', [...new Set(grants.map(({shipId}) => shipId))]))
    .execute();
  storedGrants.forEach(grant => missingGrants.delete(getKey(grant)));
  await writer.insertRecords('grant', [...missingGrants.values()]);
  report.addGrants(missingGrants.size);
}
