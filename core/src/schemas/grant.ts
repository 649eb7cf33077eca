import {z} from 'zod';

import {toRefinement, validateGrantee} from './consistency';
import {
  calendarDateSchema,
  createFields,
  idSchema,
  recordFields,
  timestampSchema,
  updateFields,
} from './fields';
import {searchQuerySchema} from './http';

export const grantSchema = z.object({
  ...recordFields,
  shipId: z.guid(),
  shipName: z.string(),
  userId: z.guid().nullable(),
  userEmail: z.string().nullable(),
  companyId: z.guid().nullable(),
  companyName: z.string().nullable(),
  /** `companyId`, or the company of the user `userId`. */
  granteeCompanyId: z.guid().nullable(),
  grantedAt: timestampSchema,
  /** Last day of access, in UTC. */
  expiresOn: z.iso.date().nullable(),
});
export type Grant = z.infer<typeof grantSchema>;

const editableSchema = z.strictObject({expiresOn: calendarDateSchema.nullish()});

export const createGrantSchema = editableSchema
  .extend({
    ...createFields,
    shipId: idSchema,
    userId: idSchema.nullish(),
    companyId: idSchema.nullish(),
  })
  .superRefine(toRefinement(validateGrantee));
export type CreateGrantInput = z.output<typeof createGrantSchema>;

export const updateGrantSchema = editableSchema.extend(updateFields);

export const grantQuerySchema = searchQuerySchema.extend({
  shipId: idSchema.optional(),
  userId: idSchema.optional(),
  companyId: idSchema.optional(),
});
export type GrantQuery = z.output<typeof grantQuerySchema>;

/** An active non-staff user who can read a ship now, with one reason for it. */
export const shipReaderSchema = z.object({
  userId: z.guid(),
  email: z.string(),
  reason: z.enum(['company_grant', 'user_grant', 'flag', 'lookup']),
  companyName: z.string().nullable(),
});
export type ShipReader = z.infer<typeof shipReaderSchema>;
