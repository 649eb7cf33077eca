import {randomUUID} from 'node:crypto';
import {groupBy} from '@keelmark/core';
import type {z} from 'zod';

import {listChangedFields} from '../audit/auditEntries';
import {isAnyOf} from '../database/expressions';
import type {Entity, StoredRecord} from '../records/entities';
import {findRecords} from '../records/recordQueries';
import {
  createDeletionConflict,
  findConflict,
  loadBaselines,
  upsertBaselines,
  type Baseline,
} from './baselines';
import type {ImportContext} from './batches';
import {pickValues, type RecordPlan} from './recordPlan';
import {normalizeName, RowError, type RowValues} from './rows';

export interface MatchRules<Name extends Entity> {
  entity: Name;
  /** The form's schema, applied to the stored record with the row's values merged in. */
  schema: z.ZodType;
  /** The natural key of a record within its ship. */
  keyFields: readonly string[];
  /** The other fields in which a change outside imports makes a conflict. */
  trackedFields: readonly string[];
  /** For a new record only. */
  defaults?: RowValues;
  /** The stored fields that contradict a row's `values`, and that the row therefore erases. */
  listErasedFields?: (values: RowValues) => string[];
}

export interface RecordMatcher<Name extends Entity> {
  /** The ship's stored records, drafts included. */
  listRecords: (shipId: string) => readonly StoredRecord<Name>[];
  /** Throws a `RowError` when the row is invalid or an unresolved conflict. */
  planRecord: (shipId: string, values: RowValues) => RecordPlan<Name>;
  saveBaselines: (plans: readonly RecordPlan<Name>[]) => Promise<void>;
}

export function getNaturalKey(source: object, keyFields: readonly string[]): string {
  return keyFields.map(field => normalizeName((source as RowValues)[field] ?? '')).join('\n');
}

/** Parses `values` with `schema`, and throws the first issue as a `RowError`. */
export function validateRow<Output>(schema: z.ZodType<Output>, values: object): Output {
  const result = schema.safeParse(values);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new RowError(String(issue?.path[0]), issue?.message ?? result.error.message);
  }
  return result.data;
}

/** Loads the records and baselines of `shipIds`, against which rows are then matched. */
export async function loadMatcher<Name extends Entity>(
  {writer: {transaction}, options}: ImportContext,
  {entity, schema, keyFields, trackedFields, defaults, listErasedFields}: MatchRules<Name>,
  shipIds: readonly string[],
): Promise<RecordMatcher<Name>> {
  const fields = [...keyFields, ...trackedFields];
  const records = await findRecords(transaction, entity, isAnyOf('shipId', shipIds));
  const baselines = await loadBaselines(transaction, entity, shipIds);
  const recordsByShip = groupBy(records, ({shipId}) => String(shipId));
  const recordsByKey = groupBy(
    records,
    record => String(record.shipId) + getNaturalKey(record, keyFields),
  );
  const recordsById = new Map(records.map(record => [record.id, record]));
  const baselinesByKey = groupBy(baselines, ({shipId, naturalKey}) => shipId + naturalKey);
  const baselinesById = new Map(baselines.map(baseline => [baseline.recordId, baseline]));
  const plannedIds = new Set<string>();

  /** Returns whether a conflict is being overwritten; throws it unless that was requested. */
  function resolveConflict(conflict: RowError | null): boolean {
    if (conflict && !options.overwrite) {
      throw conflict;
    }
    return conflict !== null;
  }

  function findRecord(key: string): StoredRecord<Name> | undefined {
    // A baseline still leads to a record whose natural key staff have edited.
    const [record, ...others] =
      recordsByKey.get(key) ??
      (baselinesByKey.get(key) ?? []).flatMap(({recordId}) => recordsById.get(recordId) ?? []);
    if (others.length > 0) {
      throw new RowError(null, 'The ship has several records that match this row. Rename one');
    }
    if (record?.draft) {
      throw new RowError(null, 'This record is part of a draft survey. Publish or delete it first');
    }
    if (record && plannedIds.has(record.id)) {
      throw new RowError(null, 'This record was renamed in Keelmark, and the file has both names');
    }
    return record;
  }

  function planUpdate(shipId: string, record: StoredRecord<Name>, rowValues: RowValues) {
    // A key that differs only in case or spacing keeps its stored spelling.
    const isSameKey = getNaturalKey(record, keyFields) === getNaturalKey(rowValues, keyFields);
    const values = {
      ...rowValues,
      ...(isSameKey && pickValues(record, keyFields)),
      ...pickValues({}, listErasedFields?.(rowValues) ?? []),
    };
    const changedFields = listChangedFields(record, values);
    let isOverwrite = false;
    if (changedFields.length > 0) {
      const contestedFields = changedFields.filter(field => fields.includes(field));
      const baseline = baselinesById.get(record.id);
      isOverwrite = resolveConflict(findConflict(record, baseline, values, contestedFields));
      validateRow(schema, {...pickValues(record, fields), ...values});
    }
    plannedIds.add(record.id);
    return {id: record.id, shipId, record, values, changedFields, isOverwrite};
  }

  function buildBaseline({id, shipId, record, values, isOverwrite}: RecordPlan<Name>): Baseline[] {
    const previous = baselinesById.get(id)?.fields;
    // A row vouches only for the fields that it has, so a file with fewer columns hides no edit.
    const settledFields = !record || isOverwrite ? fields : fields.filter(field => field in values);
    const settled = pickValues({...record, ...values}, settledFields);
    if (previous && listChangedFields(previous, settled).length === 0) {
      return [];
    }
    const naturalKey = getNaturalKey(values, keyFields);
    return [{entity, shipId, recordId: id, naturalKey, fields: {...previous, ...settled}}];
  }

  return {
    listRecords: shipId => recordsByShip.get(shipId) ?? [],
    planRecord(shipId, rowValues) {
      const key = shipId + getNaturalKey(rowValues, keyFields);
      const record = findRecord(key);
      if (record) {
        return planUpdate(shipId, record, rowValues);
      }
      const values = Object.assign({}, defaults, rowValues);
      validateRow(schema, values);
      return {
        // A record with no natural key is its ship's only one, and shares the ship's id.
        id: keyFields.length === 0 ? shipId : randomUUID(),
        shipId,
        record,
        values,
        changedFields: Object.keys(rowValues),
        isOverwrite: resolveConflict(baselinesByKey.has(key) ? createDeletionConflict() : null),
      };
    },
    saveBaselines: plans => upsertBaselines(transaction, plans.flatMap(buildBaseline)),
  };
}
