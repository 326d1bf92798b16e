import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

import { buildApp } from '../src/app';
import { openDatabase, openMemoryDatabase } from '../src/db/open';
import { runJobs } from '../src/jobs/run';
import { readSettings } from '../src/settings';

const SETUP_CODE = 'TESTCODE';
const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Runs on in real time from wherever it was set, until it is frozen. */
export function createTestClock(start: number | string = Date.now()) {
  let base = 0;
  let setAt = 0;
  let frozen = false;
  const clock = {
    now: () => (frozen ? base : base + Date.now() - setAt),
    set(time: number | string) {
      base = new Date(time).getTime();
      setAt = Date.now();
    },
    advance: (ms: number) => clock.set(clock.now() + ms),
    freeze(time?: number | string) {
      clock.set(time ?? clock.now());
      frozen = true;
    },
  };
  clock.set(start);
  return clock;
}

export async function queryTestCluster(text: string, values: unknown[] = []) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL that TEST_DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryTestCluster(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL!);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => queryTestCluster(`drop database ${name} with (force)`),
  };
}

export interface StandInOptions {
  now?: number | string;
  port?: number;
  /** Settings, as environment variables. With DATABASE_URL or DATA_DIR, the data outlives the stand-in. */
  env?: Record<string, string>;
  webRoot?: string;
  logStream?: { write(line: string): void };
}

/** The real server on loopback, with throw-away data, a settable clock, and jobs that run when asked. */
export async function startStandIn({
  now,
  port = 0,
  env = {},
  webRoot = WEB_ROOT,
  logStream,
}: StandInOptions = {}) {
  const lasting = env.DATABASE_URL || env.DATA_DIR;
  const scratch =
    !lasting && process.env.TEST_DATABASE_URL
      ? await createTestDatabase()
      : undefined;
  const settings = readSettings({
    SETUP_CODE,
    DATABASE_URL: scratch?.url,
    ...env,
  });
  const database = await (lasting || scratch
    ? openDatabase(settings)
    : openMemoryDatabase());
  const clock = createTestClock(now);
  const app = await buildApp({ database, clock, settings, webRoot, logStream });
  const url = await app.listen({ host: '127.0.0.1', port, backlog: 2048 });

  return {
    url,
    clock,
    setupCode: settings.SETUP_CODE ?? '',
    app,
    db: database.db,
    runJobs: () =>
      runJobs(app.services, error => {
        throw error;
      }),
    async close() {
      const closed = app.close();
      // A browser's idle connections would hold the server open.
      app.server.closeAllConnections();
      await closed;
      await database.close();
      await scratch?.drop();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
