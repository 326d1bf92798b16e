import { MINUTE_MS } from '@running-club/core';
import { Buffer } from 'node:buffer';

import { addRace, ok, register } from '../../server/test/club';
import { PLATFORMS, runOn } from './device/phone';
import {
  appState,
  asyncStorage,
  brightness,
  camera,
  network,
  permissions,
  shareSheet,
  systemSettings,
  viewShot,
} from './fakes';
import { launchAs, relaunch, withPhoneAndClub } from './support/app';
import {
  eventually,
  findAll,
  isShown,
  openTab,
  screen,
  see,
  shownQrPayload,
  tap,
} from './support/screen';

const world = withPhoneAndClub();

test.each(PLATFORMS)(
  'on %s the results card is shared as a PNG 1,080 px wide, and closing the sheet is no error',
  async os => {
    await addRace(world.runner, { name: 'Harbour' });
    runOn(os);
    await launchAs(world.runner);
    await tap('Harbour');
    await tap('Share');

    shareSheet.closedByUser = true;
    await tap('Share image');
    await eventually(() => expect(shareSheet.timesOpened).toBe(1));
    shareSheet.closedByUser = false;
    await tap('Share image');
    await eventually(() => expect(shareSheet.shared).toHaveLength(1));

    expect(isShown('Something went wrong.')).toBe(false);
    expect(viewShot.captures[1]).toEqual({
      format: 'png',
      width: 1080,
      height: 1350,
    });
    expect(shareSheet.shared[0]).toEqual({
      fileName: 'Harbour-2024-05-04.png',
      type: 'image/png',
      bytes: Buffer.from('png'),
    });
  },
);

describe('the scanner', () => {
  const expectCamera = running =>
    eventually(() => expect(camera.isRunning()).toBe(running));
  let session;

  async function expectPresent() {
    const list = world.club.admin.get(`/sessions/${session.id}/registrations`);
    expect(await ok(list)).toMatchObject([{ status: 'present' }]);
  }

  beforeEach(async () => {
    const { club, runner, server } = world;
    // Noon, so that Manage opens on the session's day.
    await world.travelTo(new Date(server.clock.now()).setUTCHours(36, 0));
    const startAt = new Date(server.clock.now() + 30 * MINUTE_MS).toISOString();
    session = await club.addSession({ startAt });
    await ok(register(runner, session));
    await launchAs(club.manager);
    await openTab('Manage');
    await tap(/Track night/);
  });

  test('without the camera explains, links to the settings and leaves marking by hand', async () => {
    permissions.camera = 'blocked';
    await tap('Scan');
    await see('The camera is turned off for this app');
    await tap('Mark by hand');
    await tap('Present: Robin Runner');
    await findAll('button', 'Undo: Robin Runner');
    await expectPresent();

    await tap('Scan');
    await tap('Open settings');
    expect(systemSettings.timesOpened).toBe(1);
    await expectCamera(false);
    await appState.set('background');
    permissions.camera = 'granted';
    await appState.set('active');
    await expectCamera(true);
  });

  test('says that it needs a connection, and scans again once there is one', async () => {
    await tap('Scan');
    await expectCamera(true);
    await network.setOnline(false);
    await see('Scanning needs a connection');
    await expectCamera(false);

    await network.setOnline(true);
    await expectCamera(true);
    await camera.see((await ok(world.runner.get('/me/qr'))).payload);
    await see('Present: Robin Runner');
    await expectPresent();
  });
});

test('offline, My QR shows the saved code at full brightness, and says when it has expired', async () => {
  const { club, runner, server } = world;
  const startAt = new Date(server.clock.now() + 30 * MINUTE_MS).toISOString();
  const session = await club.addSession({ startAt });
  await ok(register(runner, session));
  await launchAs(runner);
  // The code is fetched ahead, without a visit to its page.
  await eventually(() =>
    expect(asyncStorage.items.has(`cache.v1.${runner.id}.qr`)).toBe(true),
  );
  await network.setOnline(false);
  await world.travelTo(server.clock.now() + 3 * MINUTE_MS);
  relaunch();
  await openTab('My QR');
  const payload = await shownQrPayload();
  await eventually(() => expect(brightness.level).toBe(1));
  const scan = club.manager.post('/checkin', {
    sessionId: session.id,
    payload,
  });
  expect(await ok(scan)).toMatchObject({ result: 'present' });

  await world.travelTo(server.clock.now() + 3 * MINUTE_MS);
  relaunch();
  await openTab('My QR');
  await see('Your saved code has expired');
  await see('Ask your manager to mark you present by hand.');
  expect(screen().queryByLabelText('Your check-in code')).toBeNull();
});
