import { newestFirst, personalBests, type Race } from '@running-club/core';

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

/** Which of these races are PRs: one step each into the index that is ordered as core's `bestFirst`. */
export async function findPrsAmong(
  db: Db,
  raceIds: string[],
): Promise<Set<string>> {
  const bests = await db
    .selectFrom('races')
    .select(eb =>
      eb
        .selectFrom('races as rival')
        .select('rival.id')
        .whereRef('rival.userId', '=', 'races.userId')
        .whereRef('rival.distanceLabel', '=', 'races.distanceLabel')
        .orderBy('rival.officialTimeSec')
        .orderBy('rival.date')
        .orderBy('rival.createdAt')
        .orderBy('rival.id')
        .limit(eb.lit(1))
        .$asScalar()
        .as('id'),
    )
    .where('races.id', 'in', raceIds)
    .execute();
  return new Set(bests.map(({ id }) => id));
}
