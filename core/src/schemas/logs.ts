import {z} from 'zod';

import {idSchema, timestampSchema} from './fields';
import {pageQuerySchema} from './http';

export const logQuerySchema = pageQuerySchema.extend({
  shipId: idSchema.optional(),
  userId: idSchema.optional(),
});
export type LogQuery = z.output<typeof logQuerySchema>;

const logEntrySchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  /** Null for a change made from the command line. */
  userId: z.guid().nullable(),
  userEmail: z.string().nullable(),
  shipId: z.guid().nullable(),
  shipName: z.string().nullable(),
});

export const lookupEntrySchema = logEntrySchema.extend({
  /** The normalized input, which is not a valid number when `outcome` is `invalid`. */
  imoNumber: z.string(),
  outcome: z.enum(['found', 'not_found', 'invalid', 'rate_limited']),
});
export type LookupEntry = z.infer<typeof lookupEntrySchema>;

export const auditEntrySchema = logEntrySchema.extend({
  action: z.enum(['create', 'update', 'delete', 'publish', 'unpublish', 'invite']),
  entity: z.enum([
    'company',
    'user',
    'grant',
    'ship',
    'class_record',
    'certificate',
    'periodical_survey',
    'continuous_item',
    'recommendation',
    'visit',
    'operation',
    'checklist',
    'document',
    'attachment',
  ]),
  entityId: z.guid(),
  /** The record's display name at the time of the change. */
  entityLabel: z.string(),
  /** Values by API field name. An update holds only the fields that changed. */
  before: z.record(z.string(), z.unknown()).nullable(),
  after: z.record(z.string(), z.unknown()).nullable(),
  reason: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
