import {
  formatTime,
  FUTURE_DATE_MESSAGE,
  parseDistance,
  parseTime,
  raceFieldsSchema,
  STANDARD_DISTANCES,
  type RaceFields,
} from '@running-club/core';
import * as z from 'zod';

import { phoneToday } from './dates';

export const CUSTOM = 'Custom';

interface DistanceValues {
  /** A standard distance's label, or `CUSTOM`. */
  distance: string;
  customDistance: string;
}

export const readDistance = ({ distance, customDistance }: DistanceValues) =>
  parseDistance(distance === CUSTOM ? customDistance : distance);

export function distanceValues(distanceKm: number | null): DistanceValues {
  const standard = STANDARD_DISTANCES.find(({ km }) => km === distanceKm);
  return standard
    ? { distance: standard.label, customDistance: '' }
    : {
        distance: CUSTOM,
        customDistance: distanceKm ? `${distanceKm} km` : '',
      };
}

const { name, date, bib, isPublic } = raceFieldsSchema.shape;

export const raceFormSchema = z
  .object({
    name,
    date: z
      .string()
      .min(1, 'Choose the date.')
      .pipe(date)
      .refine(day => day <= phoneToday(), FUTURE_DATE_MESSAGE),
    bib,
    isPublic,
    distance: z.string(),
    customDistance: z.string(),
    time: z.string(),
  })
  .superRefine((values, context) => {
    const readings = {
      customDistance: readDistance(values),
      time: parseTime(values.time),
    };
    for (const [field, reading] of Object.entries(readings)) {
      if (!reading.ok) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: reading.message,
        });
      }
    }
  })
  .transform((values): RaceFields => ({
    name: values.name,
    date: values.date,
    bib: values.bib,
    isPublic: values.isPublic,
    ...(readPerformance(values) ?? z.NEVER),
  }));

export type RaceFormValues = z.input<typeof raceFormSchema>;

/** The distance and time, once both can be read. */
export function readPerformance(values: DistanceValues & { time: string }) {
  const distance = readDistance(values);
  const time = parseTime(values.time);
  return distance.ok && time.ok
    ? { distanceKm: distance.km, officialTimeSec: time.seconds }
    : undefined;
}

/** A race to edit. An imported row may lack what could not be read. */
type KnownValues = { [Name in keyof RaceFields]: RaceFields[Name] | null };

export function raceFormValues(race?: KnownValues): RaceFormValues {
  return {
    name: race?.name ?? '',
    date: race ? (race.date ?? '') : phoneToday(),
    bib: race?.bib ?? '',
    isPublic: race?.isPublic ?? false,
    time: race?.officialTimeSec ? formatTime(race.officialTimeSec) : '',
    ...distanceValues(race ? race.distanceKm : 5),
  };
}
