import { expect, test } from 'vitest';

import { ok } from '../server/test/club';
import { startWorld } from './browser';

test("a runner's name, group, switches and password are kept", async () => {
  const world = await startWorld();
  const club = await world.foundClub();
  await club.addGroup('Pacers');
  const runner = await club.addMember('Robin');
  const app = await world.openAs(runner);
  const switches = ['Session reminders', 'Club updates'];
  await app.tab('Profile');
  await app.tap(/^Name and group/);
  await app.fill({ 'Your name': 'Robin Hart' });
  await app.tap('Pacers', 'radio');
  await app.tap('Save');
  for (const name of switches) {
    await app.tap(name, 'switch');
  }
  await expect
    .poll(async () => (await ok(runner.get('/me'))).preferences)
    .toEqual({ reminders: false, updates: false });

  await app.page.reload();
  await app.tab('Profile');
  await app.find('heading', 'Robin Hart').waitFor();
  await app.see('Pacers');
  for (const name of switches) {
    await expect.poll(() => app.find('switch', name).isChecked()).toBe(false);
  }

  const password = 'a fresh password';
  await app.tap(/^Change password/);
  await app.fill({ 'Current password': 'a guess', 'New password': password });
  await app.tap('Save');
  await app.page
    .getByRole('alert')
    .getByText(/password/)
    .waitFor();
  await app.fill({ 'Current password': runner.password });
  await app.tap('Save');
  await app.see('Password changed.');
  await app.tap('Sign out');
  await app.fill({ 'E-mail': runner.email, Password: runner.password });
  await app.tap('Sign in');
  await app.see(/wrong|match/i);
  await app.signIn({ email: runner.email, password });
});

test('an update reaches the inbox; a reset code lets a runner in, who then deletes their data', async () => {
  const world = await startWorld();
  const club = await world.foundClub();
  const runner = await club.addMember('Robin');
  const admin = await world.openAs(club.admin);
  await admin.tab('Manage');
  await admin.tap('Send an update');
  await admin.fill({ Title: 'Kit day', Message: 'Vests <b>are</b> in.' });
  await admin.tap('Send');
  await admin.tap('Club settings');
  await admin.tap(/^Members/);
  await admin.tap(/^Robin/);
  await admin.tap('Issue a password reset code');
  const code = await admin.page.getByRole('dialog').getAttribute('aria-label');

  const app = await world.open();
  await app.tap('Forgot your password?');
  await app.fill({
    'E-mail': runner.email,
    'Reset code': code,
    'New password': 'a fresh password',
  });
  await app.tap('Save');
  await app.tab('Profile');
  await app.tap(/^Inbox/);
  await app.see('Vests <b>are</b> in.');
  await app.tap('Back');
  await app.tap('Request data deletion');
  await app.tap('Delete my data');
  await app.find('button', 'Sign in').waitFor();
  const members = await ok(club.admin.get('/members'));
  expect(members.map(member => member.displayName)).not.toContain('Robin');
});
