import { addRace } from '../../server/test/club';
import { asyncStorage } from './fakes';
import { kill, launch, launchAs, withPhoneAndClub } from './support/app';
import { findAll, openTab, see, tap } from './support/screen';

const world = withPhoneAndClub();

beforeEach(async () => {
  await addRace(world.runner, { name: 'Harbour' });
  await launchAs(world.runner);
  await see('Harbour');
});

test('a page that throws shows the crash page and is reported, and Try again brings the app back', async () => {
  const fault = new Error('The native module is gone');
  const version = jest
    .spyOn(require('react-native-device-info'), 'getVersion')
    .mockImplementation(() => {
      throw fault;
    });
  await openTab('Profile');
  await see('Something went wrong');
  // In development the report goes to the console, beside React's own.
  expect(world.complaints.splice(0)).toContainEqual([fault]);

  version.mockRestore();
  await tap('Try again');
  await see('Harbour');
  await openTab('Profile');
  await see('Running Club 1.0.0');
});

test('a damaged cache does not keep the app from opening', async () => {
  await world.club.addSession();
  const key = `cache.v1.${world.runner.id}.sessions`;
  kill();
  asyncStorage.items.set(key, '[{"id":');
  launch();
  await openTab('Sessions');
  await findAll('button', 'Sign up: Track night');
});
