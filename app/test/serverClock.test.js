import { HOUR_MS } from '@running-club/core';

import { resetPhone, restartApp } from './fakes';

const NOON = Date.parse('2027-03-01T12:00Z');
const load = () => require('@/api/serverClock').serverClock;
const setPhoneTime = time => jest.spyOn(Date, 'now').mockReturnValue(time);

beforeEach(resetPhone);
afterEach(() => jest.restoreAllMocks());

test.each([HOUR_MS, -HOUR_MS])(
  'a phone whose clock is off by %d ms learns the time, and remembers it',
  async error => {
    setPhoneTime(NOON + error);
    load().hear(NOON, NOON + error);
    restartApp();
    await load().restore();
    expect(load().now()).toBe(NOON);
    expect(load().toDeviceTime(NOON)).toBe(NOON + error);
  },
);

test('a reply that waited while the app was suspended does not turn the clock back', () => {
  setPhoneTime(NOON + 3 * HOUR_MS);
  load().hear(NOON + 40, NOON);
  expect(load().now()).toBe(NOON + 3 * HOUR_MS);
});
