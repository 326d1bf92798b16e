import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { addRace, ok, PASSWORD } from '../server/test/club';
import { startWorld } from './browser';

test("a club's first day: its site, group and join code", async () => {
  const { open, server } = await startWorld();
  const ada = await open();
  const shownCode = () => ada.page.getByText(/^[A-Z0-9]{8}$/).textContent();
  await ada.createAccount('ada@example.org', PASSWORD);
  await ada.tap("I'm setting up a new club");
  await ada.fill({
    'Setup code': server.setupCode,
    'Club name': 'Harriers',
    'Your name': 'Ada',
  });
  await ada.tap('Create club');
  await ada.tap('Set up the club');
  const oldCode = await shownCode();
  await ada.tap('Change code');
  await ada.tap('Change it');
  await expect.poll(shownCode).not.toBe(oldCode);

  const max = await open();
  await max.createAccount('max@example.org', PASSWORD);
  await max.fill({ 'Your name': 'Max', 'Join code': oldCode });
  await max.tap('Join the club');
  await max.page.getByRole('alert').getByText(/code/).waitFor();
  await max.fill({ 'Join code': await shownCode() });
  await max.tap('Join the club');
  await max.tab('Profile');
  await max.see('Runner at Harriers');

  await ada.tap('Add site');
  await ada.fill({ 'Site name': 'Riverside', 'Meeting place': 'The bridge' });
  await ada.tap('Max', 'checkbox');
  await ada.tap('Save');
  await ada.tap('Add group');
  await ada.fill({ 'Group name': 'Pacers' });
  await ada.tap('Save');
  await ada.tap(/^Riverside\s*1 manager/);
  expect(await ada.find('textbox', 'Meeting place').inputValue()).toBe(
    'The bridge',
  );

  await max.find('tab', 'Manage').waitFor();
  await max.tap(/^Name and group/);
  await max.find('radio', 'Pacers').waitFor();
});

test('an admin changes a member, renames and deletes a group, and removes the member', async () => {
  const world = await startWorld();
  const club = await world.foundClub();
  await club.addGroup('Pacers');
  const runner = await club.addMember('Robin');
  await addRace(runner, { name: 'Last Hurrah' });
  const robin = await world.openAs(runner);
  await robin.tab('Profile');
  const admin = await world.openAs(club.admin);
  await admin.tab('Profile');
  await admin.tap(/^Club settings/);

  await admin.tap(/^Members/);
  await admin.tap(/^Robin/);
  await admin.tap('Pacers', 'radio');
  await admin.tap('Riverside', 'checkbox');
  await admin.tap('Admin', 'switch');
  await admin.tap('Save');
  await admin.find('button', /^Robin\s*Admin/).waitFor();
  await robin.find('tab', 'Reports').waitFor();
  await robin.see('Pacers');
  expect((await ok(runner.get('/me'))).managedSiteIds).toEqual([club.site.id]);

  await admin.tap('Back');
  await admin.tap('Pacers');
  await admin.fill({ 'Group name': 'Swifts' });
  await admin.tap('Save');
  await admin.tap('Swifts');
  await robin.tab('Races');
  await robin.tab('Profile');
  await robin.see('Swifts');
  await admin.tap('Delete group');
  await admin.tap('Delete it');
  await robin.see('No group');

  await admin.tap(/^Members/);
  await admin.tap(/^Robin/);
  await admin.tap('Remove from the club');
  await admin.tap('Remove');
  await robin.see('Find your club');
  await admin.find('button', /^Max Manager/).waitFor();
  expect(await admin.find('button', /^Robin/).count()).toBe(0);

  const download = robin.page.waitForEvent('download');
  await robin.tap('Export my races');
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect(exported).toContain('Last Hurrah');
});
