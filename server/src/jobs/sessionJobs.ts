import {
  completionOf,
  HOUR_MS,
  REMINDER_LEAD_HOURS,
  remindersFor,
} from '@running-club/core';

import { todayIn } from '../clock';
import type { Db, SessionRow } from '../db/schema';
import type { Work } from '../db/transact';
import { sendNotices } from '../notices/send';
import { clearLine, lockSessions, settleSeats } from '../sessions/seats';
import { extendSeries, horizonOf } from '../sessions/series';
import type { Job } from './job';

const scheduledUpTo = (db: Db, startAt: number) =>
  db
    .selectFrom('sessions')
    .selectAll('sessions')
    .where('status', '=', 'scheduled')
    .where('startAt', '<=', startAt)
    .orderBy('startAt');

const isOver = (session: SessionRow, now: number) =>
  session.status === 'scheduled' && completionOf(session) <= now;

async function complete(work: Work, id: string) {
  const { db } = work;
  const [session] = await lockSessions(db, [id]);
  if (!session || !isOver(session, work.now)) {
    return;
  }
  await db
    .updateTable('sessions')
    .set({ status: 'completed' })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('registrations')
    .set({ status: 'absent' })
    .where('sessionId', '=', id)
    .where('status', '=', 'registered')
    .execute();
  await clearLine(db, id);
  await settleSeats(work, id);
  work.announce('schedule', session.clubId);
}

export const completeSessions: Job = async (db, now) => {
  const started = await scheduledUpTo(db, now).execute();
  return started
    .filter(session => isOver(session, now))
    .map(
      ({ id }) =>
        work =>
          complete(work, id),
    );
};

/** After downtime only the latest reminder is worth sending, and none once the session has started. */
function dueReminder(session: SessionRow, siteName: string, now: number) {
  if (session.status !== 'scheduled' || session.startAt <= now) {
    return undefined;
  }
  return remindersFor({ ...session, siteName })
    .filter(({ dueAt }) => dueAt > session.remindedThrough && dueAt <= now)
    .sort((a, b) => a.dueAt - b.dueAt)
    .at(-1);
}

async function remind(work: Work, id: string, siteName: string) {
  const { db, now } = work;
  const [session] = await lockSessions(db, [id]);
  const reminder = session && dueReminder(session, siteName, now);
  if (!reminder) {
    return;
  }
  const runners = await db
    .selectFrom('registrations')
    .select('userId')
    .where('sessionId', '=', id)
    .where('status', '=', 'registered')
    .where('registeredAt', '<=', reminder.dueAt)
    .execute();
  await db
    .updateTable('sessions')
    .set({ remindedThrough: now })
    .where('id', '=', id)
    .execute();
  await sendNotices(
    work,
    runners.map(({ userId }) => userId),
    {
      kind: 'reminder',
      title: reminder.title,
      body: reminder.body,
      sessionId: id,
      notificationId: reminder.id,
    },
  );
}

export const sendReminders: Job = async (db, now) => {
  const soon = await scheduledUpTo(
    db,
    now + Math.max(...REMINDER_LEAD_HOURS) * HOUR_MS,
  )
    .innerJoin('sites', 'sites.id', 'sessions.siteId')
    .select('sites.name as siteName')
    .execute();
  return soon
    .filter(session => dueReminder(session, session.siteName, now))
    .map(
      ({ id, siteName }) =>
        work =>
          remind(work, id, siteName),
    );
};

export const extendOpenSeries: Job = async (db, now) => {
  const open = await db
    .selectFrom('series')
    .innerJoin('clubs', 'clubs.id', 'series.clubId')
    .select(['series.id', 'continuesFrom', 'timeZone'])
    .where('continuesFrom', 'is not', null)
    .$narrowType<{ continuesFrom: string }>()
    .execute();
  return open
    .filter(
      series =>
        series.continuesFrom <= horizonOf(todayIn(series.timeZone, now)),
    )
    .map(
      ({ id, timeZone }) =>
        work =>
          extendSeries(work, id, timeZone),
    );
};
