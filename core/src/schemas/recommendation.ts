import {z} from 'zod';

import {toRefinement, validateRecommendationDates} from './consistency';
import {RECOMMENDATION_KINDS, RECOMMENDATION_STATUSES} from './enums';
import {
  calendarDateSchema,
  createEnumSchema,
  createFields,
  createTextSchema,
  idSchema,
  recordFields,
  updateFields,
} from './fields';

export const recommendationSchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  number: z.string(),
  kind: z.enum(RECOMMENDATION_KINDS),
  text: z.string(),
  imposedDate: z.iso.date(),
  dueDate: z.iso.date().nullable(),
  status: z.enum(RECOMMENDATION_STATUSES),
  clearedDate: z.iso.date().nullable(),
  visitId: z.guid().nullable(),
  /** True while the visit `visitId` is unpublished. Only staff receive drafts. */
  draft: z.boolean(),
});
export type Recommendation = z.infer<typeof recommendationSchema>;

const editableSchema = z.strictObject({
  number: createTextSchema(40),
  kind: createEnumSchema(RECOMMENDATION_KINDS),
  text: createTextSchema(10_000),
  imposedDate: calendarDateSchema,
  dueDate: calendarDateSchema.nullish(),
  /** Defaults to `open`. */
  status: createEnumSchema(RECOMMENDATION_STATUSES).optional(),
  clearedDate: calendarDateSchema.nullish(),
});

export const createRecommendationSchema = editableSchema
  .extend({...createFields, visitId: idSchema.nullish()})
  .superRefine(toRefinement(validateRecommendationDates));
export type CreateRecommendationInput = z.output<typeof createRecommendationSchema>;

export const updateRecommendationSchema = editableSchema.partial().extend(updateFields);
