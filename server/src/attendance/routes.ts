import {
  checkInRequestSchema,
  checkInSchema,
  field,
  markSchema,
  personSchema,
  qrCodeSchema,
  registrationSchema,
  searchKey,
  type Registration,
} from '@running-club/core';
import * as z from 'zod';

import { requireMember } from '../auth/caller';
import { toIso } from '../clock';
import type { Db } from '../db/schema';
import { notFound } from '../http/refusal';
import { idParams, type Routes } from '../http/routes';
import { sortByName } from '../lists';
import { findManagedSession } from '../sessions/read';
import { checkIn, mark } from './marks';
import { issueQrPayload, runnerOfQrPayload } from './qr';

const MAX_CANDIDATES = 20;
const DELETED_NAME = 'Former member';

async function listRegistrations(
  db: Db,
  filter: { sessionId: string; userId?: string },
): Promise<Registration[]> {
  const rows = await db
    .selectFrom('registrations')
    .leftJoin('users', 'users.id', 'registrations.userId')
    .select(['userId', 'displayName', 'status', 'registeredAt', 'checkedInAt'])
    .where(eb => eb.and(filter))
    .orderBy('userId')
    .execute();
  const registrations = rows.map(row => ({
    ...row,
    displayName: row.displayName || DELETED_NAME,
    registeredAt: toIso(row.registeredAt),
    checkedInAt: row.checkedInAt === null ? null : toIso(row.checkedInAt),
  }));
  return sortByName(registrations, person => person.displayName);
}

export const attendanceRoutes: Routes = async (
  app,
  { db, transact, clock, qrKey },
) => {
  app.get(
    '/me/qr',
    { schema: { response: { 200: qrCodeSchema } } },
    async ({ caller }) => ({
      payload: issueQrPayload(qrKey, requireMember(caller).id, clock.now()),
    }),
  );

  app.post(
    '/checkin',
    {
      schema: { body: checkInRequestSchema, response: { 200: checkInSchema } },
    },
    async ({ caller, body }) => {
      const manager = requireMember(caller);
      const userId = runnerOfQrPayload(qrKey, body.payload, clock.now());
      return transact(work => checkIn(work, manager, { ...body, userId }));
    },
  );

  app.get(
    '/sessions/:id/registrations',
    {
      schema: {
        params: idParams,
        response: { 200: z.array(registrationSchema) },
      },
    },
    async ({ caller, params }) => {
      await findManagedSession(db, requireMember(caller), params.id);
      return listRegistrations(db, { sessionId: params.id });
    },
  );

  app.put(
    '/sessions/:id/registrations/:userId',
    {
      schema: {
        params: idParams.extend({ userId: field.id }),
        body: markSchema,
        response: { 200: registrationSchema },
      },
    },
    ({ caller, params, body }) =>
      transact(async work => {
        const subject = { sessionId: params.id, userId: params.userId };
        await mark(work, requireMember(caller), subject, body.status);
        const [registration] = await listRegistrations(work.db, subject);
        if (!registration) {
          throw notFound('registration');
        }
        return registration;
      }),
  );

  app.get(
    '/sessions/:id/walk-in-candidates',
    {
      schema: {
        params: idParams,
        querystring: z.object({
          name: field.text('a name', { min: 0, max: 100 }).default(''),
        }),
        response: { 200: z.array(personSchema) },
      },
    },
    async ({ caller, params, query }) => {
      const session = await findManagedSession(
        db,
        requireMember(caller),
        params.id,
      );
      const entered = db
        .selectFrom('registrations')
        .select('userId')
        .where('sessionId', '=', session.id)
        .where('status', '!=', 'cancelled');
      const others = await db
        .selectFrom('users')
        .select(['id as userId', 'displayName'])
        .where('clubId', '=', session.clubId)
        .where('id', 'not in', entered)
        .execute();
      const wanted = searchKey(query.name);
      const matches = others.filter(person =>
        searchKey(person.displayName).includes(wanted),
      );
      return sortByName(matches, person => person.displayName).slice(
        0,
        MAX_CANDIDATES,
      );
    },
  );
};
