import {
  STANDARD_DISTANCES,
  type ImportField,
  type ImportQuestion,
} from '@running-club/core';

import { needsDistanceUnit } from './distances';
import type { Plan } from './plan';
import { needsTimeUnit } from './times';

const MOST_COLUMNS_OFFERED = 30;

const shortened = (text: string) =>
  text.length > 24 ? `${text.slice(0, 23)}…` : text;

function columnOptions(
  { columns, rows }: Plan,
  headers: string[],
  role: ImportField,
) {
  return headers
    .map((header, column) => ({
      header,
      column,
      sample: rows[0]?.cells[column],
    }))
    .filter(({ column }) => !Object.values(columns).includes(column))
    .slice(0, MOST_COLUMNS_OFFERED)
    .map(({ header, column, sample }) => ({
      label: shortened(header) + (sample ? `: ${shortened(sample)}` : ''),
      answer: { [`${role}Column`]: column },
    }));
}

/** What the runner must settle before the file can be read without guessing. */
export function questionsOn(plan: Plan, headers: string[]): ImportQuestion[] {
  const { columns, rows } = plan;
  const questions: ImportQuestion[] = [];
  const example = (column: number, isUnclear: (cell: string) => boolean) =>
    rows.map(({ cells }) => cells[column] ?? '').find(isUnclear);

  for (const role of ['name', 'date', 'time'] as const) {
    const options = columnOptions(plan, headers, role);
    // With no column to offer, each row names what it lacks instead.
    if (columns[role] < 0 && options.length > 0) {
      questions.push({
        key: `${role}Column`,
        text: `Which column holds the race's ${role}?`,
        options,
      });
    }
  }
  if (columns.distance < 0 && !plan.distanceKm) {
    questions.push({
      key: 'distanceKm',
      text: 'How long were these races? Choose a distance, or the column that holds it.',
      options: [
        ...STANDARD_DISTANCES.map(({ label, km }) => ({
          label,
          answer: { distanceKm: km },
        })),
        ...columnOptions(plan, headers, 'distance'),
      ],
    });
  }
  const distance =
    !plan.distanceUnit && example(columns.distance, needsDistanceUnit);
  if (distance) {
    questions.push({
      key: 'unit',
      text: `Is a distance of ${distance} in kilometres or miles?`,
      options: [
        { label: 'Kilometres', answer: { unit: 'km' } },
        { label: 'Miles', answer: { unit: 'mi' } },
      ],
    });
  }
  const unclearDate = rows.find(({ dates }) => dates.dmy !== dates.mdy);
  if (!plan.dateOrder && unclearDate) {
    questions.push({
      key: 'dateOrder',
      text: `In ${unclearDate.cells[columns.date]} on line ${unclearDate.line}, does the day or the month come first?`,
      options: [
        { label: 'Day first', answer: { dateOrder: 'dmy' } },
        { label: 'Month first', answer: { dateOrder: 'mdy' } },
      ],
    });
  }
  const time = !plan.timeUnit && example(columns.time, needsTimeUnit);
  if (time) {
    questions.push({
      key: 'timeUnit',
      text: `What does a time of ${time} mean?`,
      options: [
        { label: 'Seconds', answer: { timeUnit: 'seconds' } },
        { label: 'Minutes', answer: { timeUnit: 'minutes' } },
        { label: 'h:mm:ss without colons', answer: { timeUnit: 'digits' } },
      ],
    });
  }
  return rows.length > 0 ? questions : [];
}
