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
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { coalesce } from '../db/batches';
import type { Work } from '../db/transact';
import { malformed, malformedField, Refusal } from '../http/refusal';
import { idParams, type Routes } from '../http/routes';
import { findPrsAmong, listRaces } from './read';
import { toRace } from './rows';
import { writeRaces, type RaceWrite } from './write';

const MAX_SYNC_BYTES = 1024 * 1024;

const standingSchema = z.union([raceSchema, deletedRaceSchema]);
const changedRaceSchema = raceFieldsSchema.nullable();

async function writeAndDescribe(work: Work, writes: readonly RaceWrite[]) {
  const outcomes = await writeRaces(work, writes);
  const prs = await findPrsAmong(
    work.db,
    writes.map(write => write.id),
  );
  return outcomes.map(outcome => {
    if (outcome instanceof Refusal) {
      return outcome;
    }
    const { row, created } = outcome;
    const standing = row.deleted
      ? { id: row.id, deleted: true as const, updatedAt: row.updatedAt }
      : toRace(row, row.userId, prs.has(row.id));
    return { standing, created };
  });
}

async function sync(
  work: Work,
  userId: string,
  { changes }: z.infer<typeof raceSyncSchema>,
): Promise<RaceOutcome[]> {
  const checked = changes.map(({ id, updatedAt, race }) => {
    const { data, error } = changedRaceSchema.safeParse(race);
    return {
      id,
      userId,
      updatedAt,
      race: data ?? null,
      refusal: error && malformed(error.issues),
    };
  });
  const written = await writeRaces(
    work,
    checked.filter(change => !change.refusal),
  );
  return checked.map(({ id, refusal }) => {
    const outcome = refusal ?? written.shift();
    if (outcome instanceof Refusal) {
      return { id, refusal: outcome.reply };
    }
    // The reply's schema leaves out what is derived, `isPr` included.
    return {
      id,
      race:
        outcome?.row.deleted === 0 ? toRace(outcome.row, userId, false) : null,
    };
  });
}

export const raceRoutes: Routes = async (app, { db, transact }) => {
  // Concurrent writes share a transaction, and so one sync to disk.
  const write = coalesce((writes: readonly RaceWrite[]) =>
    transact(work => writeAndDescribe(work, writes)),
  );
  const response = { 200: standingSchema, 201: raceSchema };

  app.get(
    '/races',
    { schema: { response: { 200: z.array(raceSchema) } } },
    ({ caller }) => listRaces(db, caller.id),
  );

  app.post(
    '/races',
    { schema: { body: raceWriteSchema, response } },
    async ({ caller, body }, reply) => {
      const { id = randomUUID(), updatedAt } = body;
      // Without a stamp, a resent create can't be told from a newer edit.
      const { standing, created } = await write({
        id,
        userId: caller.id,
        race: body,
        updatedAt,
        onlyIfNew: !updatedAt,
      });
      reply.code(created ? 201 : 200);
      return standing;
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
      const { standing } = await write({
        id,
        userId: caller.id,
        race: body,
        updatedAt: body.updatedAt,
      });
      return standing;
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
    async ({ caller, params: { id }, query: { updatedAt } }) => {
      const { standing } = await write({
        id,
        userId: caller.id,
        race: null,
        updatedAt,
      });
      return standing;
    },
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
    ({ caller, body }) => transact(work => sync(work, caller.id, body)),
  );
};
