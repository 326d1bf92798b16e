// fixtures/phone-v1.json is what release 1.0 stored on a phone. Never edit it:
// a release that changes a format must migrate it, and add a fixture of its own.
import { addRace, foundClub } from '../../server/test/club';
import {
  asyncStorage,
  backgroundFetch,
  clock,
  encryptedStorage,
  network,
  notifications,
} from './fakes';
import stored from './fixtures/phone-v1.json';
import { launch, withPhoneAndClub } from './support/app';
import { expectAlarms } from './support/notifications';
import { expectOnServer, expectRow } from './support/races';
import {
  findAll,
  isShown,
  openTab,
  see,
  seeNo,
  shownQrPayload,
  tap,
} from './support/screen';

const world = withPhoneAndClub();

/** The recording's account, tokens and server are gone, so live ones take their place. */
function restorePhone({ id, tokens }) {
  const text = JSON.stringify(stored)
    .replaceAll(stored.userId, id)
    .replace('ACCESS_TOKEN', tokens.accessToken)
    .replace('REFRESH_TOKEN', tokens.refreshToken)
    .replace('SERVER_URL', world.link.url);
  const phone = JSON.parse(text);
  asyncStorage.items = new Map(Object.entries(phone.asyncStorage));
  encryptedStorage.items = new Map(Object.entries(phone.encryptedStorage));
  clock.set(Date.parse(stored.phoneTime));
}

/** A runner with the races that the phone had last heard of. */
async function restoreRunner() {
  await world.server.setTime(Date.parse(stored.serverTime));
  const runner = await (await foundClub(world.server)).addMember();
  for (const [key, value] of Object.entries(stored.asyncStorage)) {
    if (key.includes('.race.')) {
      await addRace(runner, JSON.parse(value));
    }
  }
  return runner;
}

async function expectRaces() {
  await expectRow('Harbour Half', '007', /20 Sep/, '1:54:08', '5:25/km');
  await expectRow(
    'Valley 10 Miler',
    'F31',
    /16.1 km/,
    '1:18:45',
    'Not sent yet',
  );
  await expectRow('Too early', '27:00', /The date can't be in the future/);
  expect(isShown('Park 5K')).toBe(false);
}

async function expectSessionsAndNotices() {
  await openTab('Sessions');
  await findAll('button', 'Cancel: Track night');
  expect(isShown('Hill reps')).toBe(false);
  await tap('Filter: Riverside');
  await tap('Beacon Hill');
  await findAll('button', 'Sign up: Hill reps');
  await tap('Inbox, 2 unread');
  await see('Kit sale');
  await see('Annual meeting');
  await tap('Back');
}

test('what release 1.0 stored opens offline, and its queued edits are sent whole once online', async () => {
  const runner = await restoreRunner();
  restorePhone(runner);
  await network.setOnline(false);
  launch();

  await expectRaces();
  await expectSessionsAndNotices();
  // The phone's clock is three days fast: only the stored offset keeps this code fresh.
  await openTab('My QR');
  expect(await shownQrPayload()).toBe(
    `v1.${runner.id}.1799150404.mhGf70XSo_zT4lhrcPJRgu`,
  );
  await openTab('Profile');
  await see('Zoë Lindqvist');
  await see('Tuesday tempo');

  await expectAlarms(
    ['2027-01-14T18:30Z', '2027-01-15T17:30Z'].map(Date.parse),
  );
  await backgroundFetch.run();
  // The ledger remembers that the unread "Kit sale" was shown.
  expect(notifications.shown).toEqual([]);

  await openTab('Races');
  await network.setOnline(true);
  await expectOnServer(runner, [
    { name: 'Harbour Half' },
    {
      id: '44bd64fc-d66f-4ed6-a8ca-44e9dccec987',
      name: 'Valley 10 Miler',
      date: '2026-06-14',
      distanceKm: 16.09344,
      officialTimeSec: 4725,
      bib: 'F31',
      isPublic: true,
      updatedAt: '2027-01-05T12:00:05.847Z',
    },
  ]);
  await seeNo('Not sent yet');
  await see('Too early');
});
