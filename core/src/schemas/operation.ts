import {z} from 'zod';

import {toRefinement, validateOperationDates} from './consistency';
import {OPERATION_RESULTS} from './enums';
import {
  calendarDateSchema,
  createEnumSchema,
  createFields,
  createTextSchema,
  idSchema,
  recordFields,
  updateFields,
} from './fields';

/** An operation may have several targets, such as an annual survey and its certificate. */
export const operationSchema = z.object({
  ...recordFields,
  visitId: z.guid(),
  description: z.string(),
  result: z.enum(OPERATION_RESULTS),
  surveyId: z.guid().nullable(),
  surveyName: z.string().nullable(),
  continuousItemId: z.guid().nullable(),
  continuousItemCode: z.string().nullable(),
  certificateId: z.guid().nullable(),
  certificateTitle: z.string().nullable(),
  recommendationId: z.guid().nullable(),
  recommendationNumber: z.string().nullable(),
  nextDueDate: z.iso.date().nullable(),
  nextWindowStart: z.iso.date().nullable(),
  nextWindowEnd: z.iso.date().nullable(),
});
export type Operation = z.infer<typeof operationSchema>;

const editableSchema = z.strictObject({
  description: createTextSchema(1000),
  result: createEnumSchema(OPERATION_RESULTS),
  surveyId: idSchema.nullish(),
  continuousItemId: idSchema.nullish(),
  certificateId: idSchema.nullish(),
  recommendationId: idSchema.nullish(),
  nextDueDate: calendarDateSchema.nullish(),
  nextWindowStart: calendarDateSchema.nullish(),
  nextWindowEnd: calendarDateSchema.nullish(),
});

export const createOperationSchema = editableSchema
  .extend(createFields)
  .superRefine(toRefinement(validateOperationDates));
export type CreateOperationInput = z.output<typeof createOperationSchema>;

export const updateOperationSchema = editableSchema.partial().extend(updateFields);
export type UpdateOperationInput = z.output<typeof updateOperationSchema>;
