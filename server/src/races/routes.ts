import {
  deletedRaceSchema,
  field,
  raceFieldsSchema,
  raceOutcomeSchema,
  raceSchema,
  raceSyncSchema,
  raceWriteSchema,
  type RaceOutcome,
} from '@running-club/core';
import type { FastifyReply } from 'fastify';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import type { Caller } from '../auth/caller';
import { malformed, malformedField, Refusal } from '../http/refusal';
import { idParams, type Routes } from '../http/routes';
import { createListCache } from './listCache';
import { listRaces } from './read';
import { toRace } from './rows';
import { createRaceWriter, type Written } from './write';

const MAX_SYNC_BYTES = 1024 * 1024;

const standingSchema = z.union([raceSchema, deletedRaceSchema]);
const changedRaceSchema = raceFieldsSchema.nullable();

type SyncChange = z.infer<typeof raceSyncSchema>['changes'][number];

const toStanding = ({ row, isPr }: Written) =>
  row.deleted
    ? { id: row.id, deleted: true as const, updatedAt: row.updatedAt }
    : toRace(row, row.userId, isPr);

export const raceRoutes: Routes = async (app, services) => {
  const write = createRaceWriter(services);
  const cachedList = createListCache();

  async function sync(
    runner: Caller,
    { id, updatedAt, race }: SyncChange,
  ): Promise<RaceOutcome> {
    const checked = changedRaceSchema.safeParse(race);
    if (checked.error) {
      return { id, refusal: malformed(checked.error.issues).reply };
    }
    try {
      const { row } = await write({
        id,
        runner,
        race: checked.data,
        updatedAt,
      });
      // The reply's schema leaves out what is derived, `isPr` included.
      return { id, race: row.deleted ? null : toRace(row, runner.id, false) };
    } catch (error) {
      if (error instanceof Refusal) {
        return { id, refusal: error.reply };
      }
      throw error;
    }
  }

  app.get(
    '/races',
    { schema: { response: { 200: z.array(raceSchema) } } },
    async ({ caller }, reply: FastifyReply) => {
      const json = await cachedList(caller, async () =>
        String(reply.serialize(await listRaces(services.db, caller.id))),
      );
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  app.post(
    '/races',
    {
      schema: {
        body: raceWriteSchema,
        response: { 200: standingSchema, 201: raceSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const { id = randomUUID(), updatedAt } = body;
      const written = await write({
        id,
        runner: caller,
        race: body,
        updatedAt,
        // Without a stamp, a resent create can't be told from a newer edit.
        onlyIfNew: !updatedAt,
      });
      reply.code(written.created ? 201 : 200);
      return toStanding(written);
    },
  );

  app.put(
    '/races/:id',
    {
      schema: {
        params: idParams,
        body: raceWriteSchema,
        response: { 200: standingSchema },
      },
    },
    async ({ caller, params: { id }, body }) => {
      if (body.id && body.id !== id) {
        throw malformedField('id', 'Must match the id in the address.');
      }
      const { updatedAt } = body;
      return toStanding(
        await write({ id, runner: caller, race: body, updatedAt }),
      );
    },
  );

  app.delete(
    '/races/:id',
    {
      schema: {
        params: idParams,
        querystring: z.object({ updatedAt: field.instant.optional() }),
        response: { 200: standingSchema },
      },
    },
    async ({ caller, params: { id }, query: { updatedAt } }) =>
      toStanding(await write({ id, runner: caller, race: null, updatedAt })),
  );

  app.post(
    '/races/sync',
    {
      bodyLimit: MAX_SYNC_BYTES,
      schema: {
        body: raceSyncSchema,
        response: { 200: z.array(raceOutcomeSchema) },
      },
    },
    ({ caller, body }) =>
      Promise.all(body.changes.map(change => sync(caller, change))),
  );
};
