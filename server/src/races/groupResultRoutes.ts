import {
  distanceLabel,
  groupRaceSchema,
  groupResultSchema,
  groupResultsQuerySchema,
  nameKey,
  parseDistance,
} from '@running-club/core';
import * as z from 'zod';

import { requireMember } from '../auth/caller';
import type { Db } from '../db/schema';
import { malformedField } from '../http/refusal';
import type { Routes } from '../http/routes';
import { ranked } from '../lists';

const MAX_RESULTS = 500;
const MAX_RACES = 200;

interface NamedRace {
  nameKey: string;
  date: string;
}

const publicRacesOf = (db: Db, groupId: string) =>
  db
    .selectFrom('races')
    .innerJoin('users', 'users.id', 'races.userId')
    .where('users.groupId', '=', groupId)
    .where('isPublic', '=', 1);

function readLabel(distance: string): string {
  const reading = parseDistance(distance);
  if (!reading.ok) {
    throw malformedField('distance', reading.message);
  }
  return distanceLabel(reading.km);
}

function readRace(name?: string, date?: string): NamedRace {
  if (!name && !date) {
    throw malformedField(
      'distance',
      "Give a distance, or a race's name and date.",
    );
  }
  if (!name || !date) {
    throw malformedField(
      name ? 'date' : 'name',
      "Give both the race's name and its date.",
    );
  }
  return { nameKey: nameKey(name), date };
}

/** An event may have several distances: the caller's own, or else the most run. */
async function likelyLabel(
  db: Db,
  userId: string,
  groupId: string,
  race: NamedRace,
) {
  const own = db
    .selectFrom('races')
    .select('distanceLabel')
    .where(eb => eb.and({ userId, ...race }))
    .orderBy('distanceKm');
  const mostRun = publicRacesOf(db, groupId)
    .select('distanceLabel')
    .where(eb => eb.and(race))
    .groupBy('distanceLabel')
    .orderBy(eb => eb.fn.countAll(), 'desc')
    .orderBy('distanceLabel');
  const chosen =
    (await own.executeTakeFirst()) ?? (await mostRun.executeTakeFirst());
  return chosen?.distanceLabel;
}

export const groupResultRoutes: Routes = async (app, { db }) => {
  app.get(
    '/group-results',
    {
      schema: {
        querystring: groupResultsQuerySchema,
        response: { 200: z.array(groupResultSchema) },
      },
    },
    async ({ caller, query: { distance, name, date } }) => {
      const { id, groupId } = requireMember(caller);
      const race =
        distance && !name && !date ? undefined : readRace(name, date);
      const asked = distance && readLabel(distance);
      if (!groupId) {
        return [];
      }
      const label =
        asked ?? (race && (await likelyLabel(db, id, groupId, race)));
      if (!label) {
        return [];
      }
      const results = await publicRacesOf(db, groupId)
        .select([
          'userId',
          'displayName',
          'name',
          'date',
          'distanceKm',
          'distanceLabel',
          'officialTimeSec',
        ])
        .where(eb => eb.and({ distanceLabel: label, ...race }))
        .orderBy('officialTimeSec')
        .orderBy('date')
        .orderBy('races.id')
        .limit(MAX_RESULTS)
        .execute();
      return ranked(results, (a, b) => a.officialTimeSec - b.officialTimeSec);
    },
  );

  app.get(
    '/group-results/races',
    { schema: { response: { 200: z.array(groupRaceSchema) } } },
    async ({ caller }) => {
      const { groupId } = requireMember(caller);
      if (!groupId) {
        return [];
      }
      return publicRacesOf(db, groupId)
        .select(({ fn }) => [
          'date',
          'distanceLabel',
          fn.min('name').as('name'),
          fn.count<number>('userId').distinct().as('runners'),
        ])
        .groupBy(['date', 'nameKey', 'distanceLabel'])
        .orderBy('date', 'desc')
        .orderBy('nameKey')
        .orderBy('distanceLabel')
        .limit(MAX_RACES)
        .execute();
    },
  );
};
