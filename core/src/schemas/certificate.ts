import {z} from 'zod';

import {toRefinement, validateCertificateDates} from './consistency';
import {CERTIFICATE_KINDS, CERTIFICATE_STATUSES} from './enums';
import {
  calendarDateSchema,
  createEnumSchema,
  createFields,
  createTextSchema,
  idSchema,
  recordFields,
  updateFields,
} from './fields';

export const certificateSchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  title: z.string(),
  kind: z.enum(CERTIFICATE_KINDS),
  issueDate: z.iso.date(),
  expiryDate: z.iso.date().nullable(),
  lastEndorsedDate: z.iso.date().nullable(),
  windowStart: z.iso.date().nullable(),
  windowEnd: z.iso.date().nullable(),
  status: z.enum(CERTIFICATE_STATUSES),
  /** The current copy. */
  documentId: z.guid().nullable(),
  visitId: z.guid().nullable(),
  replacesId: z.guid().nullable(),
  /** The published certificate that replaces this one. A draft replaces nothing. */
  replacedById: z.guid().nullable(),
  /** True while the visit `visitId` is unpublished. Only staff receive drafts. */
  draft: z.boolean(),
});
export type Certificate = z.infer<typeof certificateSchema>;

const editableSchema = z.strictObject({
  title: createTextSchema(200),
  kind: createEnumSchema(CERTIFICATE_KINDS),
  issueDate: calendarDateSchema,
  expiryDate: calendarDateSchema.nullish(),
  lastEndorsedDate: calendarDateSchema.nullish(),
  windowStart: calendarDateSchema.nullish(),
  windowEnd: calendarDateSchema.nullish(),
  /** Defaults to `valid`. */
  status: createEnumSchema(CERTIFICATE_STATUSES).optional(),
  replacesId: idSchema.nullish(),
});

export const createCertificateSchema = editableSchema
  .extend({...createFields, visitId: idSchema.nullish()})
  .superRefine(toRefinement(validateCertificateDates));
export type CreateCertificateInput = z.output<typeof createCertificateSchema>;

export const updateCertificateSchema = editableSchema.partial().extend(updateFields);
export type UpdateCertificateInput = z.output<typeof updateCertificateSchema>;
