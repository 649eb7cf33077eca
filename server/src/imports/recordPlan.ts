import {pickFields} from '../audit/auditEntries';
import type {Entity, StoredRecord} from '../records/entities';
import type {FieldValue} from './rows';

/** Values by field name, with null for an empty field. */
export type StoredValues = Record<string, FieldValue | null>;

/** How one row creates, updates or confirms one record. */
export interface RecordPlan<Name extends Entity = Entity> {
  id: string;
  shipId: string;
  /** Undefined when the row creates the record. */
  record: StoredRecord<Name> | undefined;
  values: StoredValues;
  changedFields: string[];
  /** True when the row is a conflict that the import was asked to overwrite. */
  isOverwrite: boolean;
}

/** For `fields` that an import can set, which are all scalars. */
export function pickValues(source: object, fields: readonly string[]): StoredValues {
  return pickFields(source, fields) as StoredValues;
}

export function listCreations(plans: readonly RecordPlan[]) {
  return plans.flatMap(({id, shipId, record, values}) => (record ? [] : [{id, shipId, ...values}]));
}

export function listUpdates<Name extends Entity>(plans: readonly RecordPlan<Name>[]) {
  return plans.flatMap(({record, values, changedFields}) =>
    record && changedFields.length > 0 ? [{record, values}] : [],
  );
}
