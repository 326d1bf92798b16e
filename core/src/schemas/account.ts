import * as z from 'zod';

import { id, spokenCode, text } from './fields';

const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .check(z.email('Enter an e-mail address such as name@example.org.'));

const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

const newPassword = z
  .string('Choose a password.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const displayName = text('your name', { min: 2, max: 40 });

export const signUpSchema = z.object({ email, password: newPassword });
export const signInSchema = z.object({ email, password });
export type Credentials = z.infer<typeof signInSchema>;

export const passwordResetSchema = z.object({
  email,
  code: spokenCode('the reset code'),
  password: newPassword,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: password,
  newPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().max(500) });

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const joinSchema = z.object({
  displayName,
  joinCode: spokenCode('the join code'),
});
export type JoinRequest = z.infer<typeof joinSchema>;

export const profileChangeSchema = z.object({
  displayName: displayName.optional(),
  groupId: id.nullish(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const preferencesSchema = z.object({
  reminders: z.boolean(),
  updates: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const roleSchema = z.enum(['runner', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

/** A person as they, and their club's admins, see them. */
export const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until the account joins a club. */
  displayName: z.string(),
  clubId: z.string().nullable(),
  groupId: z.string().nullable(),
  roles: z.array(roleSchema),
  /** Sites that name them as a manager. An admin acts on every site regardless. */
  managedSiteIds: z.array(z.string()),
  createdAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const meSchema = memberSchema.extend({
  club: z
    .object({ id: z.string(), name: z.string(), timeZone: z.string() })
    .nullable(),
  preferences: preferencesSchema,
});
export type Me = z.infer<typeof meSchema>;
