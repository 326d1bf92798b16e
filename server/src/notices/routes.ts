import {
  newUpdateSchema,
  noticeSchema,
  noticesReadSchema,
  updateSchema,
} from '@running-club/core';
import * as z from 'zod';

import { requireMember } from '../auth/caller';
import { toIso } from '../clock';
import { createdOrFound, noContent, type Routes } from '../http/routes';
import { sendUpdate } from './updates';

const INBOX_SIZE = 100;

export const noticeRoutes: Routes = async (app, { db, transact }) => {
  app.post(
    '/updates',
    {
      schema: { body: newUpdateSchema, response: createdOrFound(updateSchema) },
    },
    async ({ caller, body }, reply) => {
      const { update, created } = await transact(work =>
        sendUpdate(work, requireMember(caller), body),
      );
      reply.code(created ? 201 : 200);
      return { ...update, sentAt: toIso(update.sentAt) };
    },
  );

  app.get(
    '/me/notices',
    { schema: { response: { 200: z.array(noticeSchema) } } },
    async ({ caller }) => {
      const notices = await db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', caller.id)
        .orderBy('seq', 'desc')
        .limit(INBOX_SIZE)
        .execute();
      return notices.map(notice => ({
        ...notice,
        sessionId: notice.sessionId ?? undefined,
        createdAt: toIso(notice.createdAt),
        read: notice.read === 1,
      }));
    },
  );

  app.post(
    '/me/notices/read',
    { schema: { body: noticesReadSchema, response: noContent } },
    async ({ caller, body }, reply) => {
      await db
        .updateTable('notices')
        .set({ read: 1 })
        .where('userId', '=', caller.id)
        .where('id', 'in', body.ids)
        .execute();
      return reply.code(204).send(null);
    },
  );
};
