import { Migrator } from 'kysely';

import type { Database } from '../database';
import { initial } from './0001-initial';

/** Migrations are imported, not read from a folder, so that a bundle holds them. */
export async function migrate({ db, columnTypes }: Database): Promise<void> {
  const migrations = { '0001-initial': initial(columnTypes) };
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
