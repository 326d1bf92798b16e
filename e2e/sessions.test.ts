import { addDays, DAY_MS, weekdayOf } from '@running-club/core';
import { expect, test } from 'vitest';

import { ok, PASSWORD, register } from '../server/test/club';
import { startWorld } from './browser';

test('from an empty server to a founded club and a booked seat', async () => {
  const { open, server } = await startWorld();
  // Just after midnight, so that the form's 18:30 today is still ahead.
  server.clock.set('2027-02-01T00:30:00Z');
  const organiser = await open();
  await organiser.createAccount('ada@example.org', PASSWORD);
  await organiser.tap("I'm setting up a new club");
  await organiser.fill({
    'Setup code': server.setupCode,
    'Club name': 'Harriers',
    'Your name': 'Ada',
  });
  await organiser.tap('Create club');
  await organiser.tap('Set up the club');
  const joinCode = await organiser.page
    .getByText(/^[A-Z0-9]{8}$/)
    .textContent();
  await organiser.tap('Add site');
  await organiser.fill({ 'Site name': 'Riverside' });
  await organiser.tap('Save');
  await organiser.tap('Back');
  await organiser.tab('Manage');
  await organiser.tap('New session');
  await organiser.fill({ Title: 'Track night' });
  await organiser.tap('Save');

  const runner = await open();
  await runner.createAccount('robin@example.org', PASSWORD);
  await runner.fill({
    'Your name': 'Robin',
    'Join code': joinCode.toLowerCase(),
  });
  await runner.tap('Join the club');
  await runner.tab('Sessions');
  await runner.tap('Sign up: Track night');
  await runner.see("You're in · 19 seats left");
  await organiser.see('1 of 20 seats taken');

  await runner.page.reload();
  await runner.tab('Sessions');
  await runner.tap('Cancel: Track night');
  await expect
    .poll(() => organiser.page.getByText('0 of 20 seats taken').count())
    .toBe(1);
});

test('acceptance check 5: full session, then the waiting list', async () => {
  const world = await startWorld();
  const club = await world.foundClub();
  const [first, second] = await club.addMembers(2);
  const session = await club.addSession({ capacity: 1 });
  await register(first, session);
  const app = await world.openAs(second);
  await app.tab('Sessions');
  expect(await app.find('button', 'Full: Track night').isDisabled()).toBe(true);
  await app.tap('Join waiting list: Track night');
  await app.see("You're number 1 in line");
  expect(
    await ok(club.manager.get(`/sessions/${session.id}/registrations`)),
  ).toHaveLength(1);

  await first.delete(`/sessions/${session.id}/register`);
  await app.see("You're in");
});

test('a season of Tuesdays and Thursdays: one date skipped, the rest moved', async () => {
  const world = await startWorld();
  const monday = '2027-02-01';
  world.server.clock.set(`${monday}T12:00:00Z`);
  const club = await world.foundClub();
  const runner = await world.openAs(await club.addMember());
  await runner.tab('Sessions');
  const manager = await world.openAs(club.manager);
  await manager.tab('Manage');
  await manager.tap('New session');
  await manager.fill({ Title: 'Tempo' });
  await manager.tap('Repeat every week', 'switch');
  for (const day of ['Mon', 'Tue', 'Thu']) {
    await manager.tap(day, 'checkbox');
  }
  await manager.tap('Save');
  await expect
    .poll(() => runner.find('button', 'Sign up: Tempo').count())
    .toBe(4);

  await manager.find('button', /Tempo/).nth(0).click();
  await manager.tap('Cancel session');
  await manager.tap('This session');
  await manager.see('Nobody has signed up. A cancelled date');
  await manager.page.getByRole('dialog').getByText('Cancel session').click();
  await runner.see('This session is cancelled');
  await manager.tap('Back');
  await manager.find('button', /Tempo/).nth(1).click();
  await manager.tap('Edit');
  await manager.fill({ Start: '1900' });
  await manager.tap('Save');
  await manager.tap('This and following');
  await expect.poll(() => runner.page.getByText('19:00').count()).toBe(3);

  const to = new Date(Date.parse(monday) + 28 * DAY_MS).toISOString();
  const [skipped, ...moved] = await ok(
    club.manager.get(`/sessions?from=${monday}T00:00:00Z&to=${to}`),
  );
  expect(skipped).toMatchObject({
    date: addDays(monday, 1),
    status: 'cancelled',
  });
  expect(
    moved.map(({ date, startTime }) => `${weekdayOf(date)} ${startTime}`),
  ).toEqual([4, 2, 4, 2, 4, 2, 4].map(day => `${day} 19:00`));
});

test('a refused form scrolls back to the choice that is missing', async () => {
  const world = await startWorld();
  const club = await world.foundClub();
  await club.addSite('Hilltop');
  const app = await world.openAs(club.admin, { height: 500 });
  await app.tab('Manage');
  await app.tap('New session');
  await app.fill({ Title: 'Tempo', Notes: 'Bring water.' });
  const siteTop = async () =>
    (await app.find('radio', 'Hilltop').boundingBox()).y;
  expect(await siteTop()).toBeLessThan(50);
  await app.tap('Save');
  await expect.poll(siteTop).toBeGreaterThan(50);
  await app.see('Choose a site');
});

test('past sessions say how each went', async () => {
  const { server, foundClub, openAs } = await startWorld();
  const club = await foundClub();
  const runner = await club.addMember();
  const [came, missed] = await Promise.all(
    ['Hills', 'Tempo', 'Not booked'].map(title => club.addSession({ title })),
  );
  await register(runner, came);
  await register(runner, missed);
  server.clock.set(came.startAt);
  await ok(
    club.manager.put(`/sessions/${came.id}/registrations/${runner.id}`, {
      status: 'present',
    }),
  );
  server.clock.advance(DAY_MS);
  await server.runJobs();

  const app = await openAs(runner);
  await app.tab('Sessions');
  await app.tap('My past sessions');
  await app.see('You came to 1 of your last 2 sessions.');
  await app.find('button', /^Hills.*Present$/).waitFor();
  await app.tap(/^Tempo.*Absent$/);
  await app.see('Marked absent');
});

test('a calendar link lists my seats until it is replaced or turned off', async () => {
  const world = await startWorld();
  const club = await world.foundClub();
  const runner = await club.addMember();
  await register(runner, await club.addSession());
  const app = await world.openAs(runner);
  const shownLink = () => app.page.getByText(/^http.*\.ics$/).textContent();
  await app.tab('Sessions');
  await app.tap('My sessions in my calendar');
  await app.tap('Make my link');
  const first = await shownLink();
  expect(await (await fetch(first)).text()).toContain('SUMMARY:Track night');

  await app.tap('Replace the link');
  await app.tap('Replace');
  await expect.poll(shownLink).not.toBe(first);
  const second = await shownLink();
  expect((await fetch(first)).status).toBe(404);
  expect((await fetch(second)).status).toBe(200);

  await app.tap('Turn off the link');
  await app.tap('Turn off');
  await app.see('Make my link');
  expect((await fetch(second)).status).toBe(404);
});
