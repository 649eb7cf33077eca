import {z} from 'zod';

import {certificateSchema} from './certificate';
import {classRecordSchema} from './classRecord';
import {continuousItemSchema, periodicalSurveySchema} from './periodicalSurvey';
import {recommendationSchema} from './recommendation';
import {shipSchema} from './ship';
import {visitSchema} from './visit';

const shipRecordsSchema = z.object({
  certificates: z.array(certificateSchema),
  periodicalSurveys: z.array(periodicalSurveySchema),
  continuousItems: z.array(continuousItemSchema),
  recommendations: z.array(recommendationSchema),
});
/** The records of one ship from which its deadlines derive. */
export type ShipRecords = z.infer<typeof shipRecordsSchema>;

export const shipStatusSchema = shipRecordsSchema.extend({
  ship: shipSchema,
  classRecord: classRecordSchema.nullable(),
  /** The latest published visit, for staff too. */
  lastVisit: visitSchema.nullable(),
  /** Opaque. Changes with every change that non-staff users can see, and is never reused. */
  revision: z.string(),
});
export type ShipStatus = z.infer<typeof shipStatusSchema>;

/** `imo` is not validated here, because an invalid number must reach the lookup log. */
export const lookupQuerySchema = z.object({imo: z.string().default('')});
