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
  // Kysely calls this "corrupted", which would send an operator looking for damage.
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error(
      'A newer version has upgraded this database. Run that version, or restore a backup from before it.',
    );
  }
  if (error) {
    throw error;
  }
}
