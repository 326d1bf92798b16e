import { addRace } from '../../server/test/club';
import { asyncStorage, encryptedStorage, notifications } from './fakes';
import { launchAs, withPhoneAndClub } from './support/app';
import { FAULTS } from './support/link';
import {
  expectBothAlarms,
  expectShown,
  sendUpdate,
  takeSeat,
} from './support/notifications';
import { logRace } from './support/races';
import { eventually, isShown, openTab, see, tap } from './support/screen';

const world = withPhoneAndClub();

/** Settings of the phone, which say nothing of who used it. */
const PHONE_KEYS = ['server.v1', 'clock.v1'];

/** Leaves something in every place where the app keeps a person's data. */
beforeEach(async () => {
  const { club, link, runner } = world;
  const session = await club.addSession();
  await addRace(runner);
  await launchAs(runner);
  link.disturb('POST /races/sync', FAULTS.unavailable);
  await logRace('Unsent', '26:00');
  await takeSeat(session);
  await tap('Filter: All sites');
  await tap('Riverside');
  await sendUpdate(club, 'Kit sale');
  await expectShown(['Kit sale']);
  await expectBothAlarms(session);
  await openTab('Profile');
  await tap('Request data deletion');
});

async function expectNothingLeft() {
  await see('On your marks');
  await eventually(() =>
    expect({
      stored: [...asyncStorage.items.keys()].filter(
        key => !PHONE_KEYS.includes(key),
      ),
      encrypted: [...encryptedStorage.items.keys()],
      scheduled: [...notifications.scheduled.keys()],
      onDisplay: [...notifications.tray],
    }).toEqual({ stored: [], encrypted: [], scheduled: [], onDisplay: [] }),
  );
  expect(isShown(/unsent races/)).toBe(false);
  expect((await world.runner.get('/me')).status).toBe(401);
}

test('a deletion request leaves nothing of the person on the phone', async () => {
  await tap('Delete my data');
  await see(/Your account is closed/);
  await expectNothingLeft();
});

test('nor does one whose reply is lost', async () => {
  world.link.disturb('POST /me/deletion', FAULTS.lostReply);
  await tap('Delete my data');
  await expectNothingLeft();
});
