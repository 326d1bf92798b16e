import { DAY_MS, HOUR_MS } from '@running-club/core';
import { expect, test } from 'vitest';

import { foundClub, ok, register, request } from '../club';
import { follow, goLive } from '../liveClient';
import { scratchDatabase, startProcess } from '../process';
import { expectExactRush } from '../rush';
import { queryTestCluster, startStandIn } from '../standIn';
import { mark, noticesOf, NOW, refused, startFrozen, viewOf } from '../support';

async function startPair() {
  const env = await scratchDatabase();
  const [one, two] = await Promise.all([
    startFrozen({ env }),
    startFrozen({ env }),
  ]);
  return { one, two, club: await foundClub(one) };
}

test('500 taps at once on 50 seats, through two server processes, give exactly 50', async () => {
  const env = await scratchDatabase();
  const processes = await Promise.all([startProcess(env), startProcess(env)]);
  const server = await startFrozen({ env, now: Date.now() });
  await expectExactRush(server, await foundClub(server), processes);
});

test('a live list hears of a mark made on another server', async () => {
  const { two, club } = await startPair();
  const session = await club.addSession();
  const live = await follow(club.manager.via(two), session);
  await ok(mark(club.admin, session, club.admin, 'walk_in'));
  await live.receives(
    { type: 'registrations', sessionId: session.id },
    { type: 'seats', seatsTaken: 1 },
  );
});

test('a change made just before a server stops is still heard on the other', async () => {
  const env = await scratchDatabase();
  const staying = await startFrozen({ env });
  const club = await foundClub(staying);
  const live = await goLive(club.manager);
  const leaving = await startStandIn({ env, now: NOW });
  await ok(
    club.admin.via(leaving).post('/updates', { title: 'Bye', body: 'Now' }),
  );
  await leaving.close();
  await live.receives({ type: 'notices' });
});

test('jobs happen once, however many servers run them', async () => {
  const { one, two, club } = await startPair();
  const { manager } = club;
  const session = await club.addSession();
  await ok(register(manager, session));
  await ok(
    manager.post('/series', {
      ...club.sessionFields(),
      weekdays: [2],
      startTime: '18:30',
      firstDate: '2027-02-01',
    }),
  );
  async function runBothAt(time) {
    [one, two].forEach(server => server.clock.set(time));
    await Promise.all([one, two, one, two].map(server => server.runJobs()));
  }

  await runBothAt(Date.parse(session.startAt) - HOUR_MS);
  expect(await noticesOf(manager, 'reminder')).toHaveLength(1);
  expect(
    await ok(manager.get('/sessions?from=2027-03-24T00:00:00Z')),
  ).toMatchObject([{ date: '2027-03-30' }]);
  await runBothAt(Date.parse(session.startAt) + DAY_MS);
  expect(await viewOf(manager, session)).toMatchObject({
    status: 'completed',
    myStatus: 'absent',
  });
});

test('an outage gives 503, and afterwards live clients are told to fetch again', async () => {
  const env = await scratchDatabase();
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  const server = await startFrozen({ env, logStream: { write() {} } });
  const club = await foundClub(server);
  const session = await club.addSession();
  const live = await goLive(club.admin);

  await queryTestCluster(`alter database ${name} allow_connections false`);
  await queryTestCluster(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name],
  );
  await refused(request(server, 'GET', '/health'), 503);
  await refused(register(club.manager, session), 503);
  // Long enough for an attempt to listen again to fail.
  await new Promise(resolve => setTimeout(resolve, 1200));
  live.events.length = 0;

  await queryTestCluster(`alter database ${name} allow_connections true`);
  await live.receives(
    { type: 'schedule' },
    { type: 'notices' },
    { type: 'account' },
  );
  await ok(register(club.manager, session));
  await live.receives({ type: 'seats', seatsTaken: 1 });
});
