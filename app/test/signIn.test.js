import { HOUR_MS } from '@running-club/core';

import { addRace, ok } from '../../server/test/club';
import { network } from './fakes';
import {
  launchAs,
  relaunch,
  signIn,
  signOut,
  withPhoneAndClub,
} from './support/app';
import { FAULTS } from './support/link';
import { expectOnServer, logRace, racesOf } from './support/races';
import {
  eventually,
  findAll,
  isShown,
  openTab,
  see,
  seeNo,
  tap,
} from './support/screen';

const world = withPhoneAndClub();
const REFRESH = 'POST /auth/refresh';

beforeEach(async () => {
  await addRace(world.runner, { name: 'Harbour' });
  await launchAs(world.runner);
  await see('Harbour');
});

async function queueRace(name) {
  await network.setOnline(false);
  await logRace(name, '26:00');
  await see('Not sent yet');
}

/** Changing the password elsewhere ends this phone's sign-in. */
async function endSignInFromElsewhere() {
  const { runner } = world;
  const newPassword = `new ${runner.password}`;
  await ok(
    runner.post('/me/password', {
      currentPassword: runner.password,
      newPassword,
    }),
  );
  return { email: runner.email, password: newPassword };
}

test('edits queued at a forced sign-out wait for the same account, and never reach another', async () => {
  const { club, link, runner } = world;
  const other = await club.addMember('Olive Other');
  await queueRace('Valley');
  const renewed = await endSignInFromElsewhere();
  await network.setOnline(true);
  await see(/You were signed out/);
  expect(link.countOf(REFRESH)).toBe(1);

  await signIn(other);
  await see('No races yet');
  await logRace('Own', '30:00');
  await expectOnServer(other, [{ name: 'Own' }]);
  await seeNo('Not sent yet');
  await signOut();

  relaunch();
  expect(await racesOf(runner)).toHaveLength(1);
  await signIn(renewed);
  await expectOnServer(runner, [{ name: 'Valley' }, { name: 'Harbour' }]);
  expect(await racesOf(other)).toHaveLength(1);
});

test('a chosen sign-out with edits queued asks first, and drops them only if told to', async () => {
  await queueRace('Valley');
  await openTab('Profile');
  await tap('Sign out');
  await see('Sign out and lose 1 unsent change?');
  await tap('Stay signed in');
  await openTab('Races');
  await see('Valley');

  await openTab('Profile');
  await tap('Sign out');
  await tap('Sign out anyway');
  await see('On your marks');
  await network.setOnline(true);
  await signIn(world.runner);
  await see('Harbour');
  expect(isShown('Valley')).toBe(false);
  expect(await racesOf(world.runner)).toHaveLength(1);
});

test('a token that expires offline keeps the runner signed in, and is renewed once when the server can answer', async () => {
  const { link, runner, server } = world;
  await queueRace('Valley');
  await world.travelTo(server.clock.now() + HOUR_MS);
  relaunch();
  await see('Harbour');

  link.disturb(REFRESH, FAULTS.unavailable);
  await network.setOnline(true);
  await see(/unexpected answer/);
  await see('Harbour');

  await network.setOnline(false);
  relaunch();
  await see('Not sent yet');
  const failed = link.countOf(REFRESH);
  link.mend();
  await network.setOnline(true);
  await expectOnServer(runner, [{ name: 'Valley' }, { name: 'Harbour' }]);
  expect(link.countOf(REFRESH) - failed).toBe(1);
});

test('a call that is refused again after one refresh signs the runner out', async () => {
  world.link.disturb('POST /races/sync', FAULTS.spoiltToken);
  await logRace('Valley', '26:00');
  await see(/You were signed out/);
  expect(world.link.countOf(REFRESH)).toBe(1);
  expect(world.link.countOf('POST /races/sync')).toBe(2);
});

test('a token that expired while its refresh waited on a suspended app signs nobody out', async () => {
  const { link, runner, server } = world;
  await queueRace('Valley');
  await world.travelTo(server.clock.now() + HOUR_MS);
  const replies = link.holdReplies(REFRESH);
  await network.setOnline(true);
  await eventually(() => expect(replies.count()).toBe(1));
  await world.travelTo(server.clock.now() + HOUR_MS);

  replies.release();
  await expectOnServer(runner, [{ name: 'Valley' }, { name: 'Harbour' }]);
  await see('Harbour');
});

test('a forced sign-out closes an open question', async () => {
  await openTab('Profile');
  await tap('Request data deletion');
  await see('Delete your account and data?');
  await endSignInFromElsewhere();
  await see(/You were signed out/);
  expect(isShown('Delete your account and data?')).toBe(false);
});

test('a reply still on its way at sign-out neither shows to the next account nor holds it up', async () => {
  const { club, link } = world;
  const other = await club.addMember('Olive Other');
  await addRace(other, { name: 'Own' });
  const held = ['GET /me', 'GET /races'].map(link.holdReplies);
  await network.setOnline(false);
  await see(/You're offline/);
  await network.setOnline(true);
  await eventually(() =>
    held.forEach(replies => expect(replies.count()).toBeGreaterThan(0)),
  );
  await signOut();
  link.mend();
  await signIn(other);
  await see('Own');
  await openTab('Profile');

  held.forEach(replies => replies.release());
  await ok(club.admin.post('/updates', { title: 'Hello', body: 'Hello' }));
  await see('1 unread');
  await findAll('heading', 'Olive Other');
  await openTab('Races');
  expect(isShown('Harbour')).toBe(false);
});
