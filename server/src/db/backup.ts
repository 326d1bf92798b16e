import Sqlite from 'better-sqlite3';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import {
  makeOwnerOnlyDirectory,
  sqliteFileIn,
  type DatabaseSettings,
} from './open';

/** The file appears whole or not at all, for its owner only, and never in place of another. */
async function createWhole(file: string, fill: (draft: string) => unknown) {
  // A journal left by an earlier database would be replayed into the new one.
  const taken = [file, `${file}-wal`].find(existsSync);
  if (taken) {
    throw new Error(`${taken} already exists, and was left as it is.`);
  }
  const draft = `${file}.${randomUUID()}.partial`;
  await writeFile(draft, '', { mode: 0o600 });
  try {
    await fill(draft);
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Reads one snapshot, so it holds up no writer, and fails on a damaged source. */
function copySqlite(source: string, target: string) {
  let database: Sqlite.Database | undefined;
  try {
    database = new Sqlite(source, { readonly: true });
    database.prepare('select name from kysely_migration').get();
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(target);
  } catch (error) {
    throw new Error(
      `${source} could not be copied as a club's SQLite database: ${(error as Error).message}.`,
    );
  } finally {
    database?.close();
  }
}

async function runPostgresTool(tool: string, address: string, args: string[]) {
  // A password among the arguments would show in the process list.
  const url = new URL(address);
  const password =
    url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  url.searchParams.delete('password');
  // These tools read a + as a plus, not as a space.
  url.search = url.search.replaceAll('+', '%20');
  await promisify(execFile)(
    tool,
    [
      `--dbname=${url.href}`,
      '--no-password',
      '--no-owner',
      '--no-acl',
      ...args,
    ],
    { env: { ...process.env, ...(password && { PGPASSWORD: password }) } },
  ).catch(({ code, stderr }) => {
    throw new Error(
      code === 'ENOENT'
        ? `${tool} was not found. Install PostgreSQL's client programs.`
        : stderr.trim(),
    );
  });
}

/** Opens the database as it is: a backup taken before an upgrade must not migrate it. */
export function backUp(
  { DATABASE_URL, DATA_DIR }: DatabaseSettings,
  file: string,
): Promise<void> {
  return createWhole(file, draft =>
    DATABASE_URL
      ? runPostgresTool('pg_dump', DATABASE_URL, [
          '--format=custom',
          `--file=${draft}`,
        ])
      : copySqlite(sqliteFileIn(DATA_DIR), draft),
  );
}

/** Changes nothing if the database already has the club's tables. */
export function restore(
  { DATABASE_URL, DATA_DIR }: DatabaseSettings,
  file: string,
): Promise<void> {
  if (DATABASE_URL) {
    return runPostgresTool('pg_restore', DATABASE_URL, [
      '--single-transaction',
      '--',
      file,
    ]);
  }
  makeOwnerOnlyDirectory(DATA_DIR);
  return createWhole(sqliteFileIn(DATA_DIR), draft => copySqlite(file, draft));
}
