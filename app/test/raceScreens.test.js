import { network } from './fakes';
import { launchAs, relaunch, withPhoneAndClub } from './support/app';
import {
  deleteRace,
  expectOnServer,
  logRace,
  racesOf,
  submitRace,
} from './support/races';
import { field, fill, findAll, see, seeNo, tap } from './support/screen';

const world = withPhoneAndClub();

const stamped = async () =>
  (await findAll('button', /, PR/)).map(
    row => row.props.accessibilityLabel.split(',')[0],
  );

beforeEach(async () => {
  await launchAs(world.runner);
  await see('No races yet');
});

test('acceptance check 1: PR badge, and acceptance check 2: PR after delete', async () => {
  await logRace('Slow', '25:00');
  await logRace('Fast', '24:10');
  expect(await stamped()).toEqual(['Fast']);

  await deleteRace('Fast');
  expect(await stamped()).toEqual(['Slow']);
});

test('acceptance check 3: time validation', async () => {
  await submitRace('Typo', '25:7x');
  await see(/Use the format h:mm:ss/);
  expect(await racesOf(world.runner)).toEqual([]);
});

test('acceptance check 11: an offline race survives the app being killed, then syncs', async () => {
  await network.setOnline(false);
  await logRace('Valley', '26:00');
  await see('Not sent yet');
  relaunch();
  await see('Not sent yet');
  expect(await racesOf(world.runner)).toEqual([]);

  await network.setOnline(true);
  await seeNo('Not sent yet');
  expect(await racesOf(world.runner)).toMatchObject([{ name: 'Valley' }]);
});

test('a half in 1:45 asks "Did you mean 1:45:00?", and the runner may go back, correct it or keep it', async () => {
  async function submitHalf(name) {
    await tap('Add race');
    await tap('Half', 'radio');
    await fill({ 'Race name': name, 'Official time': '1:45' });
    await tap('Save');
    await see('Did you mean 1:45:00?');
  }

  await submitHalf('Corrected');
  await tap('Go back');
  expect((await field('Official time')).props.value).toBe('1:45');
  await tap('Save');
  await tap('Use 1:45:00');
  await expectOnServer(world.runner, [{ officialTimeSec: 6300 }]);

  await submitHalf('Kept');
  await tap('Keep 1:45');
  await expectOnServer(world.runner, [
    { name: 'Kept', officialTimeSec: 105 },
    { name: 'Corrected' },
  ]);
});
