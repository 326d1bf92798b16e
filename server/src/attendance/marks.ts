import {
  closedReason,
  isCheckInOpen,
  seatsLeft,
  type CheckIn,
  type RegistrationStatus,
} from '@running-club/core';

import { requireManagerOf, type ClubCaller } from '../auth/caller';
import { holdMembers } from '../clubs/members';
import type { SessionRow } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule, notFound } from '../http/refusal';
import {
  findRegistration,
  lockSession,
  seatRunners,
  sessionCancelled,
  setStatus,
  settleSeats,
} from '../sessions/seats';

interface Subject {
  sessionId: string;
  userId?: string;
}

/** Locks the session, and finds the runner in it and in the club. */
async function lockAttendance(
  { db }: Work,
  manager: ClubCaller,
  { sessionId, userId }: Subject,
) {
  const [member] = userId
    ? await holdMembers(db, manager.clubId, [userId])
    : [];
  const session = await lockSession(db, manager.clubId, sessionId);
  requireManagerOf(manager, session.siteId);
  const entry = userId
    ? await findRegistration(db, sessionId, userId)
    : undefined;
  return { session, member, entry };
}

/** A walk-in is never refused for capacity. */
async function record(
  work: Work,
  manager: ClubCaller,
  session: SessionRow,
  userId: string,
  status: RegistrationStatus,
) {
  if (status === 'walk_in') {
    await seatRunners(work, session, [userId], manager.id);
  } else {
    await setStatus(
      work,
      { sessionId: session.id, userId },
      status,
      manager.id,
    );
  }
  await settleSeats(work, session.id);
}

/** `userId` is unset when the scanned code was not valid. */
export async function checkIn(
  work: Work,
  manager: ClubCaller,
  scan: Subject & { walkIn?: boolean },
): Promise<CheckIn> {
  const { session, member, entry } = await lockAttendance(work, manager, scan);
  if (!member) {
    return { result: 'invalid_code' };
  }
  if (session.status === 'cancelled') {
    throw sessionCancelled();
  }
  if (!isCheckInOpen(session, work.now)) {
    return { result: 'outside_window' };
  }
  const { displayName } = member;
  if (entry?.checkedInAt) {
    return { result: 'already_checked_in', displayName };
  }
  const signedUp = entry && entry.status !== 'cancelled';
  if (!signedUp && !scan.walkIn) {
    return { result: 'not_registered', displayName };
  }
  const result = signedUp ? 'present' : 'walk_in';
  await record(work, manager, session, member.id, result);
  return { result, displayName };
}

/**
 * Those who signed up move among these statuses, and the rest between walk_in
 * and cancelled. So a walk-in never becomes a conversion, and no mark gives a
 * cancelled entry a booked seat.
 */
const SIGNED_UP: RegistrationStatus[] = ['registered', 'present', 'absent'];

function requireAllowedMark(
  session: SessionRow,
  from: RegistrationStatus,
  to: RegistrationStatus,
  now: number,
) {
  if (SIGNED_UP.includes(from) && !SIGNED_UP.includes(to)) {
    throw againstRule(
      'signed_up',
      'This runner signed up. Mark them present or absent.',
      'status',
    );
  }
  if (!SIGNED_UP.includes(from) && SIGNED_UP.includes(to)) {
    throw againstRule(
      'not_registered',
      "This runner didn't sign up, so can only be added or removed as a walk-in.",
      'status',
    );
  }
  const retakesSeat =
    from === 'absent' && to === 'registered' && !closedReason(session, now);
  if (retakesSeat && seatsLeft(session.capacity, session.seatsTaken) === 0) {
    throw againstRule(
      'seat_taken',
      "This runner's seat has gone to someone else.",
      'status',
    );
  }
}

/** A manager's mark, which also works outside the check-in window and after completion. */
export async function mark(
  work: Work,
  manager: ClubCaller,
  subject: Required<Subject>,
  asked: RegistrationStatus,
): Promise<void> {
  const { session, member, entry } = await lockAttendance(
    work,
    manager,
    subject,
  );
  if (session.status === 'cancelled') {
    throw sessionCancelled();
  }
  if (!member && (!entry || asked === 'walk_in')) {
    throw notFound('member');
  }
  const from = entry?.status ?? 'cancelled';
  const to =
    asked === 'registered' && session.status === 'completed' ? 'absent' : asked;
  requireAllowedMark(session, from, to, work.now);
  if (from !== to) {
    await record(work, manager, session, subject.userId, to);
  }
}
