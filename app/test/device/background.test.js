import { backgroundFetch, network, resetPhone } from '../fakes';

beforeEach(resetPhone);
afterEach(() => jest.restoreAllMocks());

test('every background turn is finished, even one that fails or times out', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const task = jest.fn().mockRejectedValueOnce(new Error('Offline'));
  require('@/device/backgroundFetch').runInBackground(task);

  await backgroundFetch.run('failed');
  await backgroundFetch.headlessTask({ taskId: 'closed', timeout: false });
  await backgroundFetch.headlessTask({ taskId: 'late', timeout: true });

  expect(task).toHaveBeenCalledTimes(2);
  expect(backgroundFetch.finished).toEqual(['failed', 'closed', 'late']);
});

test('the connection is reported at once and on change, with no outside probe', async () => {
  const listener = jest.fn();
  const stop = require('@/device/network').watchConnection(listener);
  await network.setOnline(false);
  await network.setOnline(null);
  stop();
  await network.setOnline(false);

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(network.settings.reachabilityShouldRun()).toBe(false);
});
