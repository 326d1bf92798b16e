import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  formatMilePace,
  formatPace,
  isDoubtfulPace,
  likelyIntendedTime,
  parseDistance,
  parseTime,
} from '../src';

const run = (distance, time) => ({
  distanceKm: parseDistance(distance).km,
  officialTimeSec: parseTime(time).seconds,
});

test.each([
  ['5K', '24:59', '5:00/km'],
  ['5K', '20:50', '4:10/km'],
  ['Half', '1:54:08', '5:25/km'],
  ['Marathon', '2:48:27', '4:00/km'],
  ['10 mi', '53:37', '3:20/km'],
  ['5.04', '25:00', '4:58/km'],
])('%s in %s is %s', (distance, time, pace) => {
  expect(formatPace(run(distance, time))).toBe(pace);
});

test('the mile pace comes from the unrounded km pace', () => {
  expect(formatMilePace(run('10 mi', '53:37'))).toBe('5:22/mi');
});

test('a pace never shows 60 seconds', () => {
  const race = fc.record({
    distanceKm: fc.double({ min: 0.1, max: 250, noNaN: true }),
    officialTimeSec: fc.integer({ min: 1, max: 86_399 }),
  });
  fc.assert(
    fc.property(race, typed => {
      expect(formatPace(typed)).toMatch(/^\d+:[0-5]\d\/km$/);
    }),
    { seed: 2027 },
  );
});

test.each([
  ['5K', '1:40:00', false],
  ['5K', '1:40:01', true],
  ['1', '1:30', false],
  ['1', '1:29', true],
  ['3', '7:00', false],
  ['3', '6:59', true],
  ['2.9', '6:00', false],
])('%s in %s is doubtful: %s', (distance, time, doubtful) => {
  expect(isDoubtfulPace(run(distance, time))).toBe(doubtful);
});

test('a slipped unit has a likely reading; other doubts have none', () => {
  expect(likelyIntendedTime(run('Half', '1:45'))).toBe(6300);
  expect(likelyIntendedTime(run('5K', '22:40:00'))).toBe(1360);
  expect(likelyIntendedTime(run('5K', '9:00'))).toBeUndefined();
  expect(likelyIntendedTime(run('5K', '25:00'))).toBeUndefined();
});
