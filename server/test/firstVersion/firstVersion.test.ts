// The files beside this one are what release 1.0.0 stored and answered. They
// never change: a later release opens them as they are, or through migrations.
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

import { restore } from '../../src/db/backup';
import { readSettings } from '../../src/settings';
import { ok, PASSWORD, Person, raceFields, request } from '../club';
import { DATABASE_UNDER_TEST, scratchDatabase } from '../process';
import { cancelSeat, noticesOf, startFrozen, viewOf } from '../support';
import stored from './club.json';

async function openStoredClub() {
  const env = await scratchDatabase();
  await restore(
    readSettings(env),
    fileURLToPath(new URL(`${DATABASE_UNDER_TEST}.backup`, import.meta.url)),
  );
  const server = await startFrozen({ env, now: stored.now });
  const [runner, waiter, admin] = stored.people.map(
    ({ email, tokens }) => new Person(server, email, tokens),
  );
  return { server, runner, waiter, admin };
}

test("the first version's database gives every answer that it gave then", async () => {
  const { server } = await openStoredClub();
  for (const { email, tokens, answers } of stored.people) {
    const person = new Person(server, email, tokens);
    for (const [path, answer] of Object.entries(answers)) {
      expect.soft(await ok(person.get(path)), path).toMatchObject(answer);
    }
  }
});

test("the first version's passwords, tokens, codes and calendar links still work", async () => {
  const { server, runner, waiter, admin } = await openStoredClub();
  const post = (path, body) => ok(request(server, 'POST', path, body));

  await post('/auth/login', { email: runner.email, password: PASSWORD });
  await post('/auth/refresh', runner.tokens);
  await post('/auth/reset', {
    email: waiter.email,
    code: stored.resetCode,
    password: 'a new password',
  });
  expect(await ok(request(server, 'GET', stored.feed))).toContain(
    'Track night',
  );
  const scan = { sessionId: stored.openSessionId, payload: stored.qr };
  expect((await ok(admin.post('/checkin', scan))).result).toBe('present');
});

test("the first version's waiting list, deletions and series carry on", async () => {
  const { server, runner, waiter, admin } = await openStoredClub();
  const full = { id: stored.fullSessionId };

  await ok(cancelSeat(runner, full));
  expect(await noticesOf(waiter, 'promoted')).toHaveLength(1);
  expect((await viewOf(admin, full)).myPlaceInLine).toBe(1);

  const olderEdit = raceFields({ updatedAt: '2027-01-01T00:00:00Z' });
  expect(
    await ok(runner.put(`/races/${stored.deletedRaceId}`, olderEdit)),
  ).toMatchObject({ deleted: true });

  server.clock.set('2027-05-03T12:00:00Z');
  await server.runJobs();
  expect(await ok(runner.get('/sessions'))).toMatchObject([
    { date: '2027-05-04', startTime: '18:30' },
    { date: '2027-05-11', startTime: '18:30' },
  ]);
});
