import DataLoader from 'dataloader';
import type { InsertObject } from 'kysely';

import { chunksOf } from '../lists';
import type { Db, Tables } from './schema';

/** Keeps the widest table under SQLite's 32,766 parameters. */
const ROWS_PER_INSERT = 1000;

export async function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly InsertObject<Tables, Table>[],
): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    await db.insertInto(table).values(chunk).execute();
  }
}

/**
 * Gathers the calls made in one turn of the event loop, or while the previous
 * batch runs, so that concurrent requests share a query or a commit. Nothing is
 * cached. `run` answers in the order of its inputs, and an Error among the
 * answers fails that call alone.
 */
export function coalesce<Input, Output>(
  run: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Exclude<Output, Error>> {
  let previous: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader(
    (inputs: readonly Input[]) => {
      // A crowd too big for one batch gives several, which keep their order.
      const outputs = previous.then(() => run(inputs));
      previous = outputs.catch(() => {});
      return outputs;
    },
    {
      cache: false,
      maxBatchSize: 500,
      batchScheduleFn: dispatch => previous.then(() => setImmediate(dispatch)),
    },
  );
  return input => loader.load(input) as Promise<Exclude<Output, Error>>;
}
