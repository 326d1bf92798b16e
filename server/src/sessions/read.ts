import {
  endOf,
  holdsSeat,
  MINUTE_MS,
  overlap,
  seatsLeft,
  sessionDetailsSchema,
  startOf,
  type Session,
} from '@running-club/core';
import { sql, type InferResult } from 'kysely';

import { requireManagerOf, type ClubCaller } from '../auth/caller';
import { toIso } from '../clock';
import type { Db, SessionRow } from '../db/schema';
import { unindexed } from '../db/planner';
import { notFound } from '../http/refusal';

const LONGEST_SESSION_MS =
  Number(sessionDetailsSchema.shape.durationMin.maxValue) * MINUTE_MS;

type Viewer = Pick<ClubCaller, 'id' | 'clubId'>;

/** Sessions of any club as one member sees them, in a single query. */
const selectViews = (db: Db, viewer: Viewer) =>
  db
    .selectFrom('sessions')
    .innerJoin('sites', 'sites.id', 'sessions.siteId')
    .selectAll('sessions')
    .select(eb => [
      'sites.name as siteName',
      'sites.meetingPlace',
      // Subqueries go straight to a row by its key, however long the history.
      eb
        .selectFrom('registrations')
        .select('registrations.status')
        .whereRef('sessionId', '=', 'sessions.id')
        .where('userId', '=', viewer.id)
        .as('registration'),
      sql<number>`(
        select count(*) from waitlist mine
        join waitlist ahead on ahead."sessionId" = mine."sessionId" and ahead.seq <= mine.seq
        where mine."sessionId" = sessions.id and mine."userId" = ${viewer.id}
      )`.as('placeInLine'),
    ]);

export const selectSessions = (db: Db, viewer: Viewer) =>
  selectViews(db, viewer).where('sessions.clubId', '=', viewer.clubId);

/** Every session of the club that the viewer has ever signed up for or walked in to. */
export const selectOwnSessions = (db: Db, viewer: Viewer) =>
  selectViews(db, viewer)
    .innerJoin('registrations as own', 'own.sessionId', 'sessions.id')
    .where('own.userId', '=', viewer.id)
    .where(unindexed('sessions.clubId'), '=', viewer.clubId);

type SessionView = InferResult<ReturnType<typeof selectSessions>>[number];

export function toSession(row: SessionView): Session {
  return {
    ...row,
    startAt: toIso(row.startAt),
    seatsLeft: seatsLeft(row.capacity, row.seatsTaken),
    myStatus: row.placeInLine ? 'waiting' : row.registration,
    myPlaceInLine: row.placeInLine || null,
  };
}

export async function viewSession(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<Session> {
  const row = await selectSessions(db, viewer)
    .where('sessions.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('session'));
  return toSession(row);
}

export async function findManagedSession(
  db: Db,
  caller: ClubCaller,
  id: string,
): Promise<SessionRow> {
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .where('clubId', '=', caller.clubId)
    .executeTakeFirstOrThrow(() => notFound('session'));
  requireManagerOf(caller, session.siteId);
  return session;
}

/** The viewer's other sessions that run at the same time. */
export async function findOverlaps(db: Db, viewer: Viewer, session: Session) {
  const nearby = await selectSessions(db, viewer)
    .where('startAt', '>', startOf(session) - LONGEST_SESSION_MS)
    .where('startAt', '<', endOf(session))
    .where('sessions.id', '!=', session.id)
    .orderBy('startAt')
    .execute();
  return nearby
    .filter(
      other =>
        other.status !== 'cancelled' &&
        holdsSeat(other.registration) &&
        overlap(session, other),
    )
    .map(toSession);
}
