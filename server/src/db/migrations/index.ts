import { Migrator } from 'kysely';

import type { Database } from '../database';
import { initial } from './0001-initial';
import { raceLogTriggers } from './0002-race-log-triggers';

/** Migrations are imported, not read from a folder, so that a bundle holds them. */
export async function migrate({
  db,
  dialect,
  columnTypes,
}: Database): Promise<void> {
  const migrations = {
    '0001-initial': initial(columnTypes),
    '0002-race-log-triggers': raceLogTriggers(dialect),
  };
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
