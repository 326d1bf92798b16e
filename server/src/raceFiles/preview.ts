import type { ImportAnswers, ImportPreview } from '@running-club/core';

import { planFor } from './plan';
import { questionsOn } from './questions';
import { readRow } from './rows';
import { readTable } from './table';

const GUESSED_LETTERS =
  'This file does not say which alphabet it uses. If accented letters look wrong, save it as "CSV UTF-8" and choose it again.';

/** Reads a race-history file without saving anything. */
export async function previewImport(
  bytes: Buffer,
  answers: ImportAnswers,
  today: string,
): Promise<ImportPreview> {
  const table = await readTable(bytes, today);
  const plan = planFor(table, answers, today);
  const { name, date, distance, time, bib } = plan.columns;
  return {
    rows: plan.rows.map(row => readRow(row, plan, today)),
    questions: questionsOn(plan, table.headers),
    leftOut: table.rows.length - plan.rows.length,
    note: table.guessedLetters ? GUESSED_LETTERS : undefined,
    headers: table.headers,
    columns: { name, date, distance, time, bib },
  };
}
