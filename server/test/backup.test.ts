import { sql } from 'kysely';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { backUp, restore } from '../src/db/backup';
import { openDatabase } from '../src/db/open';
import { readSettings } from '../src/settings';
import { addRace, foundClub, ok, register, signUp } from './club';
import { runCli, scratchDatabase, scratchDirectory } from './process';
import { dumpOf, startFrozen } from './support';
import { expectRacesKept, keepAddingRaces } from './writers';

async function backedUpClub() {
  const env = await scratchDatabase();
  const server = await startFrozen({ env });
  const club = await foundClub(server);
  await addRace(club.manager);
  await ok(register(club.manager, await club.addSession()));
  const file = join(scratchDirectory(), 'club.backup');
  await backUp(readSettings(env), file);
  return { env, server, club, file };
}

test('a backup taken under writes holds all that was acknowledged before it, and is private', async () => {
  const env = await scratchDatabase();
  const runner = await signUp(await startFrozen({ env }));
  const file = join(scratchDirectory(), 'club.backup');
  const writers = keepAddingRaces(runner, 2);
  await writers.untilMore(20);

  const before = [...writers.acknowledged];
  expect((await runCli(['backup', file], env).exited).code).toBe(0);
  await writers.stop();
  expect(writers.refusals).toEqual(new Set());
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);

  const elsewhere = await scratchDatabase();
  expect((await runCli(['restore', file], elsewhere).exited).code).toBe(0);
  await expectRacesKept(
    runner.via(await startFrozen({ env: elsewhere })),
    before,
  );
});

test('a restore brings back every row', async () => {
  const { server, file } = await backedUpClub();
  const env = await scratchDatabase();
  await restore(readSettings(env), file);
  expect(await dumpOf(await startFrozen({ env }))).toEqual(
    await dumpOf(server),
  );
});

test('neither command overwrites anything', async () => {
  const { env, server, club, file } = await backedUpClub();
  await addRace(club.admin);
  const [bytes, rows] = [readFileSync(file), await dumpOf(server)];

  await expect(backUp(readSettings(env), file)).rejects.toThrow('exists');
  await expect(restore(readSettings(env), file)).rejects.toThrow('exists');
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(await dumpOf(server)).toEqual(rows);
});

test('a damaged or foreign file is refused, and the good one can follow', async () => {
  const { file } = await backedUpClub();
  const settings = readSettings(await scratchDatabase());
  const whole = readFileSync(file);
  const bad = join(scratchDirectory(), 'bad.backup');

  for (const bytes of ['', 'name,date', whole.subarray(0, whole.length / 2)]) {
    writeFileSync(bad, bytes);
    await expect(restore(settings, bad)).rejects.toThrow(/SQLite|pg_restore/);
  }
  await restore(settings, file);
});

test('a wrong DATA_DIR gives an error, and no empty backup', async () => {
  const DATA_DIR = scratchDirectory();
  await expect(
    backUp({ DATA_DIR }, join(DATA_DIR, 'club.backup')),
  ).rejects.toThrow(DATA_DIR);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test('a database from a newer version is refused, with the way back', async () => {
  const { env, server } = await backedUpClub();
  await sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(
    server.db,
  );
  await expect(openDatabase(readSettings(env))).rejects.toThrow(
    'newer version',
  );
});
