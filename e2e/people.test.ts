import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { addRace, ok } from '../server/test/club';
import { startWorld } from './browser';

test('the share card downloads as a PNG 1,080 pixels wide', async () => {
  const world = await startWorld();
  const runner = await (await world.foundClub()).addMember();
  await addRace(runner, {
    name: 'Long valley and ridge '.repeat(4).slice(0, 80),
  });
  const app = await world.openAs(runner);
  await app.tap(/, PR/);
  await app.tap('Share');
  const download = app.page.waitForEvent('download');
  await app.tap('Share image');
  const png = readFileSync(await (await download).path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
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
