import {
  acceptedStamp,
  FUTURE_DATE_MESSAGE,
  latestTodayOnEarth,
  MAX_RACES_PER_RUNNER,
  supersedes,
  type RaceFields,
} from '@running-club/core';

import type { Caller } from '../auth/caller';
import { toIso } from '../clock';
import type { RaceRow } from '../db/schema';
import { againstRule, notFound, type Refusal } from '../http/refusal';
import { DELETED_DETAILS, toDetails } from './rows';

export interface RaceWrite {
  id: string;
  runner: Pick<Caller, 'id' | 'raceCount'>;
  /** Null deletes. */
  race: RaceFields | null;
  updatedAt?: string;
  /** Leaves whatever has this id alone. */
  onlyIfNew?: boolean;
}

export const isLive = (
  row: RaceRow | undefined,
): row is RaceRow & { deleted: 0 } => row?.deleted === 0;

/** The row that should stand after a write: `standing` itself if the write changes nothing. */
export function decide(
  write: RaceWrite,
  standing: RaceRow | undefined,
  raceCount: number,
  now: number,
): RaceRow | Refusal {
  const { id, race } = write;
  const userId = write.runner.id;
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
