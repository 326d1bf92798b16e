import { DAY_MS } from '@running-club/core';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { foundClub, ok, register } from './club';
import {
  dumpOf,
  noticesOf,
  NOW,
  refused,
  freshClubPerTest,
  viewOf,
} from './support';

const t = freshClubPerTest();
const createSeries = (fields = {}, club = t.club) =>
  club.manager.post('/series', {
    ...club.sessionFields(),
    weekdays: [2],
    startTime: '18:30',
    firstDate: '2027-02-01',
    ...fields,
  });
const season = (club = t.club) =>
  ok(club.manager.get(`/sessions?from=${NOW}&to=2028-03-01T00:00:00Z`));
const edit = (session, body) =>
  t.club.manager.patch(`/sessions/${session.id}`, body);
const cancel = (session, scope?) =>
  ok(t.club.manager.post(`/sessions/${session.id}/cancel`, { scope }));

async function passDays(days) {
  t.server.clock.advance(days * DAY_MS);
  await t.server.runJobs();
}

describe('clock changes', () => {
  test.each([
    [
      'keeps 18:30 in spring',
      'Europe/London',
      2,
      '18:30',
      ['2027-03-23T18:30', '2027-03-30T17:30'],
    ],
    [
      'keeps 18:30 in autumn',
      'Europe/London',
      2,
      '18:30',
      ['2027-10-26T17:30', '2027-11-02T18:30'],
    ],
    [
      'keeps 18:30 in autumn',
      'Australia/Sydney',
      2,
      '18:30',
      ['2027-03-30T07:30', '2027-04-06T08:30'],
    ],
    [
      'keeps 18:30 in spring',
      'Australia/Sydney',
      2,
      '18:30',
      ['2027-09-28T08:30', '2027-10-05T07:30'],
    ],
    [
      'moves a skipped time forward',
      'Europe/London',
      7,
      '01:30',
      ['2027-03-28T01:30', '2027-04-04T00:30'],
    ],
    [
      'takes the first of a repeated time',
      'Europe/London',
      7,
      '01:30',
      ['2027-10-31T00:30', '2027-11-07T01:30'],
    ],
    [
      'moves a skipped time forward',
      'Australia/Sydney',
      7,
      '02:30',
      ['2027-10-02T16:30', '2027-10-09T15:30'],
    ],
    [
      'takes the first of a repeated time',
      'Australia/Sydney',
      7,
      '02:30',
      ['2027-04-03T15:30', '2027-04-10T16:30'],
    ],
  ])('a series %s in %s', async (_, timeZone, weekday, startTime, starts) => {
    const club = await foundClub(t.server, { timeZone });
    await ok(
      createSeries(
        { weekdays: [weekday], startTime, lastDate: '2027-12-31' },
        club,
      ),
    );
    expect(
      (await season(club)).map(session => session.startAt.slice(0, 16)),
    ).toEqual(expect.arrayContaining(starts));
  });

  test('a new time for this and following holds across a change, even when set on its day', async () => {
    await ok(
      createSeries({
        weekdays: [7],
        firstDate: '2027-03-28',
        lastDate: '2027-04-04',
      }),
    );
    await ok(
      edit((await season())[0], { scope: 'following', startTime: '01:15' }),
    );
    expect((await season()).map(session => session.startTime)).toEqual([
      '02:15',
      '01:15',
    ]);
  });
});

