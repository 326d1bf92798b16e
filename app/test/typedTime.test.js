import { formatTime, parseTime } from '@running-club/core';
import fc from 'fast-check';

import { maskRaceTime, toClockTime } from '@/utils/typedTime';

const keyIn = keys =>
  [...keys].reduce((shown, key) => maskRaceTime(shown + key, shown), '');

test.each([
  ['2410', '24:10'],
  ['14530', '1:45:30'],
  ['1:45:30', '1:45:30'],
  ['24:09.3', '24:09.3'],
  ['1h45m30s', '1h45m30s'],
  ['25:7', '25:7'],
  ['25:7x', '25:7x'],
])('keying in %s shows %s', (keys, shown) => {
  expect(keyIn(keys)).toBe(shown);
});

test('erasing a digit moves the colons back, and a paste stays as it is', () => {
  expect(maskRaceTime('1:45:3', '1:45:30')).toBe('14:53');
  expect(maskRaceTime('25:7', '')).toBe('25:7');
});

test('any time keyed in, with or without its colons, reads as that time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 86_399 }), seconds => {
      const written = formatTime(seconds);
      for (const keys of [written, written.replaceAll(':', '')]) {
        expect(parseTime(keyIn(keys))).toEqual({ ok: true, seconds });
      }
    }),
    { seed: 2027 },
  );
});

test.each([
  ['18:30', '18:30'],
  ['1830', '18:30'],
  ['18.30', '18:30'],
  ['630', '06:30'],
  ['6:05', '06:05'],
  ['18', '18:00'],
  ['6pm', '6pm'],
])('a start typed as %s is %s', (typed, time) => {
  expect(toClockTime(typed)).toBe(time);
});
