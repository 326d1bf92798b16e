import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceLabel, parseDistance } from '../src';

test.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  ['7.5 km', 7.5],
  ['1500 m', 1.5],
  ['1,500m', 1.5],
  ['10 mi', 16.09344],
  ['10 Miles', 16.09344],
  ['10K', 10],
  ['Half', 21.0975],
  ['half marathon', 21.0975],
  ['MARATHON', 42.195],
  ['0.1', 0.1],
  ['250', 250],
])('"%s" is %f km', (typed, km) => {
  expect(parseDistance(typed)).toEqual({ ok: true, km });
});

test.each(['', 'far', '5 furlongs', '-5', '0.09', '250.1', '10 m', '1.2.3'])(
  '"%s" is refused',
  typed => {
    expect(parseDistance(typed).ok).toBe(false);
  },
);

test.each([
  [8.05, '8.1 km'],
  [8.14, '8.1 km'],
  [1.15, '1.2 km'],
  [12, '12 km'],
  [16.09344, '16.1 km'],
  [4.95, '5K'],
  [5.049, '5K'],
  [5.05, '5.1 km'],
  [9.96, '10K'],
  [21.1, 'Half'],
  [21.0975, 'Half'],
  [42.2, 'Marathon'],
])('%f km is labelled %s', (km, label) => {
  expect(distanceLabel(km)).toBe(label);
});

test('labels round half up in decimal, and read back as the same label', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 250_000 }), metres => {
      const label = distanceLabel(metres / 1000);
      expect(label).toBe(distanceLabel(Math.floor((metres + 50) / 100) / 10));
      expect(distanceLabel(parseDistance(label).km)).toBe(label);
    }),
    { seed: 2027, numRuns: 2000 },
  );
});
