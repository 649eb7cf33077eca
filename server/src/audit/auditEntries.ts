import {isDeepStrictEqual} from 'node:util';
import type {AuditEntry} from '@keelmark/core';

import {ENTITIES, type Entity} from '../records/entities';

type Fields = Record<string, unknown>;

/** Fields that the entry's own columns already hold, or that say nothing about the change. */
const UNLOGGED_FIELDS = new Set(['id', 'shipId', 'version', 'updatedAt', 'operations']);

function listLoggedFields(entity: Entity): string[] {
  return Object.keys(ENTITIES[entity].schema.shape).filter(field => !UNLOGGED_FIELDS.has(field));
}

/** Describes a change by its API fields that differ. A missing record counts as all nulls. */
export function describeChange(
  entity: Entity,
  before: object | null,
  after: object | null,
): Pick<AuditEntry, 'before' | 'after'> {
  const getValue = (record: object | null, field: string) =>
    (record as Fields | null)?.[field] ?? null;
  const changedFields = listLoggedFields(entity).filter(
    field => !isDeepStrictEqual(getValue(before, field), getValue(after, field)),
  );
  const pickChangedFields = (record: object | null) =>
    record && Object.fromEntries(changedFields.map(field => [field, getValue(record, field)]));
  return {before: pickChangedFields(before), after: pickChangedFields(after)};
}

/** Lists the fields of `values` that are defined and differ from those of `record`. */
export function listChangedFields(record: object, values: object): string[] {
  return Object.entries(values)
    .filter(
      ([field, value]) =>
        value !== undefined && !isDeepStrictEqual(value, (record as Fields)[field]),
    )
    .map(([field]) => field);
}
