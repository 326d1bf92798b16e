import { HOUR_MS, MINUTE_MS } from '@running-club/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { foundClub, ok, register } from './club';
import { follow } from './liveClient';
import {
  cancelSeat,
  dumpOf,
  iso,
  mark,
  NOW,
  refused,
  scan,
  statusesOf,
  freshClubPerTest,
  viewOf,
  waitFor,
} from './support';

const t = freshClubPerTest();
const START = Date.parse(NOW) + 30 * MINUTE_MS;
const END = START + HOUR_MS;
let session;
let manager;

beforeEach(async () => {
  manager = t.club.manager;
  session = await t.club.addSession({ startAt: iso(START), capacity: 4 });
  await ok(register(t.runner, session));
});

const codeOf = async runner => (await ok(runner.get('/me/qr'))).payload;
const resultOf = async payload =>
  (
    await ok(
      manager.post('/checkin', {
        sessionId: session.id,
        payload,
        walkIn: true,
      }),
    )
  ).result;
const report = () => ok(t.club.admin.get('/reports'));

async function complete() {
  t.server.clock.set(END + 2 * HOUR_MS);
  await t.server.runJobs();
}

describe('scanning', () => {
  test('acceptance check 6: a valid scan is "present", and reaches a second device within 3 seconds', async () => {
    const secondDevice = await follow(t.club.admin, session);
    expect(await scan(manager, session, t.runner)).toEqual({
      result: 'present',
      displayName: 'Robin Runner',
    });
    await secondDevice.receives({
      type: 'registrations',
      sessionId: session.id,
    });
    expect(
      await ok(t.club.admin.get(`/sessions/${session.id}/registrations`)),
    ).toMatchObject([{ status: 'present', checkedInAt: NOW }]);
  });

  test('acceptance check 7: a code 10 minutes old is invalid, and changes nothing', async () => {
    const payload = await codeOf(t.runner);
    t.server.clock.advance(10 * MINUTE_MS);
    expect(await resultOf(payload)).toBe('invalid_code');
    expect(await statusesOf(manager, session)).toEqual({
      'Robin Runner': 'registered',
    });
  });

  test('acceptance check 8: a confirmed walk-in counts in attendance, and not in conversion', async () => {
    const walker = await t.club.addMember('Wanda');
    expect(await scan(manager, session, walker)).toEqual({
      result: 'not_registered',
      displayName: 'Wanda',
    });
    expect(await statusesOf(manager, session)).not.toHaveProperty('Wanda');
    expect(
      (await scan(manager, session, walker, { walkIn: true })).result,
    ).toBe('walk_in');
    expect((await scan(manager, session, walker)).result).toBe(
      'already_checked_in',
    );
    expect((await statusesOf(manager, session)).Wanda).toBe('walk_in');
    expect(await report()).toMatchObject({ attendance: 1, conversionRate: 0 });
  });

  test.each([
    [-31_000, 'invalid_code'],
    [-30_000, 'present'],
    [300_000, 'present'],
    [301_000, 'invalid_code'],
  ])('a code scanned %i ms after its stamp is %s', async (age, result) => {
    const payload = await codeOf(t.runner);
    t.server.clock.advance(age);
    expect(await resultOf(payload)).toBe(result);
  });

  test.each([
    ['before', START - HOUR_MS - 1, 'outside_window'],
    ['at the opening of', START - HOUR_MS, 'present'],
    ['at the close of', END + HOUR_MS, 'present'],
    ['after', END + HOUR_MS + 1, 'outside_window'],
  ])('a scan %s the window', async (_, now, result) => {
    t.server.clock.set(now);
    expect((await scan(manager, session, t.runner)).result).toBe(result);
  });

  test("odd text, a forgery, and another club's or a deleted account's code are all invalid", async () => {
    const genuine = await codeOf(t.runner);
    const leaver = await t.club.addMember();
    const payloads = [
      ...[
        '',
        'https://example.org',
        '\0\ud800',
        "'; drop table users; --",
        'v1...',
        'x'.repeat(7000),
      ],
      genuine.replace(t.runner.id, manager.id),
      genuine.replace(/\.(\d+)\./, (_, stamp) => `.${Number(stamp) + 1}.`),
      `${genuine}A`,
      await codeOf((await foundClub(t.server)).manager),
      await codeOf(leaver),
    ];
    await ok(leaver.post('/me/deletion'));
    const before = await dumpOf(t.server);
    expect(await Promise.all(payloads.map(resultOf))).toEqual(
      payloads.map(() => 'invalid_code'),
    );
    expect(await dumpOf(t.server)).toEqual(before);
  });

  test('two managers scanning one runner at once record one check-in', async () => {
    const results = await Promise.all(
      [manager, t.club.admin].map(scanner => scan(scanner, session, t.runner)),
    );
    expect(results.map(({ result }) => result).sort()).toEqual([
      'already_checked_in',
      'present',
    ]);
  });

  test('a cancelled session takes no attendance', async () => {
    await ok(manager.post(`/sessions/${session.id}/cancel`));
    await refused(
      manager.post('/checkin', {
        sessionId: session.id,
        payload: await codeOf(t.runner),
      }),
      422,
    );
    await refused(mark(manager, session, t.runner, 'present'), 422);
  });
});

