import * as z from 'zod';

import { id } from './fields';
import { registrationStatusSchema } from './session';

export const qrCodeSchema = z.object({ payload: z.string() });

export const checkInRequestSchema = z.object({
  sessionId: id,
  /** Whatever the camera read: odd text is an invalid code, not a bad request. */
  payload: z.string(),
  walkIn: z.boolean().optional(),
});
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const checkInSchema = z.object({
  result: z.enum([
    'present',
    'already_checked_in',
    'not_registered',
    'walk_in',
    'invalid_code',
    'outside_window',
  ]),
  displayName: z.string().optional(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const personSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
});
export type Person = z.infer<typeof personSchema>;

export const registrationSchema = personSchema.extend({
  status: registrationStatusSchema,
  registeredAt: z.string(),
  checkedInAt: z.string().nullable(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const markSchema = z.object({ status: registrationStatusSchema });
