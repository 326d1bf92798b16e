import * as z from 'zod';

import { MAX_DISTANCE_KM, MIN_DISTANCE_KM } from '../distance';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
export const IMPORT_TOO_BIG_MESSAGE =
  'The file is over 10 MB. Remove the columns you do not need, or split it, and try again.';

export const IMPORT_FIELDS = [
  'name',
  'date',
  'distance',
  'time',
  'bib',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Counted from 0. -1 leaves the field without a column. */
const column = z.coerce.number<number>().int().min(-1).optional();

/** The runner's answers to a preview's questions, sent as its query. */
export const importAnswersSchema = z.object({
  distanceKm: z.coerce
    .number<number>()
    .min(MIN_DISTANCE_KM)
    .max(MAX_DISTANCE_KM)
    .optional(),
  unit: z.enum(['km', 'mi']).optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  timeUnit: z.enum(['seconds', 'minutes', 'digits']).optional(),
  nameColumn: column,
  dateColumn: column,
  distanceColumn: column,
  timeColumn: column,
  bibColumn: column,
});
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

const questionSchema = z.object({
  /** The answer that settles it. */
  key: importAnswersSchema.keyof(),
  text: z.string(),
  options: z.array(
    z.object({ label: z.string(), answer: importAnswersSchema }),
  ),
});
export type ImportQuestion = z.infer<typeof questionSchema>;

/** A value is null where it is unreadable, or waits for an answer. */
const rowSchema = z.object({
  line: z.number(),
  name: z.string(),
  date: z.string().nullable(),
  distanceKm: z.number().nullable(),
  officialTimeSec: z.number().nullable(),
  bib: z.string(),
  isPublic: z.boolean(),
  /** Whether to import it unless the runner says otherwise. */
  ticked: z.boolean(),
  warning: z.string().optional(),
  problem: z.string().optional(),
});
export type ImportRow = z.infer<typeof rowSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(rowSchema),
  questions: z.array(questionSchema),
  /** Rides, swims and other activities that are not runs. */
  leftOut: z.number(),
  /** About the file as a whole. */
  note: z.string().optional(),
  headers: z.array(z.string()),
  /** The column read for each field; -1 for none. */
  columns: z.record(z.enum(IMPORT_FIELDS), z.number()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;
