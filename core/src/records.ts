import { daysBetween } from './days';
import { distanceLabel } from './distance';
import type { Performance } from './pace';
import { compareText, nameKey } from './text';

/** What the PR rules need to know of a race. */
export interface Result {
  id: string;
  date: string;
  createdAt: string;
  distanceLabel: string;
  officialTimeSec: number;
}

export type Standing<R> =
  | { kind: 'record'; previous?: R }
  | { kind: 'former'; beatenBy: R; stoodDays: number; record: R }
  | { kind: 'behind'; record: R };

export function oldestFirst(a: Result, b: Result): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

export const newestFirst = (a: Result, b: Result) => oldestFirst(b, a);

/** Negative when `a` has the better claim to the PR. */
export function bestFirst(a: Result, b: Result): number {
  return a.officialTimeSec - b.officialTimeSec || oldestFirst(a, b);
}

/** The PR of each distance label. */
export function personalBests<R extends Result>(races: readonly R[]) {
  const bests = new Map<string, R>();
  for (const race of races) {
    const best = bests.get(race.distanceLabel);
    if (!best || bestFirst(race, best) < 0) {
      bests.set(race.distanceLabel, race);
    }
  }
  return bests;
}

/** Each race that was the record at this distance on its day, oldest first. */
export function recordHistory<R extends Result>(
  races: readonly R[],
  label: string,
): R[] {
  const history: R[] = [];
  const atDistance = races.filter(race => race.distanceLabel === label);
  for (const race of atDistance.sort(oldestFirst)) {
    if (race.officialTimeSec < (history.at(-1)?.officialTimeSec ?? Infinity)) {
      history.push(race);
    }
  }
  return history;
}

/** Where a race stands in the `recordHistory` of its distance. */
export function standingOf<R extends Result>(
  race: R,
  history: readonly R[],
): Standing<R> {
  const record = history.at(-1) ?? race;
  if (record.id === race.id) {
    return { kind: 'record', previous: history.at(-2) };
  }
  const place = history.findIndex(({ id }) => id === race.id);
  const beatenBy = place < 0 ? undefined : history[place + 1];
  if (!beatenBy) {
    return { kind: 'behind', record };
  }
  const stoodDays = daysBetween(race.date, beatenBy.date);
  return { kind: 'former', beatenBy, stoodDays, record };
}

type Entry = Performance & { name: string; date: string };

/** One day and distance, with the same time or the same name. */
export function looksLikeSameRace(a: Entry, b: Entry): boolean {
  return (
    a.date === b.date &&
    distanceLabel(a.distanceKm) === distanceLabel(b.distanceKm) &&
    (a.officialTimeSec === b.officialTimeSec ||
      nameKey(a.name) === nameKey(b.name))
  );
}
