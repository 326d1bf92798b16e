import { groupFieldsSchema, groupSchema, type Group } from '@running-club/core';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { requireAdmin, requireMember } from '../auth/caller';
import type { Db } from '../db/schema';
import type { Work } from '../db/transact';
import { notFound } from '../http/refusal';
import { idParams, noContent, type Routes } from '../http/routes';
import { listGroups, requireRoomFor } from './lookups';
import { lockClub } from './membership';

async function lockGroup(db: Db, clubId: string, id: string): Promise<Group> {
  await lockClub(db, clubId);
  return db
    .selectFrom('groups')
    .selectAll()
    .where(eb => eb.and({ id, clubId }))
    .executeTakeFirstOrThrow(() => notFound('group'));
}

/** Call it with the club locked. */
async function saveGroup({ db, announce }: Work, group: Group): Promise<Group> {
  await requireRoomFor(db, 'groups', group);
  await db
    .insertInto('groups')
    .values(group)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ name: group.name }),
    )
    .execute();
  announce('schedule', group.clubId);
  return group;
}

export const groupRoutes: Routes = async (app, { db, transact }) => {
  app.get(
    '/groups',
    { schema: { response: { 200: z.array(groupSchema) } } },
    async ({ caller }) => listGroups(db, requireMember(caller).clubId),
  );

  app.post(
    '/groups',
    { schema: { body: groupFieldsSchema, response: { 201: groupSchema } } },
    async ({ caller, body }, reply) => {
      const { clubId } = requireAdmin(caller);
      reply.code(201);
      return transact(async work => {
        await lockClub(work.db, clubId);
        return saveGroup(work, { id: randomUUID(), clubId, ...body });
      });
    },
  );

  app.patch(
    '/groups/:id',
    {
      schema: {
        params: idParams,
        body: groupFieldsSchema,
        response: { 200: groupSchema },
      },
    },
    async ({ caller, params, body }) => {
      const { clubId } = requireAdmin(caller);
      return transact(async work => {
        const group = await lockGroup(work.db, clubId, params.id);
        return saveGroup(work, { ...group, ...body });
      });
    },
  );

  app.delete(
    '/groups/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ caller, params }, reply) => {
      const { clubId } = requireAdmin(caller);
      await transact(async work => {
        const { id } = await lockGroup(work.db, clubId, params.id);
        const members = await work.db
          .selectFrom('users')
          .select('id')
          .where('groupId', '=', id)
          .execute();
        await work.db.deleteFrom('groups').where('id', '=', id).execute();
        work.announce('schedule', clubId);
        members.forEach(member => work.announce('account', member.id));
      });
      return reply.code(204).send(null);
    },
  );
};
