import { ok, register } from '../../server/test/club';
import {
  appState,
  backgroundFetch,
  network,
  notifications,
  systemSettings,
} from './fakes';
import { PLATFORMS, runOn } from './device/phone';
import {
  fetchHeadless,
  kill,
  launch,
  launchAs,
  withPhoneAndClub,
} from './support/app';
import {
  expectBothAlarms,
  expectShown,
  expectUnread,
  hoursBefore,
  sendUpdate,
  shownTitles,
  takeSeat,
} from './support/notifications';
import { isShown, openTab, see, seeNo, setSwitch, tap } from './support/screen';

const world = withPhoneAndClub();

test('each notice shows once, by socket, background fetch, headless fetch or opening the app', async () => {
  await launchAs(world.runner);
  await sendUpdate(world.club, 'Live');
  await expectShown(['Live']);

  await appState.set('background');
  await sendUpdate(world.club, 'Pocketed');
  await backgroundFetch.run();
  expect(shownTitles()).toEqual(['Live', 'Pocketed']);

  kill();
  await sendUpdate(world.club, 'Closed');
  await fetchHeadless();
  expect(shownTitles()).toEqual(['Live', 'Pocketed', 'Closed']);
  expect(backgroundFetch.finished).toEqual(['fetch', 'headless']);

  await sendUpdate(world.club, 'Opened');
  launch();
  await expectShown(['Live', 'Pocketed', 'Closed', 'Opened']);
  await backgroundFetch.run();
  expect(shownTitles()).toHaveLength(4);

  await notifications.tap(notifications.shown[0].id);
  await see('Live');
});

test('with both switches off an update only reaches the inbox, and a cancellation still notifies', async () => {
  const session = await world.club.addSession();
  await ok(register(world.runner, session));
  await launchAs(world.runner);
  await openTab('Profile');
  await setSwitch('Club updates', false);
  await setSwitch('Session reminders', false);

  await sendUpdate(world.club, 'Kit sale');
  await ok(world.club.admin.post(`/sessions/${session.id}/cancel`, {}));
  await expectShown(['Cancelled: Track night']);
  await openTab('Sessions');
  await tap('Inbox, 2 unread');
  await see('Kit sale');
});

test.each(PLATFORMS)(
  'on %s a tap opens the session, also when it starts the app',
  async os => {
    const session = await world.club.addSession({ notes: 'Bring spikes' });
    runOn(os);
    await launchAs(world.runner);
    await takeSeat(session);
    await expectBothAlarms(session);

    await world.travelTo(hoursBefore(session, 23));
    expect(isShown('Bring spikes')).toBe(false);
    await notifications.tap(notifications.shown[0].id);
    await see('Bring spikes');

    kill();
    await world.travelTo(hoursBefore(session, 0.5));
    await notifications.tap(notifications.shown[1].id);
    runOn(os);
    launch();
    await see('Bring spikes');
    await tap('Back');
    await seeNo('Bring spikes');
  },
);

test('Profile shows a hint while permission is denied, and allowing it later brings reminders but no backlog', async () => {
  const HINT = 'Notifications are blocked';
  const session = await world.club.addSession();
  Object.assign(notifications, { permission: 'undecided', answer: 'denied' });
  await launchAs(world.runner);
  await takeSeat(session);
  await sendUpdate(world.club, 'Missed');
  await expectUnread(1);
  await backgroundFetch.run();
  expect(notifications.scheduled.size).toBe(0);

  kill();
  await network.setOnline(false);
  launch();
  await openTab('Profile');
  await tap(new RegExp(HINT));
  expect(systemSettings.timesOpened).toBe(1);

  await appState.set('background');
  notifications.permission = 'granted';
  await appState.set('active');
  await seeNo(HINT);
  await expectBothAlarms(session);
  await backgroundFetch.run();
  expect(shownTitles()).toEqual([]);
});
