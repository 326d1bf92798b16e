/** Mail apps, cloud drives and Windows each label a CSV file their own way. */
export const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/x-csv',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
