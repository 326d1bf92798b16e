import {
  addDays,
  daysBetween,
  MAX_SERIES_WEEKS,
  OPEN_SERIES_WEEKS,
  weekdayOf,
  type NewSeries,
} from '@running-club/core';
import { randomUUID } from 'node:crypto';

import { requireManagerOf, type ClubCaller } from '../auth/caller';
import { startOnClock, todayIn } from '../clock';
import { requireManagedSite } from '../clubs/lookups';
import { insertMany } from '../db/batches';
import type { Db, SeriesRow, SessionRow } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule, notFound } from '../http/refusal';
import { distinct } from '../lists';
import { newSessionRow, templateOf } from './create';

const later = (a: string, b: string) => (a > b ? a : b);

/** The last date that a series without an end has sessions for. */
export const horizonOf = (today: string) =>
  addDays(today, OPEN_SERIES_WEEKS * 7);

/** The series' sessions between two dates, both included, that start after `now`. */
export function planSessions(
  series: SeriesRow,
  from: string,
  through: string,
  timeZone: string,
  now: number,
): SessionRow[] {
  const {
    id: seriesId,
    weekdays,
    startTime,
    clubId,
    siteId,
    title,
    durationMin,
    capacity,
    notes,
    createdBy,
  } = series;
  const template = {
    clubId,
    siteId,
    title,
    durationMin,
    capacity,
    notes,
    createdBy,
  };
  const first = later(from, todayIn(timeZone, now));
  return Array.from({ length: daysBetween(first, through) + 1 }, (_, offset) =>
    addDays(first, offset),
  )
    .filter(date => weekdays.includes(String(weekdayOf(date))))
    .map(date => ({
      ...newSessionRow(template, startOnClock(date, startTime, timeZone), now),
      seriesId,
    }))
    .filter(session => session.startAt > now);
}

export function lockSeries(db: Db, id: string): Promise<SeriesRow> {
  return db
    .selectFrom('series')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

function requirePlausibleDates(
  { firstDate, lastDate }: NewSeries,
  today: string,
) {
  if (lastDate && lastDate < firstDate) {
    throw againstRule(
      'ends_before_start',
      "The last date can't be before the first.",
      'lastDate',
    );
  }
  if ((lastDate ?? firstDate) > addDays(today, MAX_SERIES_WEEKS * 7)) {
    throw againstRule(
      'series_too_long',
      `Choose a date at most ${MAX_SERIES_WEEKS} weeks ahead.`,
      lastDate ? 'lastDate' : 'firstDate',
    );
  }
}

async function countSessionsOf(
  db: Db,
  caller: ClubCaller,
  id: string,
): Promise<number> {
  const series = await lockSeries(db, id);
  if (series.clubId !== caller.clubId) {
    throw notFound('series', 'id');
  }
  requireManagerOf(caller, series.siteId);
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('seriesId', '=', id)
    .execute();
  return sessions.length;
}

/** An id that was sent before answers with that series. */
export async function createSeries(
  { db, now, announce }: Work,
  caller: ClubCaller,
  request: NewSeries,
) {
  const { id = randomUUID(), firstDate, lastDate, startTime } = request;
  const { timeZone } = caller.club;
  const today = todayIn(timeZone, now);
  await requireManagedSite(db, caller, request.siteId);
  requirePlausibleDates(request, today);

  // A series that begins beyond the horizon shows its first week, so that it can be edited.
  const through = lastDate ?? later(horizonOf(today), addDays(firstDate, 6));
  const series = await db
    .insertInto('series')
    .values({
      ...templateOf(caller, request),
      id,
      startTime,
      weekdays: distinct(request.weekdays).sort().join(''),
      continuesFrom: lastDate ? null : addDays(through, 1),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!series) {
    return {
      id,
      sessionCount: await countSessionsOf(db, caller, id),
      created: false,
    };
  }

  const sessions = planSessions(series, firstDate, through, timeZone, now);
  if (sessions.length === 0) {
    throw againstRule(
      'empty_series',
      'None of the chosen days is still to come between these dates.',
      'lastDate',
    );
  }
  await insertMany(db, 'sessions', sessions);
  announce('schedule', caller.clubId);
  return { id, sessionCount: sessions.length, created: true };
}

/** Each date is planned once, so one that was moved or cancelled never comes back. */
export async function extendSeries(
  { db, now, announce }: Work,
  id: string,
  timeZone: string,
): Promise<void> {
  const series = await lockSeries(db, id);
  const through = horizonOf(todayIn(timeZone, now));
  if (!series.continuesFrom || series.continuesFrom > through) {
    return;
  }
  await insertMany(
    db,
    'sessions',
    planSessions(series, series.continuesFrom, through, timeZone, now),
  );
  await db
    .updateTable('series')
    .set({ continuesFrom: addDays(through, 1) })
    .where('id', '=', id)
    .execute();
  announce('schedule', series.clubId);
}
