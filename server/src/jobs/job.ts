import type { Db } from '../db/schema';
import type { Work } from '../db/transact';

/**
 * Finds what is due from the data alone, so it catches up after downtime. Each
 * task gets a transaction, and checks again under a lock that it is still due,
 * so it happens once however many servers run.
 */
export type Job = (
  db: Db,
  now: number,
) => Promise<((work: Work) => Promise<unknown>)[]>;