describe('completion and marks', () => {
  test('acceptance check 9: at end + 2 h three no-shows are absent, and conversion is 25%', async () => {
    await Promise.all(
      (await t.club.addMembers(3)).map(runner => ok(register(runner, session))),
    );
    await scan(manager, session, t.runner);
    t.server.clock.set(END + 2 * HOUR_MS - 1);
    await t.server.runJobs();
    expect((await viewOf(manager, session)).status).toBe('scheduled');

    await complete();
    expect(Object.values(await statusesOf(manager, session)).sort()).toEqual([
      'absent',
      'absent',
      'absent',
      'present',
    ]);
    expect(await report()).toMatchObject({
      attendance: 1,
      conversionRate: 0.25,
    });
  });

  test('a check-in can be undone and corrected, also after completion', async () => {
    const markAs = status => ok(mark(manager, session, t.runner, status));
    await scan(manager, session, t.runner);
    expect(await markAs('registered')).toMatchObject({
      status: 'registered',
      checkedInAt: null,
    });
    await complete();
    expect((await markAs('present')).status).toBe('present');
    expect((await report()).conversionRate).toBe(1);
    expect((await markAs('registered')).status).toBe('absent');
    expect((await report()).conversionRate).toBe(0);
  });

  test('a walk-in is found by name, can be undone, and never becomes a conversion', async () => {
    const zoe = await t.club.addMember('Zoë Robinson');
    const candidates = name =>
      ok(
        manager.get(`/sessions/${session.id}/walk-in-candidates?name=${name}`),
      );
    expect(await candidates('ROBIN')).toEqual([
      { userId: zoe.id, displayName: 'Zoë Robinson' },
    ]);
    await refused(mark(manager, session, zoe, 'present'), 422, 'status');
    await ok(mark(manager, session, zoe, 'walk_in'));
    expect(await candidates('zoe')).toEqual([]);
    for (const status of ['present', 'absent', 'registered']) {
      await refused(mark(manager, session, zoe, status), 422, 'status');
    }
    await ok(mark(manager, session, zoe, 'cancelled'));
    expect(await candidates('zoe')).toHaveLength(1);
    await refused(
      mark(manager, session, (await foundClub(t.server)).manager, 'walk_in'),
      404,
    );
  });

  test('no mark slips a cancelled or absent entry past capacity', async () => {
    const later = await t.club.addSession({ capacity: 1 });
    const [quitter, waiter] = await t.club.addMembers(2);
    await ok(register(quitter, later));
    await ok(cancelSeat(quitter, later));
    await ok(register(t.runner, later));
    await ok(waitFor(waiter, later));
    await ok(mark(manager, later, t.runner, 'absent'));

    await refused(mark(manager, later, quitter, 'registered'), 422);
    await refused(mark(manager, later, t.runner, 'registered'), 422);
    expect(await viewOf(waiter, later)).toMatchObject({
      myStatus: 'registered',
      seatsTaken: 1,
    });
  });
});
