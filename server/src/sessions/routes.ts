import {
  cancellationSchema,
  DAY_MS,
  field,
  newSeriesSchema,
  newSessionSchema,
  scopeSchema,
  seriesSchema,
  sessionChangeSchema,
  sessionSchema,
  UPCOMING_DAYS,
} from '@running-club/core';
import * as z from 'zod';

import { requireMember } from '../auth/caller';
import { againstRule } from '../http/refusal';
import { createdOrFound, idParams, type Routes } from '../http/routes';
import { cancelSession, changeSession, previewCancellation } from './change';
import { createSession } from './create';
import {
  selectOwnSessions,
  selectSessions,
  toSession,
  viewSession,
} from './read';
import { createSeries } from './series';

const MAX_RANGE_DAYS = 400;
const MAX_PAST_SESSIONS = 200;

const rangeSchema = z.object({
  from: field.instant.optional(),
  to: field.instant.optional(),
});
const scopedSchema = z.object({ scope: scopeSchema.optional() });
const oneSession = { 200: sessionSchema };
const manySessions = { 200: z.array(sessionSchema) };

function readRange(range: z.infer<typeof rangeSchema>, now: number) {
  const from = range.from ? Date.parse(range.from) : now;
  const to = range.to ? Date.parse(range.to) : from + UPCOMING_DAYS * DAY_MS;
  if (to < from || to - from > MAX_RANGE_DAYS * DAY_MS) {
    throw againstRule(
      'bad_range',
      `The range must end after it begins, and within ${MAX_RANGE_DAYS} days.`,
      'to',
    );
  }
  return { from, to };
}

export const sessionRoutes: Routes = async (app, { db, transact, clock }) => {
  app.get(
    '/sessions',
    { schema: { querystring: rangeSchema, response: manySessions } },
    async ({ caller, query }) => {
      const member = requireMember(caller);
      const { from, to } = readRange(query, clock.now());
      const rows = await selectSessions(db, member)
        .where('startAt', '>=', from)
        .where('startAt', '<=', to)
        .orderBy('startAt')
        .orderBy('sessions.id')
        .execute();
      return rows.map(toSession);
    },
  );

  app.get(
    '/me/sessions',
    { schema: { response: manySessions } },
    async ({ caller }) => {
      const rows = await selectOwnSessions(db, requireMember(caller))
        .where('own.status', '!=', 'cancelled')
        .where('startAt', '<=', clock.now())
        .orderBy('startAt', 'desc')
        .limit(MAX_PAST_SESSIONS)
        .execute();
      return rows.map(toSession);
    },
  );

  app.get(
    '/sessions/:id',
    { schema: { params: idParams, response: oneSession } },
    async ({ caller, params }) =>
      viewSession(db, requireMember(caller), params.id),
  );

  app.post(
    '/sessions',
    {
      schema: {
        body: newSessionSchema,
        response: createdOrFound(sessionSchema),
      },
    },
    async ({ caller, body }, reply) => {
      const member = requireMember(caller);
      const { id, created } = await transact(work =>
        createSession(work, member, body),
      );
      reply.code(created ? 201 : 200);
      return viewSession(db, member, id);
    },
  );

  app.patch(
    '/sessions/:id',
    {
      schema: {
        params: idParams,
        body: sessionChangeSchema,
        response: oneSession,
      },
    },
    async ({ caller, params, body }) => {
      const member = requireMember(caller);
      await transact(work => changeSession(work, member, params.id, body));
      return viewSession(db, member, params.id);
    },
  );

  app.get(
    '/sessions/:id/cancellation',
    {
      schema: {
        params: idParams,
        querystring: scopedSchema,
        response: { 200: cancellationSchema },
      },
    },
    ({ caller, params, query }) =>
      transact(work =>
        previewCancellation(
          work,
          requireMember(caller),
          params.id,
          query.scope,
        ),
      ),
  );

  app.post(
    '/sessions/:id/cancel',
    {
      schema: {
        params: idParams,
        body: scopedSchema.nullish(),
        response: oneSession,
      },
    },
    async ({ caller, params, body }) => {
      const member = requireMember(caller);
      await transact(work =>
        cancelSession(work, member, params.id, body?.scope),
      );
      return viewSession(db, member, params.id);
    },
  );

  app.post(
    '/series',
    {
      schema: { body: newSeriesSchema, response: createdOrFound(seriesSchema) },
    },
    async ({ caller, body }, reply) => {
      const { created, ...series } = await transact(work =>
        createSeries(work, requireMember(caller), body),
      );
      reply.code(created ? 201 : 200);
      return series;
    },
  );
};
