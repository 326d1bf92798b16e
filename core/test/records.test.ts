import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  looksLikeSameRace,
  personalBests,
  recordHistory,
  standingOf,
} from '../src';

const result = (id, date, officialTimeSec, more = {}) => ({
  id,
  date,
  officialTimeSec,
  distanceLabel: '5K',
  createdAt: '2027-01-01T00:00:00.000Z',
  ...more,
});
const prOf = (...races) => personalBests(races).get('5K').id;

test('ties go to the earlier date, then the earlier entry, then the lower id', () => {
  const later = { createdAt: '2027-01-02T00:00:00.000Z' };
  expect(
    prOf(
      result('a', '2026-05-02', 1500),
      result('b', '2026-05-01', 1500, later),
    ),
  ).toBe('b');
  expect(
    prOf(
      result('a', '2026-05-01', 1500, later),
      result('b', '2026-05-01', 1500),
    ),
  ).toBe('b');
  expect(
    prOf(result('b', '2026-05-01', 1500), result('a', '2026-05-01', 1500)),
  ).toBe('a');
});

test('a race is the record, a former record, or behind it', () => {
  const first = result('first', '2026-01-01', 1595);
  const slow = result('slow', '2026-02-01', 1700);
  const best = result('best', '2026-03-02', 1450);
  const equal = result('equal', '2026-04-01', 1450);
  const history = recordHistory([equal, best, slow, first], '5K');

  expect(history).toEqual([first, best]);
  expect(standingOf(best, history)).toEqual({
    kind: 'record',
    previous: first,
  });
  expect(standingOf(first, history)).toEqual({
    kind: 'former',
    beatenBy: best,
    stoodDays: 60,
    record: best,
  });
  expect(standingOf(slow, history)).toEqual({ kind: 'behind', record: best });
  expect(standingOf(equal, history)).toEqual({ kind: 'behind', record: best });
});

test('each distance has one PR: its fastest, in any order, and the end of its history', () => {
  const log = fc
    .array(
      fc.tuple(
        fc.nat(5),
        fc.integer({ min: 1200, max: 1205 }),
        fc.constantFrom('5K', '10K', '8.1 km'),
      ),
    )
    .map(rows =>
      rows.map(([day, time, distanceLabel], n) =>
        result(`race ${n}`, addDays('2026-01-01', day), time, {
          distanceLabel,
        }),
      ),
    );
  fc.assert(
    fc.property(log, races => {
      const bests = personalBests(races);
      expect(bests).toEqual(personalBests(races.toReversed()));
      for (const { distanceLabel, officialTimeSec } of races) {
        expect(bests.get(distanceLabel).officialTimeSec).toBeLessThanOrEqual(
          officialTimeSec,
        );
        expect(recordHistory(races, distanceLabel).at(-1)).toBe(
          bests.get(distanceLabel),
        );
      }
    }),
    { seed: 2027 },
  );
});

test('a duplicate has the same day and distance, and the same time or name', () => {
  const race = {
    name: 'Mill Lane',
    date: '2026-03-21',
    distanceKm: 5,
    officialTimeSec: 1488,
  };
  const isTwin = change => looksLikeSameRace(race, { ...race, ...change });

  expect(isTwin({ name: 'Saturday run', distanceKm: 5.02 })).toBe(true);
  expect(isTwin({ name: 'MILL  lane', officialTimeSec: 1490 })).toBe(true);
  expect(isTwin({ name: 'Evening relay', officialTimeSec: 1490 })).toBe(false);
  expect(isTwin({ date: '2026-03-28' })).toBe(false);
  expect(isTwin({ distanceKm: 10 })).toBe(false);
});
