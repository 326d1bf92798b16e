import {
  formatPace,
  formatTime,
  isDoubtfulPace,
  likelyIntendedTime,
  parseTime,
  type ImportAnswers,
} from '@running-club/core';

export type TimeUnit = NonNullable<ImportAnswers['timeUnit']>;

const NUMBER = /^\d+([.,]\d+)?$/;
/** How a spreadsheet writes a time that has lost its format. */
const FRACTION_OF_A_DAY = /^0[.,]\d{4,}$/;

const GROUPED = /^\d\d?([.,'\s])\d{3}(?:(?!\1)[.,]\d+)?$/;

/** "6,855" seconds has a thousands mark, unless it is a sprint timed to the millisecond. */
function withoutGrouping(cell: string, distanceKm: number | null): string {
  const mark = GROUPED.exec(cell)?.[1];
  const isSprint = distanceKm !== null && distanceKm < 1;
  return mark && !isSprint ? cell.replace(mark, '') : cell;
}

/** "1500" could be seconds, minutes or 15:00. "24.10" is read as runners type it. */
export const needsTimeUnit = (cell: string) =>
  NUMBER.test(cell) && !FRACTION_OF_A_DAY.test(cell) && !/[.,]\d\d$/.test(cell);

/** Rewrites a spreadsheet's ways with a duration as text that `parseTime` reads. */
function asTypedTime(cell: string, unit: TimeUnit | undefined): string {
  const amount = Number(cell.replace(',', '.'));
  if (NUMBER.test(cell) && (unit === 'seconds' || unit === 'minutes')) {
    return unit === 'seconds' ? `${amount}s` : `${Math.round(amount * 60)}s`;
  }
  if (FRACTION_OF_A_DAY.test(cell)) {
    return `${Math.round(amount * 86_400)}s`;
  }
  return cell
    .replace(/^(1899|1900|1904)-\d\d-\d\d[ T]/, '')
    .replace(
      /^(\d\d?)(:\d\d:\d\d) ?([ap])m$/i,
      (_, hour, rest, half) =>
        `${(hour % 12) + (/p/i.test(half) ? 12 : 0)}${rest}`,
    );
}

export function readTime(
  cell: string,
  unit: TimeUnit | undefined,
  distanceKm: number | null,
) {
  const amount = unit === 'seconds' ? withoutGrouping(cell, distanceKm) : cell;
  return parseTime(asTypedTime(amount, unit));
}

/** The mm:ss that a spreadsheet took for hours, where nothing else makes sense. */
export function misreadMinutes(cell: string, distanceKm: number | null) {
  const [, minutesAndSeconds] = /^(\d\d?:\d\d):00$/.exec(cell) ?? [];
  const meant = parseTime(minutesAndSeconds ?? '');
  if (!meant.ok) {
    return undefined;
  }
  const asHours = parseTime(cell);
  const doubtful = (officialTimeSec: number) =>
    distanceKm !== null && isDoubtfulPace({ distanceKm, officialTimeSec });
  const hoursAreWrong = !asHours.ok || doubtful(asHours.seconds);
  return hoursAreWrong && !doubtful(meant.seconds) ? meant.seconds : undefined;
}

export function paceDoubt(distanceKm: number, officialTimeSec: number) {
  const race = { distanceKm, officialTimeSec };
  const likely = likelyIntendedTime(race);
  const advice = likely
    ? `Did you mean ${formatTime(likely)}?`
    : 'Check the time and distance.';
  return isDoubtfulPace(race)
    ? `That's a pace of ${formatPace(race)}. ${advice}`
    : undefined;
}
