import {
  acceptedStamp,
  compareText,
  FUTURE_DATE_MESSAGE,
  latestTodayOnEarth,
  MAX_RACES_PER_RUNNER,
  supersedes,
  type RaceFields,
} from '@running-club/core';
import { sql } from 'kysely';

import { toIso } from '../clock';
import type { Db, RaceRow } from '../db/schema';
import type { Work } from '../db/transact';
import { againstRule, notFound, Refusal, unauthorized } from '../http/refusal';
import { distinct } from '../lists';
import { DELETED_DETAILS, toDetails } from './rows';

export interface RaceWrite {
  id: string;
  userId: string;
  /** Null deletes. */
  race: RaceFields | null;
  updatedAt?: string;
  /** Leaves whatever has this id alone. */
  onlyIfNew?: boolean;
}

/** What stands after a write, and whether that write brought it into being. */
export interface Written {
  row: RaceRow;
  created: boolean;
}

const isLive = (row: RaceRow | undefined): row is RaceRow & { deleted: 0 } =>
  row?.deleted === 0;

function decide(
  write: RaceWrite,
  standing: RaceRow | undefined,
  raceCount: number,
  now: number,
): RaceRow | Refusal {
  const { id, userId, race } = write;
  if (standing && standing.userId !== userId) {
    return notFound('race');
  }
  if (race && race.date > latestTodayOnEarth(now)) {
    return againstRule('future_date', FUTURE_DATE_MESSAGE, 'date');
  }
  const stamp = acceptedStamp(
    write.updatedAt ? Date.parse(write.updatedAt) : undefined,
    now,
  );
  if (
    standing &&
    (write.onlyIfNew || !supersedes(stamp, Date.parse(standing.updatedAt)))
  ) {
    return standing;
  }
  const updatedAt = toIso(stamp);
  if (!race) {
    return { id, userId, ...DELETED_DETAILS, createdAt: updatedAt, updatedAt };
  }
  if (!isLive(standing) && raceCount >= MAX_RACES_PER_RUNNER) {
    return againstRule(
      'too_many_races',
      `A race log holds at most ${MAX_RACES_PER_RUNNER} races.`,
    );
  }
  const createdAt = isLive(standing) ? standing.createdAt : updatedAt;
  return { id, userId, ...toDetails(race), createdAt, updatedAt };
}

/** A runner's row is the lock on their race log. */
async function lockRaceCounts(db: Db, userIds: string[]) {
  const users = await db
    .selectFrom('users')
    .select(['id', 'raceCount'])
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(users.map(user => [user.id, user.raceCount]));
}

const OVERWRITE = Object.fromEntries(
  [...Object.keys(DELETED_DETAILS), 'createdAt', 'updatedAt'].map(column => [
    column,
    sql.ref(`excluded.${column}`),
  ]),
);

/** Answers the ids that were stored: all, unless another runner has just taken one. */
async function store(db: Db, rows: RaceRow[]): Promise<Set<string>> {
  const stored = await db
    .insertInto('races')
    .values(rows.sort((a, b) => compareText(a.id, b.id)))
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(OVERWRITE)
        .whereRef('races.userId', '=', 'excluded.userId'),
    )
    .returning('id')
    .execute();
  return new Set(stored.map(({ id }) => id));
}

/** `gains` has a runner's net change in races. */
async function adjustRaceCounts(db: Db, gains: Map<string, number>) {
  for (const gain of distinct([...gains.values()]).filter(Boolean)) {
    const userIds = [...gains.keys()].filter(id => gains.get(id) === gain);
    await db
      .updateTable('users')
      .set(eb => ({ raceCount: eb('raceCount', '+', gain) }))
      .where('id', 'in', userIds)
      .execute();
  }
}

/** Applies writes in order, for any number of runners. A refusal holds back no other write. */
export async function writeRaces(
  { db, now }: Work,
  writes: readonly RaceWrite[],
): Promise<(Written | Refusal)[]> {
  const counts = await lockRaceCounts(
    db,
    distinct(writes.map(write => write.userId)),
  );
  const found = await db
    .selectFrom('races')
    .selectAll()
    .where(
      'id',
      'in',
      writes.map(write => write.id),
    )
    .execute();
  const before = new Map(found.map(row => [row.id, row]));
  const changed = new Map<string, RaceRow>();
  const gains = new Map<string, number>();
  const countChange = (
    from: RaceRow | undefined,
    to: RaceRow | undefined,
    userId: string,
  ) =>
    gains.set(
      userId,
      (gains.get(userId) ?? 0) + Number(isLive(to)) - Number(isLive(from)),
    );

  const outcomes = writes.map(write => {
    const count = counts.get(write.userId);
    if (count === undefined) {
      return unauthorized();
    }
    const standing = changed.get(write.id) ?? before.get(write.id);
    const row = decide(
      write,
      standing,
      count + (gains.get(write.userId) ?? 0),
      now,
    );
    if (row instanceof Refusal) {
      return row;
    }
    if (row !== standing) {
      changed.set(row.id, row);
      countChange(standing, row, row.userId);
    }
    return { row, created: isLive(row) && !isLive(standing) };
  });
  if (changed.size === 0) {
    return outcomes;
  }

  const stored = await store(db, [...changed.values()]);
  const lost = [...changed.values()].filter(({ id }) => !stored.has(id));
  lost.forEach(row => countChange(row, undefined, row.userId));
  await adjustRaceCounts(db, gains);
  return outcomes.map((outcome, index) =>
    lost.some(({ id }) => id === writes[index]?.id)
      ? notFound('race')
      : outcome,
  );
}
