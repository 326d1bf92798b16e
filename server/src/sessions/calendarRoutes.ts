import { calendarFeedSchema, DAY_MS, endOf } from '@running-club/core';
import ical, { ICalEventStatus } from 'ical-generator';
import * as z from 'zod';

import { requireMember } from '../auth/caller';
import { hashSecret, randomSecret } from '../auth/secrets';
import type { Db } from '../db/schema';
import { notFound } from '../http/refusal';
import { PUBLIC, type Routes } from '../http/routes';
import { selectOwnSessions } from './read';

const PAST_MS = 90 * DAY_MS;
const REFRESH_SECONDS = 3600;

async function renderCalendar(
  db: Db,
  secret: string,
  now: number,
): Promise<string> {
  const owner = await db
    .selectFrom('users')
    .innerJoin('clubs', 'clubs.id', 'users.clubId')
    .select(['users.id', 'clubs.id as clubId', 'clubs.name as clubName'])
    .where('calendarHash', '=', hashSecret(secret))
    .executeTakeFirstOrThrow(() => notFound('calendar'));
  const sessions = await selectOwnSessions(db, owner)
    .select(['own.status as myStatus', 'own.revision as myRevision'])
    .where('startAt', '>=', now - PAST_MS)
    .orderBy('startAt')
    .execute();

  const events = sessions.map(session => ({
    id: session.id,
    sequence: session.revision + session.myRevision,
    stamp: new Date(now),
    start: new Date(session.startAt),
    end: new Date(endOf(session)),
    summary: session.title,
    description: session.notes || null,
    location: [session.siteName, session.meetingPlace]
      .filter(Boolean)
      .join(', '),
    status: [session.status, session.myStatus].includes('cancelled')
      ? ICalEventStatus.CANCELLED
      : ICalEventStatus.CONFIRMED,
  }));
  return ical({
    name: owner.clubName,
    prodId: { company: 'Running Club', product: 'Sessions' },
    ttl: REFRESH_SECONDS,
    events,
  }).toString();
}

export const calendarRoutes: Routes = async (app, { db, clock }) => {
  const schema = { response: { 200: calendarFeedSchema } };
  const storeHash = (id: string, calendarHash: string | null) =>
    db
      .updateTable('users')
      .set({ calendarHash })
      .where('id', '=', id)
      .execute();

  app.get('/me/calendar', { schema }, async ({ caller }) => {
    const user = await db
      .selectFrom('users')
      .select('calendarHash')
      .where('id', '=', requireMember(caller).id)
      .executeTakeFirst();
    return { active: Boolean(user?.calendarHash) };
  });

  app.post('/me/calendar', { schema }, async ({ caller }) => {
    const secret = randomSecret();
    await storeHash(requireMember(caller).id, hashSecret(secret));
    return { active: true, path: `/calendar/${secret}.ics` };
  });

  app.delete('/me/calendar', { schema }, async ({ caller }) => {
    await storeHash(requireMember(caller).id, null);
    return { active: false };
  });

  app.get(
    '/calendar/:secret.ics',
    {
      config: PUBLIC,
      schema: {
        params: z.object({ secret: z.string() }),
        produces: ['text/calendar'],
        response: { 200: z.string() },
      },
    },
    async ({ params }, reply) => {
      const calendar = await renderCalendar(db, params.secret, clock.now());
      return reply.type('text/calendar; charset=utf-8').send(calendar);
    },
  );
};
