import { execFile } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

import { addRace, foundClub, ok, register, signUp } from '../club';
import {
  BUILT,
  scratchDatabase,
  scratchDirectory,
  startProcess,
} from '../process';
import { statusesOf } from '../support';
import { expectRacesKept, keepAddingRaces } from '../writers';

const start = (env, wrapper: string[] = []) =>
  startProcess({ SETUP_CODE: 'CODE', ...env }, [], [...wrapper, ...BUILT]);

const pgCtl = args =>
  promisify(execFile)('bash', ['-c', `${process.env.TEST_PG_CTL} ${args}`]);

const untilRefused = writers =>
  expect.poll(() => writers.refusals.size, { timeout: 30_000 }).toBeTruthy();

test.each(['sqlite', 'postgres'])(
  'twenty rounds of kill -9 under writes lose no acknowledged race or seat (%s)',
  async kind => {
    const env = await scratchDatabase(kind);
    let server = await start(env);
    const club = await foundClub(server);
    const runners = await club.addMembers(20);
    const session = await club.addSession({ capacity: 20 });

    for (const [round, runner] of runners.entries()) {
      const writers = keepAddingRaces(runner.via(server));
      await writers.untilMore(5 + 13 * round);
      await ok(register(runner.via(server), session));
      await server.stop('SIGKILL');
      await writers.stop();

      server = await start(env);
      await expectRacesKept(runner.via(server), writers.acknowledged);
      expect(
        Object.values(await statusesOf(club.manager.via(server), session)),
      ).toEqual(Array(round + 1).fill('registered'));
    }
  },
);

test("SQLite's log is synced to disk before each write is acknowledged", async () => {
  const trace = join(scratchDirectory(), 'trace');
  const server = await start(await scratchDatabase('sqlite'), [
    'strace',
    '--daemonize',
    '--decode-fds=path',
    '--trace=fsync,fdatasync,pwrite64,write,writev',
    `--output=${trace}`,
  ]);
  const runner = await signUp(server);
  for (let count = 0; count < 50; count++) {
    await addRace(runner);
  }
  await server.stop();

  const callsBeforeEachReply = readFileSync(trace, 'utf8')
    .split('HTTP/1.1 201')
    .slice(-51, -1);
  const lastCallsOnLog = callsBeforeEachReply.map(
    calls => [...calls.matchAll(/^(\w+)\(\d+<.*-wal>/gm)].at(-1)?.[1],
  );
  expect(lastCallsOnLog).toEqual(
    Array(50).fill(expect.stringMatching(/^f(data)?sync$/)),
  );
});

test('a full disk gives 503 while reads go on, and writing resumes once there is room', async () => {
  const { DATA_DIR } = await scratchDatabase('sqlite');
  // A small disk that only this server has mounted.
  const server = await start({ DATA_DIR }, [
    'unshare',
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    'mount -t tmpfs -o size=12m tmpfs "$DATA_DIR" && exec "$0" "$@"',
  ]);
  const ballast = `/proc/${server.pid}/root${DATA_DIR}/ballast`;
  writeFileSync(ballast, Buffer.alloc(10 * 2 ** 20));
  const runner = await signUp(server);

  const writers = keepAddingRaces(runner);
  await untilRefused(writers);
  await expectRacesKept(runner, [...writers.acknowledged]);
  rmSync(ballast);
  await writers.untilMore(50);
  await writers.stop();

  expect(writers.refusals).toEqual(new Set([503]));
  expect(await ok(runner.get('/races'))).toHaveLength(
    writers.acknowledged.length,
  );
});

test.each(['fast', 'immediate'])(
  'PostgreSQL stopping (%s) gives 503, and the server recovers with nothing lost',
  async mode => {
    const runner = await signUp(await start(await scratchDatabase('postgres')));
    onTestFinished(() => pgCtl('status').catch(() => pgCtl('start')));
    const writers = keepAddingRaces(runner);
    await writers.untilMore(50);

    await pgCtl(`stop --mode=${mode}`);
    await untilRefused(writers);
    await pgCtl('start');
    await writers.untilMore(50);
    await writers.stop();

    expect(writers.refusals).toEqual(new Set([503]));
    await expectRacesKept(runner, writers.acknowledged);
  },
);
