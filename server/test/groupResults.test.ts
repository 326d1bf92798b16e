import { beforeEach, expect, test } from 'vitest';

import { addRace, ok } from './club';
import { refused, freshClubPerTest } from './support';

const t = freshClubPerTest();
let bea;
let cal;
const results = (query, runner = t.runner) =>
  ok(runner.get(`/group-results?${query}`));
const addPublic = (runner, fields) =>
  addRace(runner, { isPublic: true, ...fields });

beforeEach(async () => {
  [bea, cal] = [await t.club.addMember('Bea'), await t.club.addMember('Cal')];
  await t.club.addGroup('Swifts', [t.runner, bea, cal]);
});

test('acceptance check 4: only the public 10K appears, in the picker too', async () => {
  await addPublic(bea, {
    name: 'Open 10K',
    distanceKm: 10,
    officialTimeSec: 3000,
  });
  await addRace(bea, {
    name: 'Hidden 10K',
    distanceKm: 10,
    officialTimeSec: 2900,
  });
  expect(await results('distance=10K')).toMatchObject([
    { rank: 1, displayName: 'Bea', officialTimeSec: 3000 },
  ]);
  expect(await results('name=Hidden 10K&date=2024-05-04')).toEqual([]);
  expect(await ok(t.runner.get('/group-results/races'))).toEqual([
    { name: 'Open 10K', date: '2024-05-04', distanceLabel: '10K', runners: 1 },
  ]);
});

test('equal times share a rank', async () => {
  for (const [runner, officialTimeSec] of [
    [t.runner, 1600],
    [bea, 1500],
    [cal, 1500],
    [cal, 1400],
  ]) {
    await addPublic(runner, { officialTimeSec });
  }
  expect((await results('distance=5000 m')).map(row => row.rank)).toEqual([
    1, 2, 2, 4,
  ]);
});

test('runners with no group, or in another, see none of it', async () => {
  const { admin, manager } = t.club;
  await addPublic(manager, {});
  await addPublic(bea, {});
  expect(await results('distance=5K', admin)).toEqual([]);
  await t.club.addGroup('Steadies', [admin]);
  expect(await results('distance=5K', admin)).toEqual([]);
});

test("names match ignoring case and spacing, and a race's list never mixes distances", async () => {
  await addPublic(bea, { name: 'CÔTE  run', distanceKm: 10 });
  await addPublic(cal, { name: 'Côte Run', distanceKm: 10 });
  await addPublic(cal, { name: 'Côte Run', distanceKm: 5 });
  const labels = async (extra = '') =>
    (await results(`name=côterun&date=2024-05-04${extra}`)).map(
      row => row.distanceLabel,
    );

  expect(await labels()).toEqual(['10K', '10K']);
  expect(await labels('&distance=5K')).toEqual(['5K']);
  await addPublic(t.runner, { name: 'côte run', distanceKm: 5 });
  expect(await labels()).toEqual(['5K', '5K']);
});

test('a deleted race or account leaves the results at once', async () => {
  const race = await addPublic(bea, {});
  await addPublic(cal, {});
  await ok(bea.delete(`/races/${race.id}`));
  await ok(cal.post('/me/deletion'));
  expect(await results('distance=5K')).toEqual([]);
});

test('an incomplete query names what is missing', async () => {
  await refused(t.runner.get('/group-results'), 400, 'distance');
  await refused(t.runner.get('/group-results?distance=far'), 400, 'distance');
  await refused(t.runner.get('/group-results?name=Park'), 400, 'date');
});
