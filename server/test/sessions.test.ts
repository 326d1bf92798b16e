import { DAY_MS, HOUR_MS, MINUTE_MS, sessionSchema } from '@running-club/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { ok, register, request } from './club';
import {
  cancelSeat,
  iso,
  noticesOf,
  NOW,
  refused,
  freshClubPerTest,
  viewOf,
  waitFor,
} from './support';

const t = freshClubPerTest();
const ahead = ms => iso(Date.parse(NOW) + ms);
const create = fields =>
  t.club.manager.post('/sessions', t.club.sessionFields(fields));
const edit = (session, body) =>
  t.club.manager.patch(`/sessions/${session.id}`, body);

describe('managing', () => {
  test('acceptance check 12: a manager of site X is refused for site Y', async () => {
    const siteY = await t.club.addSite('Hilltop');
    await refused(create({ siteId: siteY.id }), 403);
    expect(await ok(t.runner.get('/sessions'))).toEqual([]);
  });

  test('a manager can move a session neither to nor from a site that is not theirs', async () => {
    const siteY = await t.club.addSite('Hilltop');
    await refused(edit(await t.club.addSession(), { siteId: siteY.id }), 403);
    await refused(
      edit(await t.club.addSession({ siteId: siteY.id }), {
        siteId: t.club.site.id,
      }),
      403,
    );
  });

  test("a start is an instant, or a date and time on the club's clock", async () => {
    const start = {
      startAt: '2027-07-06T17:30:00.000Z',
      date: '2027-07-06',
      startTime: '18:30',
    };
    expect(
      sessionSchema.parse(await ok(create({ startAt: start.startAt }))),
    ).toMatchObject(start);
    expect(
      await ok(create({ date: start.date, startTime: start.startTime })),
    ).toMatchObject(start);
    await refused(create({ date: start.date }), 400, 'startTime');
    await refused(create({ startAt: undefined }), 400, 'startAt');
    await refused(create({ startAt: ahead(-DAY_MS) }), 422, 'startAt');
    await refused(
      create({ date: '2035-01-01', startTime: '10:00' }),
      422,
      'date',
    );
  });

  test('a resent create makes no twin', async () => {
    const id = randomUUID();
    const replies = await Promise.all([create({ id }), create({ id })]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 201]);
    expect(await ok(t.runner.get('/sessions'))).toEqual([replies[0].body]);
  });

  test('a change of time or site, and a cancellation, tell those registered and waiting', async () => {
    const { admin, manager } = t.club;
    const session = await t.club.addSession({ capacity: 1 });
    const waiter = await t.club.addMember();
    await ok(register(t.runner, session));
    await ok(waitFor(waiter, session));

    await ok(edit(session, { title: 'Renamed', notes: 'Bring water' }));
    await ok(edit(session, { startTime: '18:30' }));
    await ok(
      admin.patch(`/sessions/${session.id}`, {
        siteId: (await t.club.addSite('Hilltop', [manager])).id,
      }),
    );
    expect(
      await ok(manager.get(`/sessions/${session.id}/cancellation`)),
    ).toEqual({ sessions: 1, runners: 2 });
    await ok(manager.post(`/sessions/${session.id}/cancel`));
    expect(
      (await ok(manager.post(`/sessions/${session.id}/cancel`))).status,
    ).toBe('cancelled');

    for (const person of [t.runner, waiter]) {
      expect(await noticesOf(person)).toMatchObject([
        {
          kind: 'cancelled',
          title: 'Cancelled: Renamed',
          sessionId: session.id,
        },
        { kind: 'changed', body: expect.stringMatching(/^Now .*Hilltop/) },
        {
          kind: 'changed',
          body: 'Now Thu 4 Feb at 18:30, Riverside. It was Thu 4 Feb at 12:00, Riverside.',
        },
      ]);
    }
    await refused(edit(session, { title: 'Back on' }), 422);
  });
});

