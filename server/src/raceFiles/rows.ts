import {
  bib as bibSchema,
  formatTime,
  FUTURE_DATE_MESSAGE,
  raceName,
  type ImportRow,
} from '@running-club/core';

import { needsDistanceUnit, readDistance } from './distances';
import { withoutFormulaGuard } from './format';
import type { ColumnRole } from './headers';
import type { Plan } from './plan';
import { misreadMinutes, needsTimeUnit, paceDoubt, readTime } from './times';

/** Longer than any value we take, and short enough to match quickly and quote. */
const LONGEST_CELL = 200;

/** A null value with no problem waits for the runner's answer to a question. */
interface Reading<T> {
  value: T | null;
  problem?: string;
  warning?: string;
}

const WAITING = { value: null };

const unreadable = (what: string, cell: string, advice: string) => ({
  value: null,
  problem: cell
    ? `"${cell}" is not a ${what}. ${advice}`
    : `The ${what} is missing.`,
});

function dateOf(
  cell: string,
  { dates }: Plan['rows'][number],
  plan: Plan,
  today: string,
): Reading<string> {
  if (!plan.dateOrder && dates.dmy !== dates.mdy) {
    return WAITING;
  }
  const value = dates[plan.dateOrder ?? 'dmy'];
  if (!value) {
    return unreadable('date', cell, 'It needs a day, a month and a year.');
  }
  return value > today ? { value, problem: FUTURE_DATE_MESSAGE } : { value };
}

function distanceOf(cell: string, plan: Plan): Reading<number> {
  if (plan.columns.distance < 0 || (!cell && plan.distanceKm)) {
    return { value: plan.distanceKm ?? null };
  }
  if (!plan.distanceUnit && needsDistanceUnit(cell)) {
    return WAITING;
  }
  const reading = readDistance(cell, plan.distanceUnit);
  return reading.ok
    ? { value: reading.km }
    : unreadable('distance', cell, reading.message);
}

function timeOf(
  cell: string,
  distanceKm: number | null,
  plan: Plan,
): Reading<number> {
  if (!plan.timeUnit && needsTimeUnit(cell)) {
    return WAITING;
  }
  const meant = !plan.isOwnExport && misreadMinutes(cell, distanceKm);
  if (meant) {
    const warning = `Read ${cell} as ${formatTime(meant)}: a spreadsheet took the minutes for hours.`;
    return { value: meant, warning };
  }
  const reading = readTime(cell, plan.timeUnit, distanceKm);
  return reading.ok
    ? { value: reading.seconds }
    : unreadable('time', cell, reading.message);
}

function textOf(
  cell: string,
  label: string,
  schema: typeof raceName,
): Reading<string> {
  const value = withoutFormulaGuard(cell).replace(/\s*[\n\t]\s*/g, ' ');
  const issue = schema.safeParse(value).error?.issues[0];
  return {
    value,
    problem: issue && `${label}: ${issue.message}`,
    warning: value.includes('\ufffd')
      ? 'Some letters were unreadable. Save the file as "CSV UTF-8".'
      : undefined,
  };
}

const joined = (messages: (string | false | undefined)[]) =>
  messages.filter(Boolean).join(' ') || undefined;

export function readRow(
  row: Plan['rows'][number],
  plan: Plan,
  today: string,
): ImportRow {
  const cell = (role: ColumnRole) =>
    (row.cells[plan.columns[role]] ?? '').slice(0, LONGEST_CELL);
  const name = textOf(cell('name'), 'Name', raceName);
  const bib = textOf(cell('bib'), 'Bib', bibSchema);
  const date = dateOf(cell('date'), row, plan, today);
  const distance = distanceOf(cell('distance'), plan);
  const time = timeOf(cell('time'), distance.value, plan);

  const spills = row.cells.slice(plan.width).some(Boolean);
  const problem = joined([
    spills &&
      'This line has more columns than the header, so its values may have slipped.',
    ...[name, date, distance, time, bib].map(reading => reading.problem),
  ]);
  const doubt =
    !plan.isOwnExport &&
    !!distance.value &&
    !!time.value &&
    paceDoubt(distance.value, time.value);
  // A watch logs training runs too, and its time is not the official one.
  const fromWatch = plan.columns.activity >= 0;
  const complete = !!date.value && !!distance.value && !!time.value;
  return {
    line: row.line,
    name: name.value ?? '',
    date: date.value,
    distanceKm: distance.value,
    officialTimeSec: time.value,
    bib: bib.value ?? '',
    isPublic: /^(yes|true)$/i.test(cell('isPublic')),
    ticked: complete && !problem && !doubt && !fromWatch,
    warning: joined([
      name.warning,
      time.warning,
      doubt,
      fromWatch &&
        'This is a watch time. Correct it if the official one differs.',
    ]),
    problem,
  };
}
