import {
  DAY_MS,
  isCheckInOpen,
  type NewSeries,
  type NewSession,
} from '@running-club/core';
import { randomUUID } from 'node:crypto';

import type { ClubCaller } from '../auth/caller';
import { startAtInstant, startOnClock, type Start } from '../clock';
import { requireManagedSite } from '../clubs/lookups';
import type { SessionRow, SessionTemplate } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule, malformedField } from '../http/refusal';
import { findManagedSession } from './read';
import { tally } from './seats';

const MAX_DAYS_AHEAD = 731;

type SentStart = Pick<NewSession, 'startAt' | 'date' | 'startTime'>;

/** The start that a request names. A date or time left out is that of `current`. */
export function readStart(
  sent: SentStart,
  timeZone: string,
  current?: Start,
): Start {
  if (sent.startAt) {
    if (sent.date || sent.startTime) {
      throw malformedField(
        'startAt',
        'Give either startAt, or date and startTime.',
      );
    }
    return startAtInstant(Date.parse(sent.startAt), timeZone);
  }
  const { date = current?.date, startTime = current?.startTime } = sent;
  if (!date && !startTime) {
    throw malformedField('startAt', 'Give startAt, or date and startTime.');
  }
  if (!date || !startTime) {
    throw malformedField(
      date ? 'startTime' : 'date',
      'Give both a date and a start time.',
    );
  }
  // Kept as it is, since the hour that a clock change repeats has two readings.
  if (date === current?.date && startTime === current.startTime) {
    return { startAt: current.startAt, date, startTime };
  }
  return startOnClock(date, startTime, timeZone);
}

/** A session that is under way may still be entered, to take its attendance. */
export function requirePlausibleStart(
  session: SessionRow,
  sent: SentStart,
  now: number,
): void {
  const field = sent.startAt ? 'startAt' : sent.date ? 'date' : 'startTime';
  if (session.startAt < now && !isCheckInOpen(session, now)) {
    throw againstRule('start_in_past', 'That start is in the past.', field);
  }
  if (session.startAt > now + MAX_DAYS_AHEAD * DAY_MS) {
    throw againstRule(
      'start_too_far',
      'The start must be within two years.',
      field,
    );
  }
}

export function templateOf(
  caller: ClubCaller,
  details: NewSession | NewSeries,
): Omit<SessionTemplate, 'startTime'> {
  const { siteId, title, durationMin, capacity, notes } = details;
  return {
    clubId: caller.clubId,
    createdBy: caller.id,
    siteId,
    title,
    durationMin,
    capacity,
    notes: notes ?? '',
  };
}

export function newSessionRow(
  template: Omit<SessionTemplate, 'startTime'>,
  start: Start,
  now: number,
): SessionRow {
  return {
    ...template,
    ...start,
    ...tally([]),
    id: randomUUID(),
    seriesId: null,
    status: 'scheduled',
    waitingCount: 0,
    remindedThrough: now,
    revision: 0,
  };
}

/** An id that was sent before answers with that session. */
export async function createSession(
  { db, now, announce }: Work,
  caller: ClubCaller,
  request: NewSession,
) {
  await requireManagedSite(db, caller, request.siteId);
  const session = newSessionRow(
    templateOf(caller, request),
    readStart(request, caller.club.timeZone),
    now,
  );
  const id = request.id ?? session.id;
  const inserted = await db
    .insertInto('sessions')
    .values({ ...session, id })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted) {
    requirePlausibleStart(session, request, now);
    announce('schedule', caller.clubId);
  } else {
    await findManagedSession(db, caller, id);
  }
  return { id, created: Boolean(inserted) };
}
