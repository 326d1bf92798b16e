import { DAY_MS, MINUTE_MS } from '@running-club/core';

import { addRace, ok, raceFields } from '../../server/test/club';
import { clock, network } from './fakes';
import { launchAs, relaunch, withPhoneAndClub } from './support/app';
import {
  editRace,
  expectOnServer,
  expectRow,
  logRace,
  racesOf,
} from './support/races';
import { eventually, see, seeNo, tap } from './support/screen';

const world = withPhoneAndClub();

const waitMinutes = minutes =>
  world.travelTo(world.server.clock.now() + minutes * MINUTE_MS);

test('the later of an offline edit and a delete elsewhere wins, and a refused edit holds up no other', async () => {
  const { runner } = world;
  const revived = await addRace(runner, { name: 'Revived' });
  const doomed = await addRace(runner, { name: 'Doomed', date: '2024-06-01' });
  await launchAs(runner);
  await see('Doomed');
  await network.setOnline(false);

  await editRace('Doomed', { Bib: '1' });
  await waitMinutes(5);
  await ok(runner.delete(`/races/${doomed.id}`));
  await ok(runner.delete(`/races/${revived.id}`));
  await waitMinutes(5);
  await editRace('Revived', { Bib: '2' });
  clock.set(Date.now() + 3 * DAY_MS);
  await logRace('Too early', '27:00');

  await network.setOnline(true);
  await see("Refused: The date can't be in the future.");
  await seeNo('Doomed');
  await expectRow('Revived', '2');
  expect(await racesOf(runner)).toMatchObject([{ name: 'Revived', bib: '2' }]);

  await tap('Too early');
  await tap('Discard the change');
  await seeNo('Too early');
});

test('a race saved while the list is being refreshed survives the refresh', async () => {
  const { link, runner } = world;
  await addRace(runner, { name: 'Harbour' });
  const replies = link.holdReplies('GET /races');
  await launchAs(runner);
  await eventually(() => expect(replies.count()).toBe(1));
  await logRace('Valley', '26:00');

  replies.release();
  await see('Harbour');
  await see('Valley');
  await expectOnServer(runner, [{ name: 'Valley' }, { name: 'Harbour' }]);
});

test('a phone whose clock is a year ahead loses to an edit made a minute later, online or off', async () => {
  const { runner } = world;
  const { id } = await addRace(runner, { name: 'Harbour' });
  async function editElsewhereLater(bib) {
    await waitMinutes(1);
    await ok(runner.put(`/races/${id}`, raceFields({ name: 'Harbour', bib })));
  }
  clock.set(Date.now() + 365 * DAY_MS);
  await launchAs(runner);

  await editRace('Harbour', { Bib: 'A1' });
  await expectOnServer(runner, [{ bib: 'A1' }]);
  await editElsewhereLater('B1');
  await expectOnServer(runner, [{ bib: 'B1' }]);

  await network.setOnline(false);
  relaunch();
  await editRace('Harbour', { Bib: 'A2' });
  await editElsewhereLater('B2');
  await network.setOnline(true);
  await expectRow('Harbour', 'B2');
  expect(await racesOf(runner)).toMatchObject([{ bib: 'B2' }]);
});
