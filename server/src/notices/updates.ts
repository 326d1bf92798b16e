import { DAY_MS, type NewUpdate } from '@running-club/core';
import { randomUUID } from 'node:crypto';

import { requireAdmin, type ClubCaller } from '../auth/caller';
import { requireManagedSite } from '../clubs/lookups';
import type { Row } from '../db/schema';
import type { Work } from '../db/transact';
import { notFound } from '../http/refusal';
import { sendNotices } from './send';

const SITE_AUDIENCE_MS = 90 * DAY_MS;

async function audienceOf(
  { db, now }: Work,
  clubId: string,
  siteId: string | null,
): Promise<string[]> {
  let members = db
    .selectFrom('users')
    .select('id')
    .where('clubId', '=', clubId);
  if (siteId) {
    const managers = db
      .selectFrom('siteManagers')
      .select('userId')
      .where('siteId', '=', siteId);
    const runners = db
      .selectFrom('sessions')
      .innerJoin('registrations', 'registrations.sessionId', 'sessions.id')
      .select('userId')
      .where('siteId', '=', siteId)
      .where('startAt', '>=', now - SITE_AUDIENCE_MS);
    members = members.where('id', 'in', managers.union(runners));
  }
  return (await members.execute()).map(({ id }) => id);
}

/** An id that was sent before answers with that update, and sends no second copy. */
export async function sendUpdate(
  work: Work,
  caller: ClubCaller,
  request: NewUpdate,
): Promise<{ update: Row<'updates'>; created: boolean }> {
  const { db, now } = work;
  const { id = randomUUID(), siteId = null, title, body } = request;
  const { clubId, id: sentBy } = caller;
  if (siteId) {
    await requireManagedSite(db, caller, siteId);
  } else {
    requireAdmin(caller);
  }

  const audience = await audienceOf(work, clubId, siteId);
  const update = await db
    .insertInto('updates')
    .values({
      id,
      clubId,
      siteId,
      title,
      body,
      sentBy,
      sentAt: now,
      recipients: audience.length,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (update) {
    await sendNotices(work, audience, { kind: 'update', title, body });
    return { update, created: true };
  }
  const earlier = await db
    .selectFrom('updates')
    .selectAll()
    .where(eb => eb.and({ id, clubId, sentBy }))
    .executeTakeFirstOrThrow(() => notFound('update', 'id'));
  return { update: earlier, created: false };
}
