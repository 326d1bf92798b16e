import * as z from 'zod';

import {
  DISTANCE_RANGE_MESSAGE,
  MAX_DISTANCE_KM,
  MIN_DISTANCE_KM,
} from '../distance';
import { MAX_TIME_SEC } from '../time';
import { day, errorSchema, id, instant, text, wholeNumber } from './fields';

export const MAX_RACES_PER_RUNNER = 25_000;
export const MAX_SYNC_CHANGES = 500;
export const FUTURE_DATE_MESSAGE = "The date can't be in the future.";

export const raceName = text("the race's name", { max: 80 });
export const bib = text('a bib', { min: 0, max: 10 });

export const raceFieldsSchema = z.object({
  name: raceName,
  date: day,
  distanceKm: z
    .number(DISTANCE_RANGE_MESSAGE)
    .min(MIN_DISTANCE_KM, DISTANCE_RANGE_MESSAGE)
    .max(MAX_DISTANCE_KM, DISTANCE_RANGE_MESSAGE),
  officialTimeSec: wholeNumber(1, MAX_TIME_SEC),
  bib: bib.nullish().transform(typed => typed ?? ''),
  isPublic: z.boolean().default(false),
});
export type RaceFields = z.infer<typeof raceFieldsSchema>;

export const raceWriteSchema = raceFieldsSchema.extend({
  id: id.optional(),
  updatedAt: instant.optional(),
});

/** A race without what is derived from it. */
export const storedRaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  date: z.string(),
  distanceKm: z.number(),
  officialTimeSec: z.number(),
  bib: z.string(),
  isPublic: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type StoredRace = z.infer<typeof storedRaceSchema>;

export const raceSchema = storedRaceSchema.extend({
  userId: z.string(),
  distanceLabel: z.string(),
  paceSecPerKm: z.number(),
  isPr: z.boolean(),
});
export type Race = z.infer<typeof raceSchema>;

/** What stands after a delete. It keeps no race details. */
export const deletedRaceSchema = z.object({
  id: z.string(),
  deleted: z.literal(true),
  updatedAt: z.string(),
});

/** One queued edit; a null `race` deletes. */
export interface RaceChange {
  id: string;
  updatedAt: string;
  race: RaceFields | null;
}

/** Each `race` is checked apart, so that one refusal holds back no other. */
export const raceSyncSchema = z.object({
  changes: z
    .array(z.object({ id, updatedAt: instant, race: z.unknown() }))
    .max(MAX_SYNC_CHANGES, `Send at most ${MAX_SYNC_CHANGES} changes at once.`),
});

/** The race that stands (null when deleted), or why the change was refused. */
export const raceOutcomeSchema = z.union([
  z.object({ id: z.string(), race: storedRaceSchema.nullable() }),
  z.object({ id: z.string(), refusal: errorSchema }),
]);
export type RaceOutcome = z.infer<typeof raceOutcomeSchema>;

export const groupResultsQuerySchema = z.object({
  distance: text('a distance', { max: 20 }).optional(),
  name: raceName.optional(),
  date: day.optional(),
});
export type GroupResultsQuery = z.infer<typeof groupResultsQuerySchema>;

export const groupResultSchema = z.object({
  rank: z.number(),
  userId: z.string(),
  displayName: z.string(),
  name: z.string(),
  date: z.string(),
  distanceKm: z.number(),
  distanceLabel: z.string(),
  officialTimeSec: z.number(),
});
export type GroupResult = z.infer<typeof groupResultSchema>;

/** A race that someone in the group has a public time for. */
export const groupRaceSchema = z.object({
  name: z.string(),
  date: z.string(),
  distanceLabel: z.string(),
  runners: z.number(),
});
export type GroupRace = z.infer<typeof groupRaceSchema>;
