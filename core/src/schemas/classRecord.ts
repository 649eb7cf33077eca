import {z} from 'zod';

import {CLASS_STATUSES} from './enums';
import {
  calendarDateSchema,
  createEnumSchema,
  createOptionalTextSchema,
  versionSchema,
} from './fields';

const classStatusChangeSchema = z.object({
  id: z.guid(),
  status: z.enum(CLASS_STATUSES),
  date: z.iso.date(),
  reason: z.string().nullable(),
});
export type ClassStatusChange = z.infer<typeof classStatusChangeSchema>;

export const classRecordSchema = z.object({
  shipId: z.guid(),
  version: z.int(),
  notation: z.string().nullable(),
  status: z.enum(CLASS_STATUSES),
  classEntryDate: z.iso.date().nullable(),
  /** Most recently recorded first, so index 0 explains the current `status`. */
  statusChanges: z.array(classStatusChangeSchema),
});
export type ClassRecord = z.infer<typeof classRecordSchema>;

/** The `version` of a class record that does not exist yet. */
export const UNSAVED_VERSION = 0;

export const updateClassRecordSchema = z.strictObject({
  version: versionSchema.or(z.literal(UNSAVED_VERSION)).optional(),
  notation: createOptionalTextSchema(500),
  /** Required by the first update, which creates the record. */
  status: createEnumSchema(CLASS_STATUSES).optional(),
  classEntryDate: calendarDateSchema.nullish(),
  /** Date of a change of `status`. Defaults to the current date in UTC. */
  statusDate: calendarDateSchema.nullish(),
  statusReason: createOptionalTextSchema(1000),
});
export type UpdateClassRecordInput = z.output<typeof updateClassRecordSchema>;
