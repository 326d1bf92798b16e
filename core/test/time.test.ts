import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatFullTime, formatTime, MAX_TIME_SEC, parseTime } from '../src';

const SEEDED = { seed: 2027 };
const anyTime = fc.integer({ min: 1, max: MAX_TIME_SEC });

describe('reading a time', () => {
  test.each([
    [1500, ['25:00', '0:25:00', '00:25:00', ' 25:00 ', '2500', '25.00', '25m']],
    [
      6330,
      ['1:45:30', '14530', '1h45m30s', '1.45.30', '1H 45min 30s', '014530'],
    ],
    [4530, ['75:30', '7530']],
    [1450, ['24:09.3', '24:09,3', '24:09.001', '24:10.0']],
    [86399, ['23:59:59']],
    [59, ['59', '0:59']],
  ])('%i seconds', (seconds, spellings) => {
    for (const typed of spellings) {
      expect(parseTime(typed), typed).toEqual({ ok: true, seconds });
    }
  });

  test.each([
    '25:7x',
    '25:7',
    '25:60',
    '1:60:00',
    '-5:00',
    '',
    '2560',
    '1:5:00',
    '25:00x',
    'DNF',
    '1:00:00:00',
    '24.09.3',
    '1e3',
    '1h75m',
  ])('"%s" is a format error', typed => {
    expect(parseTime(typed)).toMatchObject({ ok: false, reason: 'format' });
  });

  test.each(['0:00', '24:00:00', '23:59:59.1', '99999999999999999999:00'])(
    '"%s" is a range error',
    typed => {
      expect(parseTime(typed)).toMatchObject({ ok: false, reason: 'range' });
    },
  );

  test('every time reads back from how it is shown, with or without colons', () => {
    fc.assert(
      fc.property(anyTime, seconds => {
        for (const shown of [formatTime(seconds), formatFullTime(seconds)]) {
          expect(parseTime(shown)).toEqual({ ok: true, seconds });
          expect(parseTime(shown.replaceAll(':', ''))).toEqual({
            ok: true,
            seconds,
          });
        }
      }),
      SEEDED,
    );
  });

  test('a stray letter is never dropped', () => {
    const letter = fc.constantFrom(...'abcdefgijklnopqrtuvwxyz');
    fc.assert(
      fc.property(anyTime, letter, fc.nat(8), (seconds, stray, at) => {
        const shown = formatTime(seconds);
        expect(parseTime(shown.slice(0, at) + stray + shown.slice(at)).ok).toBe(
          false,
        );
      }),
      SEEDED,
    );
  });
});

test('a time under an hour shows no hours', () => {
  expect([1450, 3599, 3600, 5].map(formatTime)).toEqual([
    '24:10',
    '59:59',
    '1:00:00',
    '0:05',
  ]);
});
