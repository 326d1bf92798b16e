import {
  countOf,
  type Cancellation,
  type Scope,
  type SessionChange,
} from '@running-club/core';

import { managesSite, requireManagerOf, type ClubCaller } from '../auth/caller';
import { requireManagedSite } from '../clubs/lookups';
import type { Db, SeriesRow, SessionRow } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule } from '../http/refusal';
import { sendNotices } from '../notices/send';
import { readStart, requirePlausibleStart } from './create';
import { changeMessage, sessionMessage } from './messages';
import { findManagedSession } from './read';
import {
  clearLine,
  findConcerned,
  lockSessions,
  sessionCancelled,
  settleSeats,
} from './seats';
import { lockSeries } from './series';

interface Covered {
  /** The session that the request names. */
  named: SessionRow;
  /** Those to act on, earliest first. */
  sessions: SessionRow[];
  /** Set when the request also reaches the sessions that the series has yet to plan. */
  series?: SeriesRow;
}

/** Locks what a request covers. A date that was moved to another manager's site is left to them. */
async function lockCovered(
  db: Db,
  caller: ClubCaller,
  id: string,
  scope: Scope | undefined,
): Promise<Covered> {
  const found = await findManagedSession(db, caller, id);
  const series =
    scope === 'following' && found.seriesId
      ? await lockSeries(db, found.seriesId)
      : undefined;
  const following = series
    ? await db
        .selectFrom('sessions')
        .select('id')
        .where('seriesId', '=', series.id)
        .where('startAt', '>=', found.startAt)
        .execute()
    : [];
  const locked = await lockSessions(db, [
    id,
    ...following.map(session => session.id),
  ]);

  const named = locked.find(session => session.id === id) ?? found;
  requireManagerOf(caller, named.siteId);
  if (named.status === 'completed') {
    throw againstRule('session_completed', 'This session is over.');
  }
  return {
    named,
    sessions: locked
      .filter(
        session =>
          session.status === 'scheduled' && managesSite(caller, session.siteId),
      )
      .sort((a, b) => a.startAt - b.startAt),
    series: series && managesSite(caller, series.siteId) ? series : undefined,
  };
}

async function saveChange(work: Work, before: SessionRow, after: SessionRow) {
  const { db, now } = work;
  if (after.capacity < Math.min(before.capacity, before.seatsTaken)) {
    const taken = countOf(before.seatsTaken, 'seat');
    throw againstRule(
      'capacity_below_taken',
      `The capacity can't be lower than the ${taken} taken on ${before.date}.`,
      'capacity',
    );
  }
  const moved = after.startAt !== before.startAt;
  const {
    id,
    siteId,
    title,
    startAt,
    date,
    startTime,
    durationMin,
    capacity,
    notes,
  } = after;
  await db
    .updateTable('sessions')
    .set({
      siteId,
      title,
      startAt,
      date,
      startTime,
      durationMin,
      capacity,
      notes,
    })
    .set({
      revision: before.revision + 1,
      remindedThrough: moved ? now : before.remindedThrough,
    })
    .where('id', '=', id)
    .execute();
  if (moved || siteId !== before.siteId || durationMin !== before.durationMin) {
    await sendNotices(
      work,
      await findConcerned(db, [id]),
      await changeMessage(db, before, after),
    );
  }
  if (moved || capacity !== before.capacity) {
    await settleSeats(work, id);
  }
}

/** Applies the fields that were sent, and keeps the registrations. */
export async function changeSession(
  work: Work,
  caller: ClubCaller,
  id: string,
  change: SessionChange,
): Promise<void> {
  const { db, now } = work;
  const { timeZone } = caller.club;
  const { scope, startAt, date, startTime, notes, ...sent } = change;
  const details = notes === undefined ? sent : { ...sent, notes: notes ?? '' };

  const { named, sessions, series } = await lockCovered(db, caller, id, scope);
  if (details.siteId) {
    await requireManagedSite(db, caller, details.siteId);
  }
  if (named.status === 'cancelled') {
    throw sessionCancelled();
  }
  const start = readStart(change, timeZone, named);
  if (
    scope === 'following' &&
    named.seriesId &&
    (date ?? (startAt ? start.date : named.date)) !== named.date
  ) {
    throw againstRule(
      'date_of_series',
      'A date can only be changed for one session at a time.',
      date ? 'date' : 'startAt',
    );
  }
  // The time as sent, since `start` is an hour later on a day that skips it.
  const clockTime = startAt
    ? { startTime: start.startTime }
    : startTime
      ? { startTime }
      : {};

  for (const before of sessions) {
    const after = {
      ...before,
      ...details,
      ...(before === named ? start : readStart(clockTime, timeZone, before)),
    };
    if (after.startAt !== before.startAt) {
      requirePlausibleStart(after, change, now);
    }
    await saveChange(work, before, after);
  }
  if (series) {
    await db
      .updateTable('series')
      .set({ title: series.title, ...details, ...clockTime })
      .where('id', '=', series.id)
      .execute();
  }
  work.announce('schedule', caller.clubId);
}

export async function previewCancellation(
  { db }: Work,
  caller: ClubCaller,
  id: string,
  scope?: Scope,
): Promise<Cancellation> {
  const { sessions } = await lockCovered(db, caller, id, scope);
  const runners = await findConcerned(
    db,
    sessions.map(session => session.id),
  );
  return { sessions: sessions.length, runners: runners.length };
}

/** Registrations stay as they are, so that runners and their calendars see what was cancelled. */
export async function cancelSession(
  work: Work,
  caller: ClubCaller,
  id: string,
  scope?: Scope,
): Promise<void> {
  const { db } = work;
  const { sessions, series } = await lockCovered(db, caller, id, scope);
  for (const session of sessions) {
    await db
      .updateTable('sessions')
      .set({ status: 'cancelled', revision: session.revision + 1 })
      .where('id', '=', session.id)
      .execute();
    await sendNotices(
      work,
      await findConcerned(db, [session.id]),
      await sessionMessage(db, 'cancelled', session),
    );
    await clearLine(db, session.id);
    await settleSeats(work, session.id);
  }
  if (series) {
    await db
      .updateTable('series')
      .set({ continuesFrom: null })
      .where('id', '=', series.id)
      .execute();
  }
  work.announce('schedule', caller.clubId);
}
