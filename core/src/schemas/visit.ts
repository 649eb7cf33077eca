import {z} from 'zod';

import {
  calendarDateSchema,
  createFields,
  createOptionalTextSchema,
  createTextSchema,
  recordFields,
  timestampSchema,
  updateFields,
} from './fields';
import {operationSchema} from './operation';

/** A survey visit. The API's paths name these `surveys`. */
export const visitSchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  date: z.iso.date(),
  port: z.string(),
  surveyorCode: z.string().nullable(),
  published: z.boolean(),
  publishedAt: timestampSchema.nullable(),
  /** In order of entry. */
  operations: z.array(operationSchema),
});
export type Visit = z.infer<typeof visitSchema>;

const editableSchema = z.strictObject({
  date: calendarDateSchema,
  port: createTextSchema(120),
  surveyorCode: createOptionalTextSchema(40),
});

export const createVisitSchema = editableSchema.extend(createFields);

export const updateVisitSchema = editableSchema.partial().extend(updateFields);
export type UpdateVisitInput = z.output<typeof updateVisitSchema>;
