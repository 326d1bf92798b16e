import { expect, test } from 'vitest';

import { addRace, ok } from '../server/test/club';
import { startWorld } from './browser';

async function startRunner() {
  const world = await startWorld();
  const club = await world.foundClub();
  const runner = await club.addMember();
  return { ...world, club, runner, app: await world.openAs(runner) };
}

const stamped = app => () => app.find('button', /, PR/).allTextContents();

test('acceptance check 1: PR badge, and acceptance check 2: PR after delete', async () => {
  const { app } = await startRunner();
  await app.see('No races yet');
  await app.addRace('Slow one', '25:00');
  await app.addRace('Fast one', '24:10');
  await expect.poll(stamped(app)).toEqual([expect.stringContaining('24:10')]);

  await app.tap(/^Fast one/);
  await app.see('50 seconds faster than your last best');
  await app.tap('Delete');
  await app.tap('Delete race');
  await expect.poll(stamped(app)).toEqual([expect.stringContaining('25:00')]);
});

test('acceptance check 3: time validation', async () => {
  const { app, runner } = await startRunner();
  await app.addRace('Typo run', '25:7x');
  await app.see('Use the format h:mm:ss');
  await app.tap('Cancel');
  await app.tap('Discard');
  await app.see('No races yet');
  expect(await ok(runner.get('/races'))).toEqual([]);
});

test('acceptance check 4: group results', async () => {
  const { app, club, runner } = await startRunner();
  const friend = await club.addMember('Bea');
  await addRace(friend, {
    distanceKm: 10,
    officialTimeSec: 3000,
    isPublic: true,
  });
  await addRace(friend, { distanceKm: 10, officialTimeSec: 2940 });
  await app.tap('Group results');
  await app.see('Join a group to compare');
  await club.addGroup('Pacers', [runner, friend]);
  await app.tap('10K', 'radio');
  await app.see('50:00');
  expect(await app.page.getByText('49:00').count()).toBe(0);
});

test('a race picked from the group ranks its public times and highlights mine', async () => {
  const { app, club, runner } = await startRunner();
  const [bea, cal] = [await club.addMember('Bea'), await club.addMember('Cal')];
  await club.addGroup('Pacers', [bea, cal]);
  await addRace(runner, { isPublic: true });
  await addRace(runner, { name: 'Secret 5K', date: '2024-06-01' });
  await addRace(bea, { officialTimeSec: 1400, isPublic: true });
  await addRace(bea, { name: 'Town 5K', date: '2024-07-06', isPublic: true });
  await addRace(cal, { officialTimeSec: 1300 });
  await app.tap('Group results');
  await app.see('Join a group to compare');
  await app.tap('Choose a group');
  await app.tap('Pacers', 'radio');
  await app.tap('Save');

  await app.tap('By race', 'radio');
  await expect
    .poll(() => app.find('button', /runners?$/).allInnerTexts())
    .toEqual([
      'Town 5K\n6 Jul 2024 · 5K · 1 runner',
      'Park 5K\n4 May 2024 · 5K · 2 runners',
    ]);
  await app.tap(/^Park 5K.*2 runners/);
  await app.find('heading', 'Park 5K').waitFor();
  await app.see('(you)');
  const lines = app.page
    .locator('div', { hasText: /^\d\D+[\d:]+\/km$/ })
    .filter({ visible: true });
  const rows = await lines.evaluateAll(found =>
    found.flatMap(row => {
      const ground = globalThis.getComputedStyle(row).backgroundColor;
      return ground === 'rgba(0, 0, 0, 0)' ? [] : [[row.innerText, ground]];
    }),
  );
  expect(rows).toEqual([
    ['1\nBea\n23:20\n4:40/km', 'rgb(255, 255, 255)'],
    ['2\nRobin Runner (you)\n25:00\n5:00/km', 'rgb(254, 255, 156)'],
  ]);
});

test('acceptance check 11: offline race edit', async () => {
  const { app, runner, openAs } = await startRunner();
  await app.see('No races yet');
  await app.context.setOffline(true);
  await app.addRace('Valley run', '2600');
  await app.see('Not sent yet');
  expect(await ok(runner.get('/races'))).toEqual([]);

  await app.context.setOffline(false);
  await expect.poll(() => app.page.getByText('Not sent yet').count()).toBe(0);
  await (await openAs(runner)).see('Valley run');
});

test('a file is questioned, corrected and imported, and makes no twins the second time', async () => {
  const { app, runner } = await startRunner();
  async function chooseFile(link) {
    await app.tap(link);
    await app.chooseFile(
      'Name,Date,Distance,Time\nSpring,03/04/2024,5K,25:10\nFell,07/08/2024,12 km,DNF\n',
    );
    await app.tap('Day first');
  }
  await chooseFile('Import from a file');
  await app.tap('Edit line 3');
  await app.fill({ 'Official time': '1:20:00' });
  await app.tap('Done');
  await app.tap('Import 2 races');
  await expect
    .poll(() => ok(runner.get('/races')))
    .toMatchObject([
      { date: '2024-08-07', officialTimeSec: 4800 },
      { date: '2024-04-03', officialTimeSec: 1510 },
    ]);

  await chooseFile('Import and export');
  await app.see('Already in your log.');
  expect(await app.find('button', 'Import 0 races').isDisabled()).toBe(true);
});

test('a file that names no alphabet says how to put its accents right', async () => {
  const { app } = await startRunner();
  await app.tap('Import from a file');
  await app.chooseFile(
    Buffer.from('Name,Date,km,Time\nKöln,2024-04-03,5,25:10\n', 'latin1'),
  );
  await app.see('Köln');
  await app.see('save it as "CSV UTF-8"');
  await app.tap('Import 1 race');
  await app.see('1 race imported.');
});
