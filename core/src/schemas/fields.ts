import * as z from 'zod';

export const id = z.uuid('Must be a UUID.').toLowerCase();

export const instant = z.iso.datetime({
  offset: true,
  error: 'Must be an ISO 8601 instant, such as 2027-03-23T18:30:00Z.',
});

export const day = z.iso
  .date('Must be a real date, as YYYY-MM-DD.')
  .refine(value => value >= '1900' && value < '2200', {
    error: 'The year must be between 1900 and 2199.',
  });

export const clockTime = z
  .string('Enter a time such as 18:30.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 18:30.');

// PostgreSQL cannot store NUL, and no database can store half a surrogate pair.
/* eslint-disable no-control-regex */
const ONE_LINE = /^[^\u0000-\u001f\u007f\ud800-\udfff]*$/u;
const MANY_LINES = /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]*$/u;
/* eslint-enable no-control-regex */

interface TextRules {
  min?: number;
  max: number;
  multiline?: boolean;
}

/** Trimmed text that a person typed. `subject` completes "Enter …". */
export function text(subject: string, { min = 1, max, multiline }: TextRules) {
  return z
    .string(`Enter ${subject}.`)
    .trim()
    .min(min, min > 1 ? `Use at least ${min} characters.` : `Enter ${subject}.`)
    .max(max, `Use at most ${max} characters.`)
    .regex(
      multiline ? MANY_LINES : ONE_LINE,
      'Remove the hidden control characters.',
    );
}

export function wholeNumber(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** Codes are read aloud and retyped, so case, spaces and dashes don't count. */
export function spokenCode(subject: string) {
  return text(subject, { max: 200 }).overwrite(normalizeCode);
}

export function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;

/** Every reply carries the server's clock here, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
