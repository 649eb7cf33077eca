import {z} from 'zod';

import {CERTIFICATE_STATUSES, CLASS_STATUSES, DEADLINE_KINDS, DUE_STATES} from './enums';
import {calendarDateSchema, createEnumSchema, idSchema, timestampSchema} from './fields';
import {pageQuerySchema} from './http';
import {recommendationSchema} from './recommendation';
import {shipSchema} from './ship';

/** Both ends are inclusive. */
const dateWindowSchema = z.object({start: z.iso.date(), end: z.iso.date()});
export type DateWindow = z.infer<typeof dateWindowSchema>;

const shipSummarySchema = z.object({
  earliestDueDate: z.iso.date().nullable(),
  windows: z.array(dateWindowSchema),
  hasSuspendedCertificate: z.boolean(),
  hasExpiredCertificate: z.boolean(),
  /** Earliest `windowEnd` among current certificates that are not yet endorsed in that window. */
  endorsementDueDate: z.iso.date().nullable(),
  openRecommendationCount: z.int(),
});
export type ShipSummary = z.infer<typeof shipSummarySchema>;

/**
 * A row of `GET /ships`. When a port state control inspection has expired, the row only identifies
 * the ship: `revision` and `classStatus` are null and the summary fields are empty.
 */
export const fleetShipSchema = shipSchema
  .pick({id: true, name: true, imoNumber: true, flagCode: true, shipType: true})
  .extend({
    ...shipSummarySchema.shape,
    classStatus: z.enum(CLASS_STATUSES).nullable(),
    revision: z.string().nullable(),
    /** The caller's latest lookup of this ship. Null for every role but `psc`. */
    inspection: z.object({lookedUpAt: timestampSchema, expiresAt: timestampSchema}).nullable(),
  });
export type FleetShip = z.infer<typeof fleetShipSchema>;

export const deadlineSchema = z.object({
  kind: z.enum(DEADLINE_KINDS),
  /** The record's id. For `continuous_items`, the id of the items' periodical survey. */
  itemId: z.guid(),
  title: z.string(),
  dueDate: z.iso.date(),
  windowStart: z.iso.date().nullable(),
  windowEnd: z.iso.date().nullable(),
  certificateStatus: z.enum(CERTIFICATE_STATUSES).nullable(),
  /** Number of continuous items due on `dueDate`; 1 for every other kind. */
  itemCount: z.int(),
});
export type Deadline = z.infer<typeof deadlineSchema>;

export const fleetDeadlineSchema = deadlineSchema.extend({shipId: z.guid(), shipName: z.string()});
export type FleetDeadline = z.infer<typeof fleetDeadlineSchema>;

/** One value, or several separated by commas. */
function createListParameterSchema<Value>(valueSchema: z.ZodType<Value, string>) {
  return z
    .string('Separate several values with commas')
    .transform(text => text.split(','))
    .pipe(z.array(valueSchema))
    .optional();
}

export const deadlineFilterSchema = z
  .object({
    today: calendarDateSchema.optional(),
    state: createListParameterSchema(createEnumSchema(DUE_STATES)),
    shipId: createListParameterSchema(idSchema),
    from: calendarDateSchema.optional(),
    to: calendarDateSchema.optional(),
  })
  .refine(query => query.state === undefined || query.today !== undefined, {
    path: ['today'],
    error: 'Required when state is given',
  });

export const fleetDeadlineQuerySchema = deadlineFilterSchema.safeExtend(pageQuerySchema.shape);
export type FleetDeadlineQuery = z.output<typeof fleetDeadlineQuerySchema>;

export const fleetRecommendationSchema = recommendationSchema.extend({shipName: z.string()});
export type FleetRecommendation = z.infer<typeof fleetRecommendationSchema>;
