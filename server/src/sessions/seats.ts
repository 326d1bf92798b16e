// Every change to a session's seats or line runs `lockSessions`, then its
// writes, then `settleSeats`, in one transaction.
import {
  closedReason,
  holdsSeat,
  LINE_CLOSES_BEFORE_MS,
  SEAT_HOLDING_STATUSES,
  seatsLeft,
  type RegistrationStatus,
} from '@running-club/core';

import { toFlag, type Db, type SessionRow, type Tally } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule, notFound } from '../http/refusal';
import { sumOf } from '../lists';
import { sendNotices } from '../notices/send';
import { sessionMessage } from './messages';

/** The one lock that capacity rests on, however many servers share the database. */
export function lockSessions(
  db: Db,
  ids: readonly string[],
): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockSession(
  db: Db,
  clubId: string,
  id: string,
): Promise<SessionRow> {
  const [session] = await lockSessions(db, [id]);
  if (session?.clubId !== clubId) {
    throw notFound('session');
  }
  return session;
}

export const sessionCancelled = () =>
  againstRule('session_cancelled', 'This session was cancelled.');

/** Refuses once runners can no longer sign up or cancel. */
export async function lockOpenSession(
  { db, now }: Work,
  clubId: string,
  id: string,
): Promise<SessionRow> {
  const session = await lockSession(db, clubId, id);
  const reason = closedReason(session, now);
  if (reason === 'session_cancelled') {
    throw sessionCancelled();
  }
  if (reason) {
    throw againstRule(reason, 'This session has already started.');
  }
  return session;
}

export function findRegistration(db: Db, sessionId: string, userId: string) {
  return db
    .selectFrom('registrations')
    .selectAll()
    .where(eb => eb.and({ sessionId, userId }))
    .executeTakeFirst();
}

export async function leaveLine(
  db: Db,
  sessionId: string,
  userIds: string[],
): Promise<void> {
  await db
    .deleteFrom('waitlist')
    .where('sessionId', '=', sessionId)
    .where('userId', 'in', userIds)
    .execute();
}

export async function clearLine(db: Db, sessionId: string): Promise<void> {
  await db.deleteFrom('waitlist').where('sessionId', '=', sessionId).execute();
}

/** Gives each runner a fresh entry, in place of a cancelled one or a place in line. */
export async function seatRunners(
  { db, now }: Work,
  session: SessionRow,
  userIds: string[],
  walkInBy?: string,
): Promise<void> {
  const entry = {
    status: walkInBy ? ('walk_in' as const) : ('registered' as const),
    registeredAt: now,
    checkedInAt: walkInBy ? now : null,
    checkedInBy: walkInBy ?? null,
  };
  await db
    .insertInto('registrations')
    .values(
      userIds.map(userId => ({
        ...entry,
        sessionId: session.id,
        userId,
        revision: 0,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['sessionId', 'userId']).doUpdateSet(eb => ({
        ...entry,
        revision: eb('registrations.revision', '+', 1),
      })),
    )
    .execute();
  if (session.waitingCount > 0) {
    await leaveLine(db, session.id, userIds);
  }
}

export async function setStatus(
  { db, now }: Work,
  entry: { sessionId: string; userId: string },
  status: RegistrationStatus,
  managerId?: string,
): Promise<void> {
  const isPresent = status === 'present';
  await db
    .updateTable('registrations')
    .set(eb => ({
      status,
      checkedInAt: isPresent ? now : null,
      checkedInBy: (isPresent && managerId) || null,
      revision: eb('revision', '+', 1),
    }))
    .where('sessionId', '=', entry.sessionId)
    .where('userId', '=', entry.userId)
    .execute();
}

export function tally(
  counts: readonly { status: RegistrationStatus; count: number }[],
): Tally {
  const countOf = (matches: (status: RegistrationStatus) => boolean) =>
    sumOf(counts, ({ status, count }) => (matches(status) ? count : 0));
  return {
    seatsTaken: countOf(holdsSeat),
    signUps: countOf(status => status !== 'cancelled' && status !== 'walk_in'),
    presentCount: countOf(status => status === 'present'),
    walkInCount: countOf(status => status === 'walk_in'),
  };
}

async function recount(db: Db, sessionId: string): Promise<SessionRow> {
  const counts = await db
    .selectFrom('registrations')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where('sessionId', '=', sessionId)
    .groupBy('status')
    .execute();
  const waitingCount = db
    .selectFrom('waitlist')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('sessionId', '=', sessionId);
  return db
    .updateTable('sessions')
    .set({ ...tally(counts), waitingCount })
    .where('id', '=', sessionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function promote(work: Work, session: SessionRow, seats: number) {
  const first = await work.db
    .selectFrom('waitlist')
    .select('userId')
    .where('sessionId', '=', session.id)
    .orderBy('seq')
    .limit(seats)
    .execute();
  const userIds = first.map(({ userId }) => userId);
  await seatRunners(work, session, userIds);
  await sendNotices(
    work,
    userIds,
    await sessionMessage(work.db, 'promoted', session),
  );
  await recount(work.db, session.id);
}

/** Those waiting hear once each time that a full session has a seat again. */
async function tellLine(work: Work, session: SessionRow, seatIsFree: boolean) {
  const toldOfSeat = toFlag(seatIsFree);
  const changed = await work.db
    .updateTable('waitlist')
    .set({ toldOfSeat })
    .where('sessionId', '=', session.id)
    .where('toldOfSeat', '!=', toldOfSeat)
    .returning('userId')
    .execute();
  if (seatIsFree) {
    await sendNotices(
      work,
      changed.map(({ userId }) => userId),
      await sessionMessage(work.db, 'seat_open', session),
    );
  }
}

/**
 * Recounts, and serves the line. Until the line closes, no transaction ends
 * with both a free seat and someone waiting, so a newcomer can't jump it.
 */
export async function settleSeats(
  work: Work,
  sessionId: string,
): Promise<void> {
  const session = await recount(work.db, sessionId);
  work.announce('seats', sessionId);
  if (session.waitingCount === 0 || closedReason(session, work.now)) {
    return;
  }
  const free = seatsLeft(session.capacity, session.seatsTaken);
  if (work.now >= session.startAt - LINE_CLOSES_BEFORE_MS) {
    await tellLine(work, session, free > 0);
  } else if (free > 0) {
    await promote(work, session, free);
  }
}

/** Everyone who holds a seat in, or waits for, any of these sessions. */
export async function findConcerned(
  db: Db,
  sessionIds: string[],
): Promise<string[]> {
  const people = await db
    .selectFrom('registrations')
    .select('userId')
    .where('sessionId', 'in', sessionIds)
    .where('status', 'in', SEAT_HOLDING_STATUSES)
    .union(
      db
        .selectFrom('waitlist')
        .select('userId')
        .where('sessionId', 'in', sessionIds),
    )
    .execute();
  return people.map(({ userId }) => userId);
}
