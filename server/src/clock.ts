import { Temporal } from 'temporal-polyfill';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = { now: Date.now };

export const toIso = (ms: number) => new Date(ms).toISOString();

/** An instant, with its place on a club's calendar and clock. */
export interface Start {
  startAt: number;
  date: string;
  startTime: string;
}

export function startAtInstant(startAt: number, timeZone: string): Start {
  const local = Temporal.Instant.fromEpochMilliseconds(startAt)
    .toZonedDateTimeISO(timeZone)
    .toPlainDateTime()
    .toString();
  return { startAt, date: local.slice(0, 10), startTime: local.slice(11, 16) };
}

/** A time that a clock change skips moves forward; one that occurs twice takes the first. */
export function startOnClock(
  date: string,
  time: string,
  timeZone: string,
): Start {
  const zoned = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(
    timeZone,
    { disambiguation: 'compatible' },
  );
  return startAtInstant(zoned.epochMilliseconds, timeZone);
}

export const todayIn = (timeZone: string, now: number) =>
  startAtInstant(now, timeZone).date;
