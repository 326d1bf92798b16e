import { newestFirst, personalBests, type Race } from '@running-club/core';
import { sql, type SqlBool } from 'kysely';

import type { Db } from '../db/schema';
import { toRace } from './rows';

export async function listRaces(db: Db, userId: string): Promise<Race[]> {
  const rows = await db
    .selectFrom('races')
    .select([
      'id',
      'name',
      'date',
      'distanceKm',
      'distanceLabel',
      'officialTimeSec',
      'bib',
      'isPublic',
      'createdAt',
      'updatedAt',
    ])
    .where('userId', '=', userId)
    .where('deleted', '=', 0)
    .execute();
  const bests = personalBests(rows);
  return rows
    .sort(newestFirst)
    .map(row => toRace(row, userId, bests.get(row.distanceLabel) === row));
}

/** Core's `bestFirst` as one step into the index that is ordered by it. */
export const isPr = sql<SqlBool>`not exists (
  select 1 from races rival
  where rival."userId" = races."userId"
    and rival."distanceLabel" = races."distanceLabel"
    and (rival."officialTimeSec", rival.date, rival."createdAt", rival.id)
      < (races."officialTimeSec", races.date, races."createdAt", races.id)
)`.as('isPr');

export async function findPrsAmong(
  db: Db,
  raceIds: string[],
): Promise<Set<string>> {
  const races = await db
    .selectFrom('races')
    .select(['id', isPr])
    .where('id', 'in', raceIds)
    .execute();
  return new Set(races.filter(race => race.isPr).map(({ id }) => id));
}
