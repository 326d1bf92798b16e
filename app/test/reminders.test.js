import { DAY_MS, HOUR_MS } from '@running-club/core';

import { ok, register } from '../../server/test/club';
import {
  appState,
  backgroundFetch,
  clock,
  network,
  notifications,
} from './fakes';
import {
  fetchHeadless,
  kill,
  launch,
  launchAs,
  signIn,
  signOut,
  withPhoneAndClub,
} from './support/app';
import {
  expectAlarms,
  expectBothAlarms,
  expectShown,
  expectUnread,
  hoursBefore,
  shownTitles,
  takeSeat,
} from './support/notifications';
import { eventually, openTab, setSwitch, tap } from './support/screen';

const world = withPhoneAndClub();
const REMINDER = 'Reminder: Track night';
let session;

beforeEach(async () => {
  session = await world.club.addSession();
  await launchAs(world.runner);
});

async function setReminders(on) {
  await openTab('Profile');
  await setSwitch('Session reminders', on);
  await openTab('Sessions');
}

/** A background turn ends only when all that the server holds has been handled. */
async function expectShownInAll(titles) {
  await backgroundFetch.run();
  expect(shownTitles()).toEqual(titles);
}

describe('acceptance check 10: reminders', () => {
  test('one shows at each moment, though both the phone and the server remind', async () => {
    await takeSeat(session);
    await expectBothAlarms(session);

    await world.travelTo(hoursBefore(session, 24) + 5000);
    await expectUnread(1);
    await expectShownInAll([REMINDER]);

    // This time the server is first, and the phone's alarm runs late.
    await world.server.setTime(hoursBefore(session, 1));
    await expectShown([REMINDER, REMINDER]);
    notifications.fireDue(hoursBefore(session, 0));
    await expectUnread(2);
    await expectShownInAll([REMINDER, REMINDER]);
  });

  test('none shows with reminders switched off', async () => {
    await takeSeat(session);
    await expectBothAlarms(session);
    await setReminders(false);
    await expectAlarms([]);

    await world.travelTo(hoursBefore(session, 1) + 5000);
    await expectUnread(1);
    await expectShownInAll([]);
  });
});

test('reminders follow the seat, the preference, the start time and the sign-in', async () => {
  const { admin } = world.club;
  await takeSeat(session);
  await expectBothAlarms(session);
  await tap('Cancel: Track night');
  await expectAlarms([]);

  await setReminders(false);
  await takeSeat(session);
  await setReminders(true);
  await expectBothAlarms(session);

  const startAt = new Date(hoursBefore(session, -5)).toISOString();
  const moved = await ok(admin.patch(`/sessions/${session.id}`, { startAt }));
  await expectBothAlarms(moved);

  await signOut();
  await expectAlarms([]);
  await signIn(world.runner);
  await expectBothAlarms(moved);

  await ok(admin.post(`/sessions/${session.id}/cancel`, {}));
  await expectAlarms([]);
  await expectShown(['Changed: Track night', 'Cancelled: Track night']);
});

test('a reminder whose moment had passed at sign-up is skipped', async () => {
  await world.travelTo(hoursBefore(session, 5));
  await takeSeat(session);
  await expectAlarms([hoursBefore(session, 1)]);
  await world.travelTo(hoursBefore(session, 4));
  await expectShownInAll([]);

  await world.travelTo(hoursBefore(session, 1) + 5000);
  await expectUnread(1);
  await expectShownInAll([REMINDER]);
});

test('a seat confirmed after the phone is pocketed gets its reminders', async () => {
  const replies = world.link.holdReplies(
    `POST /sessions/${session.id}/register`,
  );
  await openTab('Sessions');
  await tap('Sign up: Track night');
  await appState.set('background');
  await eventually(() => expect(replies.count()).toBe(1));
  replies.release();
  await expectBothAlarms(session);
});

test('a runner who is removed from the club is reminded no more', async () => {
  await takeSeat(session);
  await expectBothAlarms(session);
  await ok(world.club.admin.delete(`/members/${world.runner.id}`));
  await expectAlarms([]);
});

test('alarms that a force stop disarmed are set again on opening, even offline', async () => {
  await takeSeat(session);
  await expectBothAlarms(session);
  kill();
  notifications.scheduled.clear();
  await network.setOnline(false);
  launch();
  await expectBothAlarms(session);
});

test('a phone that missed both reminders shows only the later one', async () => {
  kill();
  await ok(register(world.runner, session));
  await world.travelTo(hoursBefore(session, 23));
  await world.travelTo(hoursBefore(session, 0.5));
  await fetchHeadless();
  expect(notifications.shown).toMatchObject([
    { id: expect.stringMatching(/\.1h$/) },
  ]);
});

test("reminders keep the server's time when the phone's clock is changed", async () => {
  await takeSeat(session);
  await expectBothAlarms(session);
  kill();
  const behindMs = 30 * DAY_MS + HOUR_MS;
  clock.set(Date.now() - behindMs);
  await fetchHeadless();
  await expectAlarms(
    [24, 1].map(hours => hoursBefore(session, hours) - behindMs),
  );
});
