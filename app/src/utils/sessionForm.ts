import {
  field,
  sessionDetailsSchema,
  type Session,
  type SessionChange,
} from '@running-club/core';
import * as z from 'zod';

import { toClockTime } from './typedTime';

const { siteId, title, durationMin, capacity, notes } =
  sessionDetailsSchema.shape;

const typedNumber = z
  .string()
  .trim()
  .transform(typed => (/^\d+$/.test(typed) ? Number(typed) : -1));

export const sessionFormSchema = z
  .object({
    siteId,
    title,
    date: field.day,
    startTime: z.string().overwrite(toClockTime).pipe(field.clockTime),
    durationMin: typedNumber.pipe(durationMin),
    capacity: typedNumber.pipe(capacity),
    notes,
    repeats: z.boolean(),
    weekdays: z.array(z.number()),
    ends: z.boolean(),
    lastDate: z.string(),
  })
  .refine(form => !form.repeats || form.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
  })
  .refine(form => !form.repeats || !form.ends || form.lastDate >= form.date, {
    path: ['lastDate'],
    error: 'Choose a last date, on or after the first.',
  });

export type SessionFormOutput = z.output<typeof sessionFormSchema>;

export function sessionFormValues(
  from: Pick<Session, 'siteId' | 'date'> & Partial<Session>,
): z.input<typeof sessionFormSchema> {
  return {
    siteId: from.siteId,
    title: from.title ?? '',
    date: from.date,
    startTime: from.startTime ?? '18:30',
    durationMin: String(from.durationMin ?? 60),
    capacity: String(from.capacity ?? 20),
    notes: from.notes ?? '',
    repeats: false,
    weekdays: [],
    ends: false,
    lastDate: '',
  };
}

const EDITABLE = [
  'siteId',
  'title',
  'date',
  'startTime',
  'durationMin',
  'capacity',
  'notes',
] as const;

/** Only what was changed, so that later sessions of a series keep their own differences. */
export function changesTo(
  session: Session,
  form: SessionFormOutput,
): SessionChange {
  return Object.fromEntries(
    EDITABLE.filter(name => form[name] !== session[name]).map(name => [
      name,
      form[name],
    ]),
  );
}