describe('lists', () => {
  test('the default is the next 14 days, earliest first, and a range reaches further', async () => {
    for (const days of [15, 13, 1]) {
      await t.club.addSession({
        title: `In ${days}`,
        startAt: ahead(days * DAY_MS),
      });
    }
    const titles = async (query = '') =>
      (await ok(t.runner.get(`/sessions${query}`))).map(
        session => session.title,
      );
    expect(await titles()).toEqual(['In 1', 'In 13']);
    expect(
      await titles(`?from=${ahead(2 * DAY_MS)}&to=${ahead(300 * DAY_MS)}`),
    ).toEqual(['In 13', 'In 15']);
    await refused(
      t.runner.get(`/sessions?to=${ahead(401 * DAY_MS)}`),
      422,
      'to',
    );
    await refused(t.runner.get(`/sessions?to=${ahead(-1)}`), 422, 'to');
  });

  test('a runner sees their own past sessions, newest first', async () => {
    const sessions = await Promise.all(
      [1, 2, 3, 9].map(days =>
        t.club.addSession({ startAt: ahead(days * DAY_MS) }),
      ),
    );
    await Promise.all(sessions.map(session => ok(register(t.runner, session))));
    await ok(cancelSeat(t.runner, sessions[1]));
    t.server.clock.advance(3 * DAY_MS + MINUTE_MS);
    await t.server.runJobs();
    expect(await ok(t.runner.get('/me/sessions'))).toMatchObject([
      { id: sessions[2].id, myStatus: 'registered' },
      { id: sessions[0].id, myStatus: 'absent', status: 'completed' },
    ]);
  });

  test('a sign-up that overlaps another succeeds, and says so', async () => {
    const at = (minutes, durationMin = 60) =>
      t.club.addSession({
        durationMin,
        startAt: ahead(DAY_MS + minutes * MINUTE_MS),
      });
    const [long, adjacent, next] = [
      await at(-200, 240),
      await at(60),
      await at(0),
    ];
    await at(30);
    await ok(register(t.runner, long));
    expect((await ok(register(t.runner, adjacent))).overlaps).toEqual([]);
    expect((await ok(register(t.runner, next))).overlaps).toEqual([
      { id: long.id, title: long.title, startAt: long.startAt },
    ]);
  });
});

describe('calendar feed', () => {
  const fetchFeed = path => request(t.server, 'GET', path);

  test('it follows changes and cancellations under one UID', async () => {
    const session = await t.club.addSession();
    await t.club.addSession({ title: 'Not mine' });
    await ok(register(t.runner, session));
    const { path } = await ok(t.runner.post('/me/calendar'));
    const state = async () =>
      (await ok(fetchFeed(path)))
        .match(/^(UID|SEQUENCE|DTSTART|STATUS):[^\r]*/gm)
        .join(' ');

    expect(await state()).toBe(
      `UID:${session.id} SEQUENCE:0 DTSTART:20270204T120000Z STATUS:CONFIRMED`,
    );
    await ok(
      edit(session, { startAt: iso(Date.parse(session.startAt) + HOUR_MS) }),
    );
    expect(await state()).toBe(
      `UID:${session.id} SEQUENCE:1 DTSTART:20270204T130000Z STATUS:CONFIRMED`,
    );
    await ok(cancelSeat(t.runner, session));
    expect(await state()).toMatch(/SEQUENCE:2 .* STATUS:CANCELLED/);
    await ok(register(t.runner, session));
    expect(await state()).toMatch(/SEQUENCE:3 .* STATUS:CONFIRMED/);
    await ok(t.club.manager.post(`/sessions/${session.id}/cancel`));
    expect(await state()).toMatch(/SEQUENCE:4 .* STATUS:CANCELLED/);
    expect((await viewOf(t.runner, session)).myStatus).toBe('registered');
  });

  test("people's text stays text", async () => {
    await ok(
      register(
        t.runner,
        await t.club.addSession({
          title: 'Hills; fast, fun',
          notes: 'a\r\nEND:VEVENT\rBEGIN:VEVENT',
        }),
      ),
    );
    const feed = await fetchFeed(
      (await ok(t.runner.post('/me/calendar'))).path,
    );
    expect(feed.headers.get('content-type')).toContain('text/calendar');
    expect(feed.body).toContain('SUMMARY:Hills\\; fast\\, fun');
    expect(feed.body.match(/^BEGIN:VEVENT/gm)).toHaveLength(1);
  });

  test('a new address replaces the old, and revoking ends it', async () => {
    const first = await ok(t.runner.post('/me/calendar'));
    const second = await ok(t.runner.post('/me/calendar'));
    expect(await ok(t.runner.get('/me/calendar'))).toEqual({ active: true });
    await refused(fetchFeed(first.path), 404);
    await ok(fetchFeed(second.path));
    expect(await ok(t.runner.delete('/me/calendar'))).toEqual({
      active: false,
    });
    await refused(fetchFeed(second.path), 404);
  });
});
