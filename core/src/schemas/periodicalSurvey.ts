import {z} from 'zod';

import {toRefinement, validateSurveyDates} from './consistency';
import {CYCLE_KINDS} from './enums';
import {
  calendarDateSchema,
  createEnumSchema,
  createFields,
  createTextSchema,
  idSchema,
  recordFields,
  updateFields,
} from './fields';

export const periodicalSurveySchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  name: z.string(),
  lastDate: z.iso.date().nullable(),
  /** Last day on which the survey may be completed. */
  dueDate: z.iso.date().nullable(),
  windowStart: z.iso.date().nullable(),
  windowEnd: z.iso.date().nullable(),
  continuous: z.boolean(),
  cycleKind: z.enum(CYCLE_KINDS).nullable(),
  /** The certificate from whose expiry the next dates are proposed. */
  certificateId: z.guid().nullable(),
  // A status stored by an earlier release, on the server or on a device, lacks the next two fields.
  visitId: z.guid().nullish(),
  /** True while the visit `visitId` is unpublished. Only staff receive drafts. */
  draft: z.boolean().optional(),
});
export type PeriodicalSurvey = z.infer<typeof periodicalSurveySchema>;

const editableSurveySchema = z.strictObject({
  name: createTextSchema(200),
  lastDate: calendarDateSchema.nullish(),
  dueDate: calendarDateSchema.nullish(),
  windowStart: calendarDateSchema.nullish(),
  windowEnd: calendarDateSchema.nullish(),
  continuous: z.boolean().optional(),
  cycleKind: createEnumSchema(CYCLE_KINDS).nullish(),
  certificateId: idSchema.nullish(),
});

export const createPeriodicalSurveySchema = editableSurveySchema
  .extend({...createFields, visitId: idSchema.nullish()})
  .superRefine(toRefinement(validateSurveyDates));
export type CreatePeriodicalSurveyInput = z.output<typeof createPeriodicalSurveySchema>;

export const updatePeriodicalSurveySchema = editableSurveySchema.partial().extend(updateFields);
export type UpdatePeriodicalSurveyInput = z.output<typeof updatePeriodicalSurveySchema>;

export const continuousItemSchema = z.object({
  ...recordFields,
  surveyId: z.guid(),
  code: z.string(),
  description: z.string(),
  lastCreditedDate: z.iso.date().nullable(),
  dueDate: z.iso.date(),
});
export type ContinuousItem = z.infer<typeof continuousItemSchema>;

const editableItemSchema = z.strictObject({
  code: createTextSchema(40),
  description: createTextSchema(500),
  lastCreditedDate: calendarDateSchema.nullish(),
  dueDate: calendarDateSchema,
});

export const createContinuousItemSchema = editableItemSchema.extend(createFields);
export type CreateContinuousItemInput = z.output<typeof createContinuousItemSchema>;

export const updateContinuousItemSchema = editableItemSchema.partial().extend(updateFields);
