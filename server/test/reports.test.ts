import { reportSchema } from '@running-club/core';
import { expect, test } from 'vitest';

import { foundClub, ok, register } from './club';
import { mark, refused, freshClubPerTest } from './support';

const t = freshClubPerTest();
const report = (query = '', club = t.club) =>
  ok(club.admin.get(`/reports${query}`));

/** A session at 18:00 with a letter for each runner: P present, W walk-in, R registered only. */
async function hold(runners, site, date, letters = '') {
  const session = await t.club.addSession({
    siteId: site.id,
    date,
    startTime: '18:00',
  });
  for (const [index, letter] of [...letters].entries()) {
    if (letter !== 'W') {
      await ok(register(runners[index], session));
    }
    if (letter !== 'R') {
      await ok(
        mark(
          t.club.admin,
          session,
          runners[index],
          letter === 'W' ? 'walk_in' : 'present',
        ),
      );
    }
  }
  return session;
}

async function jumpTo(time) {
  t.server.clock.set(time);
  await t.server.runJobs();
}

test("a small club's figures", async () => {
  const runners = await t.club.addMembers(4);
  const river = t.club.site;
  const [hill, park] = [
    await t.club.addSite('Hill'),
    await t.club.addSite('Park'),
  ];
  await t.club.addSite('Unused');
  const cancel = session =>
    ok(t.club.admin.post(`/sessions/${session.id}/cancel`));

  await hold(runners, river, '2027-02-02', 'PPPP'); // Before the four weeks.
  await hold(runners, river, '2027-02-09', 'PPRW');
  await hold(runners, river, '2027-03-02', 'PPRR');
  await hold(runners, hill, '2027-02-14', 'PPPW');
  await hold(runners, hill, '2027-02-15', 'PR');
  await hold(runners, park, '2027-03-01', 'PR');
  await cancel(await hold(runners, park, '2027-02-10', 'PPRR'));
  for (const [site, date] of [
    [river, '03-07'],
    [river, '03-08'],
    [river, '03-11'],
    [river, '03-14'],
    [river, '03-15'],
    [hill, '03-09'],
    [park, '03-09'],
  ]) {
    await hold(runners, site, `2027-${date}`);
  }
  await cancel(await hold(runners, hill, '2027-03-10'));
  await jumpTo('2027-03-03T12:00:00Z');

  expect(reportSchema.parse(await report())).toMatchObject({
    from: '2027-02-04',
    to: '2027-03-03',
    attendance: 3 + 2 + 4 + 1 + 1,
    conversionRate: (2 + 2 + 3 + 1 + 1) / (3 + 4 + 3 + 2 + 2),
    weeks: [
      { weekStart: '2027-02-01', attendance: 0 },
      { weekStart: '2027-02-08', attendance: 7 },
      { weekStart: '2027-02-15', attendance: 1 },
      { weekStart: '2027-02-22', attendance: 0 },
      { weekStart: '2027-03-01', attendance: 3 },
    ],
    sites: [
      // Level on attendance, so conversion decides. Both have a mean of 2.5 a session.
      {
        name: 'Hill',
        rank: 1,
        attendance: 5,
        conversionRate: 4 / 5,
        sessionsNextWeek: 1,
        projection: 3,
      },
      {
        name: 'Riverside',
        rank: 2,
        attendance: 5,
        conversionRate: 4 / 7,
        sessionsNextWeek: 3,
        projection: 8,
      },
      {
        name: 'Park',
        rank: 3,
        attendance: 1,
        conversionRate: 1 / 2,
        sessionsNextWeek: 1,
        projection: null,
      },
      {
        name: 'Unused',
        rank: 4,
        attendance: 0,
        conversionRate: null,
        sessionsNextWeek: 0,
        projection: null,
      },
    ],
  });
  expect((await report('?from=2027-02-02&to=2027-02-09')).attendance).toBe(7);
});

test("the default range ends now, so tonight's sign-ups are not yet no-shows", async () => {
  await hold([t.runner], t.club.site, '2027-02-01', 'R');
  expect((await report()).conversionRate).toBeNull();
  expect((await report('?to=2027-02-01')).conversionRate).toBe(0);
});

test('a site has enough data once its first completed session is 14 days old', async () => {
  await hold([t.runner], t.club.site, '2027-02-01', 'P');
  await hold([], t.club.site, '2027-02-23');
  await jumpTo('2027-02-15T17:59:00Z');
  expect((await report()).sites[0].projection).toBeNull();
  await jumpTo('2027-02-15T18:00:00Z');
  expect((await report()).sites[0].projection).toBe(1);
});

test("a Monday 06:00 session in Sydney belongs to that Monday's week", async () => {
  const sydney = await foundClub(t.server, { timeZone: 'Australia/Sydney' });
  const session = await sydney.addSession({ startAt: '2027-02-07T19:00:00Z' });
  await ok(mark(sydney.admin, session, sydney.manager, 'walk_in'));
  expect(
    (await report('?from=2027-02-01&to=2027-02-08', sydney)).weeks,
  ).toEqual([
    { weekStart: '2027-02-01', attendance: 0 },
    { weekStart: '2027-02-08', attendance: 1 },
  ]);
  expect((await report('?to=2027-02-08')).attendance).toBe(0);
});

test('a range over two years, or a backward one, is refused', async () => {
  expect((await report('?from=2024-01-01&to=2025-12-31')).weeks).toHaveLength(
    105,
  );
  await refused(
    t.club.admin.get('/reports?from=2024-01-01&to=2026-01-01'),
    422,
    'from',
  );
  await refused(
    t.club.admin.get('/reports?from=2027-01-02&to=2027-01-01'),
    422,
    'from',
  );
});
