import { MINUTE_MS } from '@running-club/core';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { ok, register } from '../server/test/club';
import { startWorld } from './browser';

/** A session about to start, and a manager whose camera sees the runner's screen. */
async function startAtTheGate({ registered }) {
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const video = join(folder, 'code.y4m');
  const world = await startWorld([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
  ]);
  const club = await world.foundClub();
  const runner = await club.addMember('Robin');
  const startAt = new Date(
    world.server.clock.now() + 20 * MINUTE_MS,
  ).toISOString();
  const session = await club.addSession({ startAt });
  if (registered) {
    await register(runner, session);
  }

  const phone = await world.openAs(runner);
  await phone.tab('My QR');
  await phone.find('img', 'Your check-in code').waitFor();
  const input = await phone.page.screenshot();
  const grey = execFileSync(
    'convert',
    [
      'png:-',
      '-gravity',
      'center',
      '-extent',
      '640x480',
      '-depth',
      '8',
      'gray:-',
    ],
    { input },
  );
  const header = 'YUV4MPEG2 W640 H480 F10:1 Ip A1:1 C420jpeg\nFRAME\n';
  writeFileSync(
    video,
    Buffer.concat([
      Buffer.from(header),
      grey,
      Buffer.alloc(grey.length / 2, 128),
    ]),
  );

  async function openList(person, { blockSocket = false } = {}) {
    const app = await world.open();
    if (blockSocket) {
      await app.page.routeWebSocket(/live/, socket => socket.close());
      await app.page.reload();
    }
    await app.signIn(person);
    await app.tab('Sessions');
    await app.see('Track night');
    await app
      .find('button', /Track night/)
      .first()
      .click();
    await app.tap('Manage this session');
    return app;
  }
  const statuses = async () =>
    (await ok(club.manager.get(`/sessions/${session.id}/registrations`))).map(
      ({ status }) => status,
    );
  return {
    ...world,
    club,
    openList,
    statuses,
    manager: await openList(club.manager),
  };
}

test.each([
  ['over the WebSocket', false, 3000],
  // The list is then asked for every 3 seconds, and its answer takes time too.
  ['with the WebSocket blocked', true, 3000 + 1500],
])('acceptance check 6: valid scan, %s', async (_, blockSocket, limitMs) => {
  const { club, manager, openList, statuses } = await startAtTheGate({
    registered: true,
  });
  const second = await openList(club.admin, { blockSocket });
  await second.find('group', 'Robin: Registered').waitFor();

  const answered = manager.page.waitForResponse('**/checkin').then(Date.now);
  const shown = second.page.waitForFunction(
    () =>
      globalThis.document.querySelector('[aria-label="Robin: Present"]') &&
      Date.now(),
  );
  await manager.tap('Scan');
  await manager.see('Present: Robin');
  const delay = (await (await shown).jsonValue()) - (await answered);
  expect(delay).toBeLessThanOrEqual(limitMs);
  expect(await statuses()).toEqual(['present']);
});

test('acceptance check 7: expired code', async () => {
  const { server, manager, statuses } = await startAtTheGate({
    registered: true,
  });
  server.clock.advance(10 * MINUTE_MS);
  await manager.tap('Scan');
  await manager.see('Invalid/expired code');
  expect(await statuses()).toEqual(['registered']);
});

test('acceptance check 8: walk-in, and its undoing and adding by name', async () => {
  const { manager, statuses } = await startAtTheGate({ registered: false });
  await manager.tap('Scan');
  await manager.see('Not registered – add as walk-in?');
  await manager.tap('Add walk-in');
  await manager.see('Walk-in: Robin');
  expect(await statuses()).toEqual(['walk_in']);

  await manager.tap('Mark by hand');
  await manager.tap('Undo: Robin');
  await expect.poll(statuses).not.toContain('walk_in');
  await manager.tap('Add walk-in');
  await manager.tap('Robin');
  await expect.poll(statuses).toEqual(['walk_in']);
});
