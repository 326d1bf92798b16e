/* eslint-env jest */

export const PLATFORMS = ['ios', 'android'];

/** Call after each reset or restart, before requiring the module under test. */
export function runOn(os) {
  const { Platform } = require('react-native');
  Platform.OS = os;
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(os === 'ios' ? '18.0' : 35);
}

/** Lets queued promises run. */
export const settle = () => new Promise(resolve => setImmediate(resolve));
