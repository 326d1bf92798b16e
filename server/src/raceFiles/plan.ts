import {
  IMPORT_FIELDS,
  KM_PER_MILE,
  type DistanceUnit,
  type ImportAnswers,
} from '@running-club/core';

import {
  provenOrder,
  readDate,
  type DateOrder,
  type DateReadings,
} from './dates';
import { EXPORT_HEADERS } from './format';
import { readHeader, recogniseColumns, type Columns } from './headers';
import type { Table, TableRow } from './table';
import type { TimeUnit } from './times';

/** How a file is to be read. What is undefined, neither the file nor the runner has said. */
export interface Plan {
  columns: Columns;
  /** The rows that are runs. */
  rows: (TableRow & { dates: DateReadings })[];
  width: number;
  isOwnExport: boolean;
  distanceKm?: number;
  distanceUnit?: DistanceUnit;
  dateOrder?: DateOrder;
  timeUnit?: TimeUnit;
}

const RUN = /run|race|jog|treadmill|lauf|course|carrera/i;

function chooseColumns({ headers }: Table, answers: ImportAnswers): Columns {
  const columns = recogniseColumns(headers);
  for (const role of IMPORT_FIELDS) {
    const chosen = answers[`${role}Column`];
    if (chosen !== undefined) {
      columns[role] = chosen < headers.length ? chosen : -1;
    }
  }
  return columns;
}

/** Strava repeats its Distance column in metres, which gives away the first one's unit. */
function unitByTwinColumn(headers: string[], rows: TableRow[], column: number) {
  const twin = headers.lastIndexOf(headers[column] ?? '');
  const amount = (cell = '') => Number(cell.replace(',', '.'));
  const metresPerUnit = rows
    .map(({ cells }) => amount(cells[twin]) / amount(cells[column]))
    .find(Number.isFinite);
  const isAbout = (metres: number) =>
    Math.abs((metresPerUnit ?? 0) / metres - 1) < 0.1;
  return isAbout(1000) ? 'km' : isAbout(1000 * KM_PER_MILE) ? 'mi' : undefined;
}

function distanceUnitOf(headers: string[], rows: TableRow[], column: number) {
  const { unit } = readHeader(headers[column]);
  return unit === 'km' || unit === 'mi' || unit === 'm'
    ? unit
    : unitByTwinColumn(headers, rows, column);
}

function timeUnitOf(header: string | undefined) {
  const { key, unit } = readHeader(header);
  if (unit === 'seconds' || unit === 'minutes') {
    return unit;
  }
  return key === 'elapsedtime' || key === 'movingtime' ? 'seconds' : undefined;
}

export function planFor(
  table: Table,
  answers: ImportAnswers,
  today: string,
): Plan {
  const { headers } = table;
  const columns = chooseColumns(table, answers);
  const rows = table.rows
    .filter(({ cells }) => RUN.test(cells[columns.activity] || 'run'))
    .map(row => ({
      ...row,
      dates: readDate(row.cells[columns.date] ?? '', today),
    }));
  return {
    columns,
    rows,
    width: headers.length,
    isOwnExport: headers.join() === EXPORT_HEADERS.join(),
    distanceKm: answers.distanceKm,
    distanceUnit:
      distanceUnitOf(headers, rows, columns.distance) ?? answers.unit,
    dateOrder: provenOrder(rows.map(row => row.dates)) ?? answers.dateOrder,
    timeUnit: timeUnitOf(headers[columns.time]) ?? answers.timeUnit,
  };
}
