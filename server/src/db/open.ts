import { chmodSync, closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import type { Settings } from '../settings';
import type { Database } from './database';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

export const sqliteFileIn = (directory: string) =>
  join(directory, 'running-club.sqlite');

export function makeOwnerOnlyDirectory(directory: string): void {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  chmodSync(directory, 0o700);
}

function ownerOnlyFile(directory: string): string {
  makeOwnerOnlyDirectory(directory);
  const path = sqliteFileIn(directory);
  // SQLite gives its journal files the mode of this one.
  closeSync(openSync(path, 'a', 0o600));
  return path;
}

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(
  settings: DatabaseSettings,
): Promise<Database> {
  return migrated(
    settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL)
      : openSqlite(ownerOnlyFile(settings.DATA_DIR)),
  );
}

/** A database that lasts until it is closed. */
export const openMemoryDatabase = () => migrated(openSqlite(':memory:'));

async function migrated(database: Database): Promise<Database> {
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
