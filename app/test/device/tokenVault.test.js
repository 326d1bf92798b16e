import {
  appState,
  asyncStorage,
  encryptedStorage,
  resetPhone,
  restartApp,
} from '../fakes';
import { settle } from './phone';

function startApp() {
  restartApp();
  return require('@/device/tokenVault').tokenVault;
}

beforeEach(() => {
  resetPhone();
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test('tokens outlast a restart, and are never in ordinary storage', async () => {
  await startApp().write('secret');
  expect(await startApp().read()).toBe('secret');
  expect([...asyncStorage.items.values()]).not.toContain('secret');
});

test('clearing wins over a write that is still under way', async () => {
  const vault = startApp();
  await Promise.all([vault.write('secret'), vault.clear()]);
  expect(await vault.read()).toBeNull();
  expect(encryptedStorage.items.size).toBe(0);
});

test('a phone that cannot encrypt keeps tokens only until the app closes', async () => {
  encryptedStorage.failure = new Error(
    'Could not initialize SharedPreferences',
  );
  const vault = startApp();
  await vault.write('secret');
  expect(await vault.read()).toBe('secret');
  expect(await startApp().read()).toBeNull();
  expect(asyncStorage.items.size).toBe(0);
});

test('a read on a locked phone waits for the runner, and loses nothing', async () => {
  await startApp().write('secret');
  encryptedStorage.failure = Object.assign(new Error('Locked'), {
    code: '-25308',
  });
  await appState.set('background');

  const answered = jest.fn();
  startApp().read().then(answered);
  await settle();
  expect(answered).not.toHaveBeenCalled();

  encryptedStorage.failure = null;
  await appState.set('active');
  await settle();
  expect(answered).toHaveBeenCalledWith('secret');
});

test('tokens that the keychain kept from an earlier install are ignored', async () => {
  await startApp().write('secret');
  asyncStorage.items.clear();
  expect(await startApp().read()).toBeNull();
});

test('a sign-out holds even if the keychain refuses to delete', async () => {
  const vault = startApp();
  await vault.write('secret');
  encryptedStorage.failure = new Error('Busy');
  await vault.clear();
  encryptedStorage.failure = null;
  expect(await startApp().read()).toBeNull();
});
