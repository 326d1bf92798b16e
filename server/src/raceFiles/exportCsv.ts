import { formatFullTime, type RaceFields } from '@running-club/core';
import Papa from 'papaparse';

import { EXPORT_HEADERS, FORMULA_LIKE } from './format';

/** Without it, Excel reads UTF-8 as its local code page. */
const BYTE_ORDER_MARK = '\ufeff';

export function exportCsv(races: RaceFields[]): string {
  const rows = races.map(race => [
    race.name,
    race.date,
    race.distanceKm,
    race.bib,
    // With the hours, since a spreadsheet takes 24:10 for 24 hours.
    formatFullTime(race.officialTimeSec),
    race.isPublic ? 'yes' : 'no',
  ]);
  const csv = Papa.unparse([EXPORT_HEADERS, ...rows], {
    escapeFormulae: FORMULA_LIKE,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
