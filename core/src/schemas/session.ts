import * as z from 'zod';

import { clockTime, day, id, instant, text, wholeNumber } from './fields';

export const MAX_SERIES_WEEKS = 53;
export const OPEN_SERIES_WEEKS = 8;

export const sessionDetailsSchema = z.object({
  siteId: z.uuid('Choose a site.').toLowerCase(),
  title: text('a title', { max: 80 }),
  durationMin: wholeNumber(15, 240),
  capacity: wholeNumber(1, 500),
  notes: text('notes', { min: 0, max: 1000, multiline: true }).nullish(),
});

/**
 * The start is either the instant `startAt`, or `date` and `startTime` on the
 * club's clock. Phones send the latter and leave zone arithmetic to the server.
 */
export const newSessionSchema = sessionDetailsSchema.extend({
  /** Set by the sender so that a retry makes no twin. */
  id: id.optional(),
  startAt: instant.optional(),
  date: day.optional(),
  startTime: clockTime.optional(),
});
export type NewSession = z.infer<typeof newSessionSchema>;

export const scopeSchema = z.enum(['this', 'following']);
export type Scope = z.infer<typeof scopeSchema>;

export const sessionChangeSchema = newSessionSchema
  .omit({ id: true })
  .partial()
  .extend({ scope: scopeSchema.optional() });
export type SessionChange = z.infer<typeof sessionChangeSchema>;

export const newSeriesSchema = sessionDetailsSchema.extend({
  id: id.optional(),
  weekdays: z.array(wholeNumber(1, 7)).min(1, 'Choose a day.').max(7),
  startTime: clockTime,
  firstDate: day,
  lastDate: day.nullish(),
});
export type NewSeries = z.infer<typeof newSeriesSchema>;

export const seriesSchema = z.object({
  id: z.string(),
  sessionCount: z.number(),
});

export const registrationStatusSchema = z.enum([
  'registered',
  'cancelled',
  'present',
  'absent',
  'walk_in',
]);
export type RegistrationStatus = z.infer<typeof registrationStatusSchema>;

export const seatCountsSchema = z.object({
  capacity: z.number(),
  seatsTaken: z.number(),
  seatsLeft: z.number(),
  waitingCount: z.number(),
});

export const sessionSchema = seatCountsSchema.extend({
  id: z.string(),
  seriesId: z.string().nullable(),
  siteId: z.string(),
  siteName: z.string(),
  meetingPlace: z.string(),
  title: z.string(),
  startAt: z.string(),
  /** The start on the club's calendar and clock. */
  date: z.string(),
  startTime: z.string(),
  durationMin: z.number(),
  notes: z.string(),
  status: z.enum(['scheduled', 'cancelled', 'completed']),
  createdBy: z.string(),
  myStatus: z.enum([...registrationStatusSchema.options, 'waiting']).nullable(),
  /** 1 is next. Null unless waiting. */
  myPlaceInLine: z.number().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export const signedUpSchema = sessionSchema.extend({
  overlaps: z.array(
    z.object({ id: z.string(), title: z.string(), startAt: z.string() }),
  ),
});

/** How many sessions a cancellation covers, and how many people it tells. */
export const cancellationSchema = z.object({
  sessions: z.number(),
  runners: z.number(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

/** The path is a secret, so the server shows it only when it makes one. */
export const calendarFeedSchema = z.object({
  active: z.boolean(),
  path: z.string().optional(),
});
