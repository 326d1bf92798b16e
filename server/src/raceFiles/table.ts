import { MAX_IMPORT_ROWS } from '@running-club/core';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { Refusal } from '../http/refusal';
import { readDate } from './dates';
import { recogniseColumns } from './headers';

export interface TableRow {
  /** As a spreadsheet numbers its rows. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
  /** It has accents and is not Unicode, so which letters they are is a guess. */
  guessedLetters: boolean;
}

/** What spreadsheets save. With every encoding allowed, one accent can pass for Chinese. */
const ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'windows-1252',
  'MacRoman',
  'windows-1251',
  'windows-1253',
  'cp932',
];
const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const MAX_COLUMNS = 500;
/** Leaves room for an empty row after every race. */
const MAX_RECORDS = 2 * MAX_IMPORT_ROWS + HEADER_WITHIN_ROWS;

const notCsv = () =>
  new Refusal(
    422,
    'not_csv',
    'This is not a CSV table. Open it in a spreadsheet, save it as CSV, and try again.',
  );

const tooManyRows = () =>
  new Refusal(
    413,
    'too_many_rows',
    'The file has over 20,000 rows. Split it, and import each part.',
  );

async function decode(bytes: Buffer) {
  // Loaded on first use: its language models take tens of megabytes.
  const { detect } = await import('jschardet');
  // It samples only the start, and a long file's first accent may come late.
  const firstAccent = bytes.findIndex(byte => byte > 127);
  const { encoding } = detect(bytes.subarray(Math.max(0, firstAccent - 1000)), {
    detectEncodings: ENCODINGS,
  });
  if (!encoding) {
    throw notCsv();
  }
  return {
    // iconv-lite drops a byte order mark by itself, and has no name for one.
    decoded: iconv.decode(bytes, encoding.replace('-SIG', '')),
    guessedLetters: firstAccent >= 0 && !/^utf/i.test(encoding),
  };
}

/** Spreadsheets can trail a million empty rows. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && ' \t\r\n,;'.includes(text.charAt(end - 1))) {
    end--;
  }
  return text.slice(0, end);
}

function parse(text: string, delimiter: string, preview: number) {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    preview,
    newline: '\n',
    fastMode: false,
  });
  const rows = data
    .map((cells, index) => ({
      line: index + 1,
      cells: cells.slice(0, MAX_COLUMNS).map(cell => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  return { rows, records: data.length, error: errors[0] };
}

/** Two known headers outrank any number of filled cells. */
function headerScore({ cells }: TableRow): number {
  const known = Object.values(recogniseColumns(cells)).filter(
    column => column >= 0,
  ).length;
  return (known > 1 ? known * MAX_COLUMNS : 0) + cells.filter(Boolean).length;
}

/** The separator and row that make the best header, whatever titles stand above it. */
function findHeader(text: string) {
  const start = text.slice(0, 100_000);
  const [best] = SEPARATORS.flatMap(separator =>
    parse(start, separator, HEADER_WITHIN_ROWS).rows.map(row => ({
      separator,
      row,
      score: headerScore(row),
    })),
  ).sort((a, b) => b.score - a.score);
  if (!best || best.score < 2) {
    throw notCsv();
  }
  return best;
}

export async function readTable(bytes: Buffer, today: string): Promise<Table> {
  if (bytes.length === 0) {
    throw new Refusal(422, 'empty_file', 'This file is empty. Choose another.');
  }
  const { decoded, guessedLetters } = await decode(bytes);
  const text = withoutEmptyTail(decoded).replace(/\r\n?/g, '\n');
  if (/^\s*(<|[[{]\s*["[{]|%PDF)/.test(text)) {
    throw notCsv();
  }
  const { separator, row: header } = findHeader(text);
  const { rows, records, error } = parse(text, separator, MAX_RECORDS);
  if (error) {
    throw new Refusal(
      422,
      'broken_quotes',
      `Line ${(error.row ?? 0) + 1} has a quotation mark that is not closed properly. Mend it and try again.`,
    );
  }
  // A first row that holds a date is a race, so the file has no header.
  const headless = header.cells.some(cell =>
    Object.values(readDate(cell, today)).some(Boolean),
  );
  const body = rows.filter(({ line, cells }) =>
    headless
      ? line >= header.line
      : line > header.line && cells.join() !== header.cells.join(),
  );
  if (records === MAX_RECORDS || body.length > MAX_IMPORT_ROWS) {
    throw tooManyRows();
  }
  const headers = header.cells.map(
    (cell, index) => (!headless && cell) || `Column ${index + 1}`,
  );
  return { headers, rows: body, guessedLetters };
}
