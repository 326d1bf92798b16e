import { siteFieldsSchema, siteSchema, type Site } from '@running-club/core';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { requireAdmin, requireMember } from '../auth/caller';
import { insertMany } from '../db/batches';
import type { Work } from '../db/transact';
import { againstRule, notFound } from '../http/refusal';
import { idParams, type Routes } from '../http/routes';
import { distinct } from '../lists';
import { listSites, requireRoomFor } from './lookups';
import { holdMembers } from './members';
import { lockClub } from './membership';

/** Call it with the club locked. */
async function saveSite(
  { db, announce }: Work,
  { managerIds: named, ...site }: Site,
): Promise<Site> {
  const managerIds = distinct(named).sort();
  await requireRoomFor(db, 'sites', site);
  const members = await holdMembers(db, site.clubId, managerIds);
  if (members.length < managerIds.length) {
    throw againstRule(
      'unknown_member',
      "Choose managers from the club's members.",
      'managerIds',
    );
  }
  await db
    .insertInto('sites')
    .values(site)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ name: site.name, meetingPlace: site.meetingPlace }),
    )
    .execute();
  const former = await db
    .deleteFrom('siteManagers')
    .where('siteId', '=', site.id)
    .returning('userId')
    .execute();
  await insertMany(
    db,
    'siteManagers',
    managerIds.map(userId => ({ siteId: site.id, userId })),
  );

  former.forEach(({ userId }) => announce('account', userId));
  managerIds.forEach(userId => announce('account', userId));
  announce('schedule', site.clubId);
  return { ...site, managerIds };
}

export const siteRoutes: Routes = async (app, { db, transact }) => {
  app.get(
    '/sites',
    { schema: { response: { 200: z.array(siteSchema) } } },
    async ({ caller }) => listSites(db, requireMember(caller).clubId),
  );

  app.post(
    '/sites',
    { schema: { body: siteFieldsSchema, response: { 201: siteSchema } } },
    async ({ caller, body }, reply) => {
      const { clubId } = requireAdmin(caller);
      reply.code(201);
      return transact(async work => {
        await lockClub(work.db, clubId);
        return saveSite(work, {
          id: randomUUID(),
          clubId,
          meetingPlace: '',
          managerIds: [],
          ...body,
        });
      });
    },
  );

  app.patch(
    '/sites/:id',
    {
      schema: {
        params: idParams,
        body: siteFieldsSchema.partial(),
        response: { 200: siteSchema },
      },
    },
    async ({ caller, params, body }) => {
      const { clubId } = requireAdmin(caller);
      return transact(async work => {
        await lockClub(work.db, clubId);
        const sites = await listSites(work.db, clubId);
        const site = sites.find(({ id }) => id === params.id);
        if (!site) {
          throw notFound('site');
        }
        return saveSite(work, { ...site, ...body });
      });
    },
  );
};
