import { LIVE_UNAUTHORIZED } from '@running-club/core';
import { describe, expect, test } from 'vitest';

import { foundClub, ok, register, request } from './club';
import { follow, goLive, openSocket } from './liveClient';
import { freshClubPerTest } from './support';

const t = freshClubPerTest();
const POLICY_VIOLATION = 1008;

describe('signing in', () => {
  test.each([
    [{ type: 'auth', token: 'forged' }],
    [{ type: 'ping' }],
    ['not json'],
  ])('a first message of %j closes the socket', async message => {
    const live = await openSocket(t.server);
    live.send(message);
    expect(await live.closed).toBe(LIVE_UNAUTHORIZED);
  });

  test('so does silence', async () => {
    expect(await (await openSocket(t.server)).closed).toBe(LIVE_UNAUTHORIZED);
  });

  test('and so does signing out', async () => {
    const live = await goLive(t.runner);
    live.send({ type: 'ping' });
    await live.receives({ type: 'pong' });
    await ok(request(t.server, 'POST', '/auth/logout', t.runner.tokens));
    expect(await live.closed).toBe(LIVE_UNAUTHORIZED);
  });
});

describe('events', () => {
  test('the club hears of its schedule and seats, and no other club does', async () => {
    const outsider = await goLive((await foundClub(t.server)).admin);
    const live = await goLive(t.runner);
    const session = await t.club.addSession();
    await ok(register(t.club.manager, session));
    await live.receives(
      { type: 'schedule' },
      {
        type: 'seats',
        sessionId: session.id,
        capacity: 10,
        seatsTaken: 1,
        seatsLeft: 9,
        waitingCount: 0,
      },
    );
    expect(JSON.stringify(outsider.events)).not.toContain(session.id);
  });

  test('a rush comes as a few events, ending on the final count', async () => {
    const session = await t.club.addSession({ capacity: 30 });
    const runners = await t.club.addMembers(30);
    const live = await goLive(t.runner);
    await Promise.all(runners.map(runner => ok(register(runner, session))));
    await expect.poll(() => live.events.at(-1)).toMatchObject({ seatsLeft: 0 });
    expect(live.events.length).toBeLessThan(25);
  });

  test('a person hears of their notices and their account', async () => {
    const live = await goLive(t.runner);
    await ok(t.club.admin.post('/updates', { title: 'Hi', body: 'All' }));
    await live.receives({ type: 'notices' });
    await ok(t.club.admin.delete(`/members/${t.runner.id}`));
    await live.receives({ type: 'account' });
  });

  test("only a site's managers can follow its list, and only while they are", async () => {
    const { admin, manager, site } = t.club;
    const session = await t.club.addSession();
    for (const person of [t.runner, (await foundClub(t.server)).admin]) {
      const live = await goLive(person);
      live.send({ type: 'follow', sessionId: session.id });
      await live.receives({ type: 'refused', sessionId: session.id });
    }

    const live = await follow(manager, session);
    await ok(admin.patch(`/sites/${site.id}`, { managerIds: [] }));
    await live.receives({ type: 'refused' }, { type: 'account' });
    await ok(register(t.runner, session));
    await expect
      .poll(() => live.events.at(-1))
      .toMatchObject({ type: 'seats' });
  });
});

describe('limits', () => {
  test('an oversized message, an unknown one and a flood each end the socket', async () => {
    const [big, odd, flood] = await Promise.all(
      [1, 2, 3].map(() => goLive(t.runner)),
    );
    big.send('x'.repeat(3000));
    odd.send({ type: 'dance' });
    Array.from({ length: 130 }, () => flood.send({ type: 'ping' }));
    expect(await Promise.all([big.closed, odd.closed, flood.closed])).toEqual([
      1009,
      POLICY_VIOLATION,
      POLICY_VIOLATION,
    ]);
  });

  test("a person's eleventh socket replaces their oldest", async () => {
    const oldest = await goLive(t.runner);
    await Promise.all(Array.from({ length: 10 }, () => goLive(t.runner)));
    expect(await oldest.closed).toBe(POLICY_VIOLATION);
  });

  test('a socket follows at most 20 lists', async () => {
    const sessions = await Promise.all(
      Array.from({ length: 21 }, () => t.club.addSession()),
    );
    const live = await goLive(t.club.manager);
    sessions.forEach(({ id }) => live.send({ type: 'follow', sessionId: id }));
    await live.receives(
      { type: 'registrations', sessionId: sessions[19].id },
      { type: 'refused', sessionId: sessions[20].id },
    );
  });
});

test('open apps hear when a group is added, renamed or deleted', async () => {
  const { club, runner } = t;
  const live = await goLive(runner);
  const { id } = await club.addGroup('Swifts');
  await live.receives({ type: 'schedule' });
  await ok(club.admin.patch(`/groups/${id}`, { name: 'Swallows' }));
  await live.receives({ type: 'schedule' });
  await ok(club.admin.delete(`/groups/${id}`));
  await live.receives({ type: 'schedule' });
});
