import {
  memberChangeSchema,
  memberSchema,
  resetCodeSchema,
  type MemberChange,
} from '@running-club/core';
import * as z from 'zod';

import { requireAdmin } from '../auth/caller';
import { issueResetCode } from '../auth/resetCodes';
import { insertMany } from '../db/batches';
import { toFlag } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule, notFound } from '../http/refusal';
import { idParams, noContent, type Routes } from '../http/routes';
import { distinct, sortByName } from '../lists';
import { findMember, selectMembers, toMember } from './members';
import { assignGroup, keepAnAdmin, leaveClub, lockClub } from './membership';

async function assignSites(
  { db, announce }: Work,
  clubId: string,
  userId: string,
  siteIds: string[],
) {
  const sites = await db
    .selectFrom('sites')
    .select('id')
    .where('clubId', '=', clubId)
    .where('id', 'in', siteIds)
    .execute();
  if (sites.length < distinct(siteIds).length) {
    throw againstRule(
      'unknown_site',
      "Choose from the club's sites.",
      'managedSiteIds',
    );
  }
  await db.deleteFrom('siteManagers').where('userId', '=', userId).execute();
  await insertMany(
    db,
    'siteManagers',
    sites.map(site => ({ siteId: site.id, userId })),
  );
  announce('schedule', clubId);
}

async function changeMember(
  work: Work,
  clubId: string,
  id: string,
  { groupId, isAdmin, managedSiteIds }: MemberChange,
) {
  const { db } = work;
  await lockClub(db, clubId);
  await findMember(db, clubId, id);
  if (groupId !== undefined) {
    await assignGroup(work, id, groupId);
  }
  if (isAdmin !== undefined) {
    await db
      .updateTable('users')
      .set({ isAdmin: toFlag(isAdmin) })
      .where('id', '=', id)
      .execute();
    await keepAnAdmin(db, clubId);
  }
  if (managedSiteIds) {
    await assignSites(work, clubId, id, managedSiteIds);
  }
  work.announce('account', id);
  return findMember(db, clubId, id);
}

export const memberRoutes: Routes = async (app, { db, transact, clock }) => {
  app.get(
    '/members',
    { schema: { response: { 200: z.array(memberSchema) } } },
    async ({ caller }) => {
      const rows = await selectMembers(db)
        .where('clubId', '=', requireAdmin(caller).clubId)
        .orderBy('id')
        .execute();
      return sortByName(rows, row => row.displayName).map(toMember);
    },
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        params: idParams,
        body: memberChangeSchema,
        response: { 200: memberSchema },
      },
    },
    async ({ caller, params, body }) => {
      const { clubId } = requireAdmin(caller);
      return transact(work => changeMember(work, clubId, params.id, body));
    },
  );

  app.delete(
    '/members/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      const { clubId } = requireAdmin(caller);
      await transact(work => leaveClub(work, clubId, params.id));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/members/:id/reset-code',
    { schema: { params: idParams, response: { 200: resetCodeSchema } } },
    async ({ caller, params }) => {
      const { clubId } = requireAdmin(caller);
      const resetCode = await issueResetCode(
        db,
        { id: params.id, clubId },
        clock.now(),
      );
      if (!resetCode) {
        throw notFound('member');
      }
      return resetCode;
    },
  );
};
