import {
  holdsSeat,
  SEAT_HOLDING_STATUSES,
  seatsLeft,
} from '@running-club/core';

import { noClub } from '../auth/caller';
import { holdMembers } from '../clubs/members';
import type { Work } from '../db/transact';
import { againstRule, Refusal } from '../http/refusal';
import {
  findRegistration,
  leaveLine,
  lockOpenSession,
  lockSession,
  lockSessions,
  seatRunners,
  setStatus,
  settleSeats,
} from './seats';

export interface SeatRequest {
  clubId: string;
  sessionId: string;
  userId: string;
}

export type SignUpOutcome = 'seated' | 'already_in' | Refusal;

const FULL = new Refusal(409, 'full', 'Full');

/** Decides the requests for one session in their order of arrival. */
export async function signUp(
  work: Work,
  clubId: string,
  sessionId: string,
  userIds: string[],
): Promise<SignUpOutcome[]> {
  const { db } = work;
  const members = new Set(
    (await holdMembers(db, clubId, userIds)).map(({ id }) => id),
  );
  const session = await lockOpenSession(work, clubId, sessionId);
  const holders = await db
    .selectFrom('registrations')
    .select('userId')
    .where('sessionId', '=', sessionId)
    .where('userId', 'in', userIds)
    .where('status', 'in', SEAT_HOLDING_STATUSES)
    .execute();
  const alreadyIn = new Set(holders.map(({ userId }) => userId));
  const free = seatsLeft(session.capacity, session.seatsTaken);
  const seated = new Set<string>();

  const outcomes = userIds.map((userId): SignUpOutcome => {
    if (!members.has(userId)) {
      return noClub();
    }
    if (alreadyIn.has(userId) || seated.has(userId)) {
      return 'already_in';
    }
    if (seated.size >= free) {
      return FULL;
    }
    seated.add(userId);
    return 'seated';
  });
  if (seated.size > 0) {
    await seatRunners(work, session, [...seated]);
    await settleSeats(work, sessionId);
  }
  return outcomes;
}

export async function cancelSignUp(
  work: Work,
  { clubId, sessionId, userId }: SeatRequest,
): Promise<void> {
  await lockOpenSession(work, clubId, sessionId);
  const entry = await findRegistration(work.db, sessionId, userId);
  if (entry?.status === 'registered') {
    await setStatus(work, entry, 'cancelled');
    await settleSeats(work, sessionId);
  } else if (entry?.checkedInAt) {
    throw againstRule(
      'already_checked_in',
      "You're already checked in. Ask the site's manager to undo it.",
    );
  }
}

export async function joinWaitlist(
  work: Work,
  { clubId, sessionId, userId }: SeatRequest,
): Promise<void> {
  const { db } = work;
  if ((await holdMembers(db, clubId, [userId])).length === 0) {
    throw noClub();
  }
  const session = await lockOpenSession(work, clubId, sessionId);
  const entry = await findRegistration(db, sessionId, userId);
  if (holdsSeat(entry?.status ?? null)) {
    return;
  }
  const joined = await db
    .insertInto('waitlist')
    .values({ sessionId, userId })
    .onConflict(conflict => conflict.doNothing())
    .returning('seq')
    .executeTakeFirst();
  if (!joined) {
    return;
  }
  if (seatsLeft(session.capacity, session.seatsTaken) > 0) {
    throw againstRule('seat_free', 'A seat is free. Sign up instead.');
  }
  await settleSeats(work, sessionId);
}

export async function leaveWaitlist(
  work: Work,
  { clubId, sessionId, userId }: SeatRequest,
): Promise<void> {
  await lockSession(work.db, clubId, sessionId);
  await leaveLine(work.db, sessionId, [userId]);
  await settleSeats(work, sessionId);
}

/** Frees a leaver's seats in sessions that have not started, and every place in line. */
export async function releaseFutureSeats(
  work: Work,
  clubId: string,
  userId: string,
): Promise<void> {
  const { db, now } = work;
  // One statement, so that a promotion from line to seat can't slip between two.
  const places = await db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select('sessionId')
    .where(eb =>
      eb.and({ clubId, userId, 'registrations.status': 'registered' }),
    )
    .where('startAt', '>', now)
    .union(
      db
        .selectFrom('waitlist')
        .select('sessionId')
        .where('userId', '=', userId),
    )
    .execute();
  for (const session of await lockSessions(
    db,
    places.map(place => place.sessionId),
  )) {
    await leaveLine(db, session.id, [userId]);
    const entry = await findRegistration(db, session.id, userId);
    if (entry?.status === 'registered') {
      await setStatus(work, entry, 'cancelled');
    }
    await settleSeats(work, session.id);
  }
}
