import {z} from 'zod';

import {profileSchema} from './account';
import {toRefinement, validateUserScope} from './consistency';
import {ROLES} from './enums';
import {
  createEnumSchema,
  createFields,
  emailSchema,
  flagCodeSchema,
  idSchema,
  recordFields,
  updateFields,
} from './fields';

/** A user as staff see them. */
export const userSchema = profileSchema.extend({
  ...recordFields,
  active: z.boolean(),
  /** True until the user signs in for the first time. */
  invitationPending: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

const editableSchema = z.strictObject({
  email: emailSchema,
  role: createEnumSchema(ROLES).nullish(),
  companyId: idSchema.nullish(),
  flagCode: flagCodeSchema.nullish(),
  active: z.boolean().optional(),
});

export const createUserSchema = editableSchema
  .extend(createFields)
  .superRefine(toRefinement(validateUserScope));
export type CreateUserInput = z.output<typeof createUserSchema>;

export const updateUserSchema = editableSchema.partial().extend(updateFields);
export type UpdateUserInput = z.output<typeof updateUserSchema>;
