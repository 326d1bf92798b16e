import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import { readSettings } from '../src/settings';
import { addRace, foundClub, ok, Person, register, request } from './club';
import { runCli, scratchDirectory, startProcess } from './process';
import { viewOf } from './support';

test('a club founded with the printed code is all there after a restart, and its admin can be reset', async () => {
  const env = { DATA_DIR: join(scratchDirectory(), 'data') };
  const first = await startProcess(env);
  const club = await foundClub({
    ...first,
    setupCode: await first.printed(/Setup code: (\w+)\n/),
  });
  const race = await addRace(club.manager);
  const session = await club.addSession();
  await ok(register(club.manager, session));
  for (const name of ['.', ...readdirSync(env.DATA_DIR)]) {
    expect(statSync(join(env.DATA_DIR, name)).mode.toString(8)).toMatch(/00$/);
  }
  expect((await first.stop()).code).toBe(0);

  const second = await startProcess(env);
  const manager = club.manager.via(second);
  expect(await ok(manager.get('/races'))).toEqual([race]);
  expect((await viewOf(manager, session)).myStatus).toBe('registered');

  const code = await runCli(
    ['reset-code', club.admin.email.toUpperCase()],
    env,
  ).printed(/Reset code: (\w+)\n/);
  await ok(
    request(second, 'POST', '/auth/reset', {
      email: club.admin.email,
      code,
      password: 'a new password',
    }),
  );
  expect((await second.stop()).output).toBe(
    `Running Club is at ${second.url}\n`,
  );
});

test('the demo prints a working sign-in for each role, to a club with history', async () => {
  const demo = await startProcess({}, ['demo']);
  const [admin, manager, runner] = await Promise.all(
    ['admin', 'manager', 'runner'].map(async role => {
      const email = await demo.printed(new RegExp(`${role} +(\\S+@\\S+)`));
      const password = await demo.printed(/password: (\w+)\n/);
      const person = new Person(
        demo,
        email,
        await ok(request(demo, 'POST', '/auth/login', { email, password })),
      );
      expect((await ok(person.get('/me'))).roles.at(-1)).toBe(role);
      return person;
    }),
  );
  const report = await ok(admin.get('/reports'));
  expect(report.sites.map(site => site.projection > 0)).toEqual([
    true,
    true,
    true,
  ]);
  expect((await ok(runner.get('/races'))).length).toBeGreaterThan(10);

  const sessions = await ok(runner.get('/sessions'));
  expect(sessions).toContainEqual(
    expect.objectContaining({ seatsLeft: 0, waitingCount: 3 }),
  );
  const { id: sessionId } = sessions.find(
    session => session.title === 'Drills and strides',
  );
  const { payload } = await ok(runner.get('/me/qr'));
  expect(
    (await ok(manager.post('/checkin', { sessionId, payload }))).result,
  ).toBe('present');
});

test('a mistake gives one line and a failing exit code', async () => {
  const DATA_DIR = scratchDirectory();
  const { port } = new URL((await startProcess({}, ['demo'])).url);
  const runs = [
    [runCli(['dance']), '--help'],
    [runCli(['reset-code', 'nobody@example.org'], { DATA_DIR }), 'No account'],
    [runCli([], { PORT: 'abc' }), 'PORT'],
    [runCli(['demo'], { PORT: port }), 'set PORT'],
  ] as const;
  for (const [run, hint] of runs) {
    expect(await run.exited).toEqual({
      code: 1,
      output: expect.stringMatching(
        new RegExp(`^running-club: .*${hint}.*\n$`),
      ),
    });
  }
});

test('listening beyond loopback needs TLS or a named proxy', () => {
  const HOST = '0.0.0.0';
  expect(readSettings({ PORT: '' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
  });
  expect(() => readSettings({ HOST })).toThrow('HOST beyond loopback');
  expect(() => readSettings({ HOST, TLS_CERT: 'cert.pem' })).toThrow('TLS_KEY');
  expect(() => readSettings({ HOST, TRUST_PROXY: 'true' })).toThrow(
    'TRUST_PROXY',
  );
  expect(
    readSettings({ HOST, TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }).HOST,
  ).toBe(HOST);
  expect(readSettings({ HOST, TRUST_PROXY: '10.0.0.0/24, ::1' }).HOST).toBe(
    HOST,
  );
});
