/** The header of our own export, whose values are taken just as they stand. */
export const EXPORT_HEADERS = [
  'Race',
  'Date',
  'Distance (km)',
  'Bib',
  'Official time',
  'Public',
];

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe.
 * So does such text that already has some, which lets import take exactly one off.
 */
export const FORMULA_LIKE = /^'*[=+\-@]/;

export const withoutFormulaGuard = (cell: string) =>
  cell.startsWith("'") && FORMULA_LIKE.test(cell) ? cell.slice(1) : cell;
