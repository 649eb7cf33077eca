import {z} from 'zod';

import {ROLES} from './enums';
import {createIntegerSchema, createTextSchema, emailSchema} from './fields';

export const profileSchema = z.object({
  id: z.guid(),
  email: z.string(),
  role: z.enum(ROLES).nullable(),
  companyId: z.guid().nullable(),
  companyName: z.string().nullable(),
  flagCode: z.string().nullable(),
  reminderDays: z.int(),
  remindersOn: z.boolean(),
  /** Mail when a visit to one of the user's ships is published. Owners and managers only. */
  publishMailOn: z.boolean(),
  /** A weekly mail of deadlines. Owners and managers only. */
  weeklyMailOn: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const passwordSchema = z.string('Required').max(200, 'Use at most 200 characters');
const currentPasswordSchema = passwordSchema.min(1, 'Required');
export const newPasswordSchema = passwordSchema.min(10, 'Use at least 10 characters');

export const signInSchema = z.strictObject({email: emailSchema, password: currentPasswordSchema});
export type SignInInput = z.output<typeof signInSchema>;

export const redeemCodeSchema = z.strictObject({
  email: emailSchema,
  code: createTextSchema(40).overwrite(code => code.replace(/[\s-]/g, '').toUpperCase()),
  password: newPasswordSchema.optional(),
});
export type RedeemCodeInput = z.output<typeof redeemCodeSchema>;

export const requestCodeSchema = z.strictObject({email: emailSchema});
export type RequestCodeInput = z.output<typeof requestCodeSchema>;

export const refreshSessionSchema = z.strictObject({refreshToken: createTextSchema(200)});

export const changePasswordSchema = z.strictObject({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;

export const preferencesSchema = z
  .strictObject({
    remindersOn: z.boolean(),
    reminderDays: createIntegerSchema(1, 365),
    publishMailOn: z.boolean(),
    weeklyMailOn: z.boolean(),
  })
  .partial();
export type PreferencesInput = z.output<typeof preferencesSchema>;
