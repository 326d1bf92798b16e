import { compareText, MAX_RACES_PER_RUNNER } from '@running-club/core';
import { sql } from 'kysely';

import { coalesce } from '../db/batches';
import type { Db, RaceRow } from '../db/schema';
import { Overtaken, retryOnContention, type Work } from '../db/transact';
import { Refusal, unauthorized } from '../http/refusal';
import { distinct, groupBy } from '../lists';
import type { Services } from '../services';
import { decide, isLive, type RaceWrite } from './decide';
import { findPrsAmong, isPr } from './read';
import { DELETED_DETAILS } from './rows';

/** What stands after a write, and whether that write brought it into being. */
export interface Written {
  row: RaceRow;
  created: boolean;
  isPr: boolean;
}

type Outcomes = Map<RaceWrite, Written | Refusal>;

/** Above this, only a count read under lock can keep a log within its limit. */
const ROOMY_LOG = MAX_RACES_PER_RUNNER / 2;

const OVERWRITE = Object.fromEntries(
  [...Object.keys(DELETED_DETAILS), 'createdAt', 'updatedAt'].map(column => [
    column,
    sql.ref(`excluded.${column}`),
  ]),
);

/** A trigger locks each row's runner, so the rows go in the order that runners are locked in. */
const insertRaces = (db: Db, rows: RaceRow[]) =>
  db
    .insertInto('races')
    .values(
      rows.toSorted(
        (a, b) => compareText(a.userId, b.userId) || compareText(a.id, b.id),
      ),
    );

/** Most writes add a race, which needs no read first. Leaves out those whose id is taken. */
async function addNew(
  db: Db,
  now: number,
  writes: readonly RaceWrite[],
): Promise<Outcomes> {
  const hopeful = groupBy(writes, write => write.id).flatMap(([write]) => {
    const { raceCount } = write.runner;
    const row = decide(write, undefined, raceCount, now);
    return row instanceof Refusal || !isLive(row) || raceCount > ROOMY_LOG
      ? []
      : { write, row };
  });
  const outcomes: Outcomes = new Map();
  if (hopeful.length === 0) {
    return outcomes;
  }
  const added = await insertRaces(
    db,
    hopeful.map(({ row }) => row),
  )
    .onConflict(conflict => conflict.doNothing())
    .returning(['id', isPr])
    .execute();
  const prFlags = new Map(added.map(race => [race.id, race.isPr]));
  for (const { write, row } of hopeful) {
    if (prFlags.has(row.id)) {
      outcomes.set(write, { row, created: true, isPr: !!prFlags.get(row.id) });
    }
  }
  return outcomes;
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

/** Overwrites only rows that were read, since no lock covers an id that is still free. */
async function store(db: Db, rows: RaceRow[], readIds: string[]) {
  const stored = await insertRaces(db, rows)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(OVERWRITE)
        .where('races.id', 'in', readIds),
    )
    .returning('id')
    .execute();
  if (stored.length < rows.length) {
    throw new Overtaken();
  }
}

/** Applies writes in order, each against what stands. */
async function applyUnderLock(
  { db, now }: Work,
  writes: readonly RaceWrite[],
): Promise<Outcomes> {
  const ids = writes.map(write => write.id);
  const counts = await lockRaceCounts(
    db,
    distinct(writes.map(write => write.runner.id)),
  );
  const found = await db
    .selectFrom('races')
    .selectAll()
    .where('id', 'in', ids)
    .execute();
  const before = new Map(found.map(row => [row.id, row]));
  const changed = new Map<string, RaceRow>();

  function apply(write: RaceWrite) {
    const count = counts.get(write.runner.id);
    if (count === undefined) {
      return unauthorized();
    }
    const standing = changed.get(write.id) ?? before.get(write.id);
    const row = decide(write, standing, count, now);
    if (row instanceof Refusal) {
      return row;
    }
    const gain = Number(isLive(row)) - Number(isLive(standing));
    counts.set(row.userId, count + gain);
    if (row !== standing) {
      changed.set(row.id, row);
    }
    return { row, created: gain > 0 };
  }

  const applied = writes.map(write => [write, apply(write)] as const);
  if (changed.size > 0) {
    await store(db, [...changed.values()], [...before.keys()]);
  }
  const prs = await findPrsAmong(db, ids);
  return new Map(
    applied.map(([write, outcome]) => [
      write,
      outcome instanceof Refusal
        ? outcome
        : { ...outcome, isPr: prs.has(write.id) },
    ]),
  );
}

/** Concurrent writes share a commit, and so one sync to disk. A refusal holds back no other write. */
export function createRaceWriter({ db, transact, clock }: Services) {
  return coalesce(async (writes: readonly RaceWrite[]) => {
    const added = await retryOnContention(() =>
      addNew(db, clock.now(), writes),
    );
    const rest = writes.filter(write => !added.has(write));
    const applied =
      rest.length > 0
        ? await transact(work => applyUnderLock(work, rest))
        : undefined;
    return writes.map(write => (added.get(write) ?? applied?.get(write))!);
  });
}