describe('creating', () => {
  test('with a last date all sessions exist at once, and a resend adds none', async () => {
    const fields = {
      id: randomUUID(),
      weekdays: [4, 2, 2],
      lastDate: '2027-06-29',
    };
    expect(await ok(createSeries(fields))).toEqual({
      id: fields.id,
      sessionCount: 43,
    });
    expect(await createSeries(fields)).toMatchObject({
      status: 200,
      body: { sessionCount: 43 },
    });
    await passDays(170);
    expect(await season()).toHaveLength(43);
  });

  test('without one, 8 weeks ahead always exist, and downtime leaves no sessions in the past', async () => {
    await ok(createSeries());
    expect((await season()).at(-1).date).toBe('2027-03-23');
    await passDays(1);
    expect((await season()).at(-1).date).toBe('2027-03-30');
    await passDays(139);
    const dates = (await season()).map(session => session.date);
    expect(dates.slice(8, 10)).toEqual(['2027-03-30', '2027-06-22']);
    expect(dates).toHaveLength(17);
  });

  test('impossible dates are refused, and change nothing', async () => {
    const before = await dumpOf(t.server);
    for (const lastDate of ['2027-01-31', '2027-02-01', '2028-02-08']) {
      await refused(createSeries({ lastDate }), 422, 'lastDate');
    }
    expect(await dumpOf(t.server)).toEqual(before);
    await ok(createSeries({ lastDate: '2028-02-07' }));
  });
});

describe('editing and cancelling', () => {
  test('skip one date and move the rest by 30 minutes, keeping registrations and other edits', async () => {
    await ok(createSeries());
    const [, second, third, fourth] = await season();
    await ok(register(t.runner, fourth));
    await ok(edit(fourth, { title: 'Time trial' }));
    await cancel(third);
    await ok(
      edit(second, { scope: 'following', startTime: '19:00', capacity: 12 }),
    );
    await passDays(7);

    const sessions = await season();
    expect(sessions.map(session => session.startTime)).toEqual([
      '18:30',
      '19:00',
      '18:30',
      ...Array(6).fill('19:00'),
    ]);
    expect(sessions[2].status).toBe('cancelled');
    expect(sessions.at(-1)).toMatchObject({
      title: 'Track night',
      capacity: 12,
      startAt: '2027-03-30T18:00:00.000Z',
    });
    expect(await viewOf(t.runner, fourth)).toMatchObject({
      title: 'Time trial',
      myStatus: 'registered',
    });
    expect(await noticesOf(t.runner)).toMatchObject([
      { kind: 'changed', sessionId: fourth.id },
    ]);
  });

  test('a date moves for one session only, and never comes back', async () => {
    await ok(createSeries());
    const last = (await season()).at(-1);
    await refused(
      edit(last, { scope: 'following', date: '2027-03-24' }),
      422,
      'date',
    );
    await ok(edit(last, { date: '2027-03-24' }));
    await passDays(7);
    expect((await season()).slice(-3).map(session => session.date)).toEqual([
      '2027-03-16',
      '2027-03-24',
      '2027-03-30',
    ]);
  });

  test('one session that refuses a change stops it for all', async () => {
    await ok(createSeries());
    const sessions = await season();
    await ok(register(t.runner, sessions[5]));
    await ok(register(t.club.admin, sessions[5]));
    const before = await dumpOf(t.server);
    await refused(
      edit(sessions[0], {
        scope: 'following',
        capacity: 1,
        startTime: '20:00',
      }),
      422,
      'capacity',
    );
    expect(await dumpOf(t.server)).toEqual(before);
  });

  test("cancelling this and following ends the series, but spares another manager's date", async () => {
    const { admin, manager } = t.club;
    await ok(createSeries());
    const sessions = await season();
    await ok(
      admin.patch(`/sessions/${sessions[7].id}`, {
        siteId: (await t.club.addSite('Hilltop')).id,
      }),
    );
    await ok(register(t.runner, sessions[2]));
    await ok(register(t.runner, sessions[3]));
    expect(
      await ok(
        manager.get(`/sessions/${sessions[2].id}/cancellation?scope=following`),
      ),
    ).toEqual({ sessions: 5, runners: 1 });

    await cancel(sessions[2], 'following');
    await passDays(30);
    expect((await season()).map(session => session.status)).toEqual([
      'completed',
      'completed',
      ...Array(5).fill('cancelled'),
      'scheduled',
    ]);
  });
});
