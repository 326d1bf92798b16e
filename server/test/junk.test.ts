import { errorSchema } from '@running-club/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addressOf, buildScene, routeTable } from './routeTable';
import { startFrozen } from './support';

const AWKWARD = [
  ...[undefined, null, true, 0, -1, 1.5, 1e308, 2 ** 31, [], [null], {}],
  ...[
    '',
    ' ',
    '-',
    '\0',
    '\ud800',
    'a\r\nb',
    "'; --",
    '%_\\',
    '__proto__',
    'x'.repeat(3000),
  ],
  ...[
    '1900-01-01',
    '2199-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '24:00',
  ],
  '00000000-0000-0000-0000-000000000000',
];

const JUNK = [
  ...AWKWARD,
  ...fc.sample(fc.jsonValue(), { seed: 11, numRuns: 8 }),
];

/** Copies of `value` with one part, at any depth, or the whole replaced by junk. */
function corruptions(value: unknown): unknown[] {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  const blank = () => (Array.isArray(value) ? [] : {});
  return [
    ...JUNK,
    ...parts.flatMap(([key, part]) =>
      corruptions(part).map(junk =>
        Object.assign(blank(), value, { [key]: junk }),
      ),
    ),
  ];
}

test('junk in any part of any request never gives a 5xx', async () => {
  const server = await startFrozen({ env: { RATE_LIMITS: 'off' } });
  const scene = await buildScene(server);
  const { admin } = scene.club;
  await scene.club.addGroup('Admins', [admin]);

  for (const [route, { body, query }] of Object.entries(routeTable(scene))) {
    const ids = route.includes(':')
      ? ['x', '%00', '%E0%A4%A', '%27', 'x'.repeat(300)]
      : [];
    const attempts = [
      ...ids.map(id => ({ ...addressOf(route, scene, query, id), body })),
      ...(query ? corruptions(query).slice(JUNK.length) : []).map(junk => ({
        ...addressOf(route, scene, Object(junk)),
        body,
      })),
      ...(body ? corruptions(body) : []).map(junk => ({
        ...addressOf(route, scene, query),
        body: junk,
      })),
    ];
    for (const attempt of attempts) {
      const reply = await admin.send(
        attempt.method,
        attempt.path,
        attempt.body,
      );
      const label = JSON.stringify(attempt).slice(0, 400);
      expect.soft(reply.status, label).toBeLessThan(500);
      expect
        .soft(
          reply.status < 400 || errorSchema.safeParse(reply.body).success,
          label,
        )
        .toBe(true);
    }
  }
  expect((await admin.get('/reports')).status).toBe(200);
});
