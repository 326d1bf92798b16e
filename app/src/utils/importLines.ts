import {
  looksLikeSameRace,
  type ImportRow,
  type RaceFields,
} from '@running-club/core';

import type { ImportDraft } from '@/stores/raceFiles';

/** A row of the file with the runner's corrections and ticks applied. */
export interface ImportLine extends ImportRow {
  /** Present when the line can be imported. */
  race?: RaceFields;
}

function raceOf(row: ImportRow): RaceFields | undefined {
  const { name, date, distanceKm, officialTimeSec, bib, isPublic } = row;
  return !row.problem && date && distanceKm && officialTimeSec
    ? { name, date, distanceKm, officialTimeSec, bib, isPublic }
    : undefined;
}

export function importLines(
  draft: ImportDraft,
  log: RaceFields[],
): ImportLine[] {
  const logByDay = new Map<string, RaceFields[]>();
  for (const race of log) {
    logByDay.set(race.date, [...(logByDay.get(race.date) ?? []), race]);
  }
  const seen = new Set<string>();

  return draft.preview.rows.map(read => {
    const correction = draft.corrections[read.line];
    const row = correction
      ? { ...read, ...correction, problem: undefined, warning: undefined }
      : read;
    const race = raceOf(row);
    if (!race) {
      return { ...row, ticked: false };
    }
    if (
      logByDay.get(race.date)?.some(logged => looksLikeSameRace(race, logged))
    ) {
      return { ...row, ticked: false, warning: 'Already in your log.' };
    }
    const key = JSON.stringify([
      race.name,
      race.date,
      race.distanceKm,
      race.officialTimeSec,
    ]);
    const repeats = seen.has(key);
    seen.add(key);
    return {
      ...row,
      race,
      ticked: draft.ticks[row.line] ?? (row.ticked && !repeats),
      warning: repeats ? 'The same as an earlier line.' : row.warning,
    };
  });
}
