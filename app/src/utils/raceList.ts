import { STANDARD_DISTANCES } from '@running-club/core';

import type { LoggedRace } from '@/stores/raceView';

import { matching } from './search';

export const searchRaces = (races: LoggedRace[], typed: string) =>
  matching(races, typed, race => `${race.name}|${race.bib}`);

/** Puts each year's number before its races. */
export function withYearHeadings(races: LoggedRace[]): (LoggedRace | string)[] {
  const items: (LoggedRace | string)[] = [];
  let year = '';
  for (const race of races) {
    if (!year || !race.date.startsWith(year)) {
      year = race.date.slice(0, 4);
      items.push(year);
    }
    items.push(race);
  }
  return items;
}

const isCustom = (race: LoggedRace) =>
  Number(STANDARD_DISTANCES.every(({ label }) => label !== race.distanceLabel));

/** The standard distances first, then the others, each from short to long. */
export function inDistanceOrder(bests: Map<string, LoggedRace>): LoggedRace[] {
  return [...bests.values()].sort(
    (a, b) => isCustom(a) - isCustom(b) || a.distanceKm - b.distanceKm,
  );
}

/** The latest race of each earlier name that fits what has been typed. */
export function suggestRaces(races: LoggedRace[], typed: string, most: number) {
  const byName = new Map<string, LoggedRace>();
  for (const race of searchRaces(races, typed)) {
    if (byName.size < most && !byName.has(race.name) && race.name !== typed) {
      byName.set(race.name, race);
    }
  }
  return [...byName.values()];
}
