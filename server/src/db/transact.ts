import type { Clock } from '../clock';
import type { Signal, SignalKind } from '../live/signals';
import type { Db } from './schema';

/** One transaction. */
export interface Work {
  db: Db;
  now: number;
  /** Tells live clients of a change, once it is committed. */
  announce(kind: SignalKind, id: string): void;
}

export type Transact = <T>(run: (work: Work) => Promise<T>) => Promise<T>;

const MAX_ATTEMPTS = 3;

/** Another writer got there first, so what was read no longer holds. */
export class Overtaken extends Error {}

const isDeadlock = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === '40P01';

/**
 * Rows are locked in one order: club, users, series, sessions, and by id within
 * each. A foreign key check can still deadlock, and then the loser runs again.
 */
export async function retryOnContention<T>(run: () => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await run();
    } catch (error) {
      const contended = error instanceof Overtaken || isDeadlock(error);
      if (!contended || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    }
  }
}

export function createTransact(
  database: Db,
  clock: Clock,
  publish: (signals: Signal[]) => void,
): Transact {
  return run =>
    retryOnContention(async () => {
      const signals: Signal[] = [];
      const announce: Work['announce'] = (kind, id) =>
        signals.push(`${kind}:${id}`);
      const result = await database
        .transaction()
        .execute(db => run({ db, now: clock.now(), announce }));
      publish(signals);
      return result;
    });
}
