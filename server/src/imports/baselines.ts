import {sql} from 'kysely';

import {listChangedFields} from '../audit/auditEntries';
import type {Database} from '../database/connection';
import {isAnyOf} from '../database/expressions';
import type {Tables} from '../database/tables';
import type {Entity} from '../records/entities';
import {pickValues, type StoredValues} from './recordPlan';
import {quoteValue, RowError} from './rows';

/** The values that imports last wrote to a record or found equal in it. It outlives the record. */
export type Baseline = Tables['import_baselines'];

export function loadBaselines(
  database: Database,
  entity: Entity,
  shipIds: readonly string[],
): Promise<Baseline[]> {
  return database
    .selectFrom('import_baselines')
    .selectAll()
    .where('entity', '=', entity)
    .where(isAnyOf('shipId', shipIds))
    .execute();
}

export async function upsertBaselines(
  database: Database,
  baselines: readonly Baseline[],
): Promise<void> {
  await sql`
    insert into import_baselines
    select * from json_populate_recordset(null::import_baselines, ${JSON.stringify(baselines)})
    on conflict ("shipId", entity, "recordId")
    do update set "naturalKey" = excluded."naturalKey", fields = excluded.fields
  `.execute(database);
}

/**
 * A row that changes `changedFields` is a conflict when `record` has moved from its baseline, or
 * when it would replace a value that no import supplied.
 */
export function findConflict(
  record: object,
  baseline: Baseline | undefined,
  values: StoredValues,
  changedFields: readonly string[],
): RowError | null {
  const baselineValues = baseline?.fields ?? {};
  const storedValues = pickValues(record, changedFields);
  const editedFields = [
    ...listChangedFields(record, baselineValues),
    ...changedFields.filter(field => !(field in baselineValues) && storedValues[field] !== null),
  ];
  const field = changedFields.find(name => editedFields.includes(name)) ?? changedFields[0];
  if (field === undefined || editedFields.length === 0) {
    return null;
  }
  const storedValue = storedValues[field] ?? null;
  return new RowError(
    field,
    `Conflict: this record was changed in Keelmark since the last import. Keelmark has ${storedValue === null ? 'no value' : quoteValue(storedValue)} and the file has ${quoteValue(values[field] ?? '')}`,
    true,
  );
}

export function createDeletionConflict(): RowError {
  return new RowError(
    null,
    'Conflict: this record was deleted in Keelmark since the last import',
    true,
  );
}
