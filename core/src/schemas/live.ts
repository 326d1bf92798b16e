import * as z from 'zod';

import { id } from './fields';
import { seatCountsSchema } from './session';

/** What a client sends on `/live`. `auth` comes first, keeping the token out of URLs. */
export const liveRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('follow'), sessionId: id }),
  z.object({ type: z.literal('unfollow'), sessionId: id }),
  z.object({ type: z.literal('ping') }),
]);
export type LiveRequest = z.infer<typeof liveRequestSchema>;

/** Events carry no personal data: they say what to fetch again. */
export const liveEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  // To the whole club.
  seatCountsSchema.extend({ type: z.literal('seats'), sessionId: z.string() }),
  z.object({ type: z.literal('schedule') }),
  // To one person.
  z.object({ type: z.literal('notices') }),
  z.object({ type: z.literal('account') }),
  // To a session's followers: once on following, then on each change.
  z.object({ type: z.literal('registrations'), sessionId: z.string() }),
  z.object({ type: z.literal('refused'), sessionId: z.string() }),
]);
export type LiveEvent = z.infer<typeof liveEventSchema>;

/** The close code for a missing, expired or revoked token. */
export const LIVE_UNAUTHORIZED = 4401;
