import {isDeepStrictEqual} from 'node:util';
import type {AuditEntry} from '@keelmark/core';

import {ENTITIES, type Entity} from '../records/entities';

type Fields = Record<string, unknown>;

/** Fields that the entry's own columns already hold, or that say nothing about the change. */
const UNLOGGED_FIELDS = new Set(['id', 'shipId', 'version', 'updatedAt', 'operations']);

function listLoggedFields(entity: Entity): string[] {
  return Object.keys(ENTITIES[entity].schema.shape).filter(field => !UNLOGGED_FIELDS.has(field));
}

function isEqual(left: unknown, right: unknown): boolean {
  return left === right || (left instanceof Object && isDeepStrictEqual(left, right));
}

function getValue(record: object | null, field: string): unknown {
  return (record as Fields | null)?.[field] ?? null;
}

/** Copies `fields` from `record`, with null for each that it lacks. */
export function pickFields(record: object, fields: readonly string[]): Fields {
  const values: Fields = {};
  for (const field of fields) {
    values[field] = getValue(record, field);
  }
  return values;
}

/** Describes a change by its API fields that differ. A missing record counts as all nulls. */
export function describeChange(
  entity: Entity,
  before: object | null,
  after: object | null,
): Pick<AuditEntry, 'before' | 'after'> {
  const changedFields = listLoggedFields(entity).filter(
    field => !isEqual(getValue(before, field), getValue(after, field)),
  );
  return {
    before: before && pickFields(before, changedFields),
    after: after && pickFields(after, changedFields),
  };
}

/** Lists the fields of `values` that are defined and differ from those of `record`. */
export function listChangedFields(record: object, values: object): string[] {
  return Object.keys(values).filter(field => {
    const value = (values as Fields)[field];
    return value !== undefined && !isEqual(value, (record as Fields)[field]);
  });
}
