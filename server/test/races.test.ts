import {
  DAY_MS,
  MAX_RACES_PER_RUNNER,
  MINUTE_MS,
  raceOutcomeSchema,
  raceSchema,
} from '@running-club/core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { addRace, ok, raceFields } from './club';
import { dumpOf, iso, NOW, refused, freshClubPerTest } from './support';

const t = freshClubPerTest();
const list = (runner = t.runner) => ok(runner.get('/races'));
const prIds = async () =>
  (await list())
    .filter(race => race.isPr)
    .map(race => race.id)
    .sort();
const put = (id, fields = {}) =>
  t.runner.put(`/races/${id}`, raceFields(fields));
const sync = changes => t.runner.post('/races/sync', { changes });
const at = time => `2027-02-01T${time}:00.000Z`;

describe('personal records', () => {
  test('acceptance check 1: only the faster 5K is the PR', async () => {
    await addRace(t.runner, { officialTimeSec: 1500 });
    const faster = raceSchema.parse(
      await addRace(t.runner, { officialTimeSec: 1450 }),
    );
    expect(faster).toMatchObject({
      isPr: true,
      distanceLabel: '5K',
      paceSecPerKm: 290,
      isPublic: false,
      bib: '',
    });
    expect(await prIds()).toEqual([faster.id]);
  });

  test('acceptance check 2: deleting the PR hands it back', async () => {
    const slower = await addRace(t.runner, { officialTimeSec: 1500 });
    const faster = await addRace(t.runner, { officialTimeSec: 1450 });
    await ok(t.runner.delete(`/races/${faster.id}`));
    expect(await prIds()).toEqual([slower.id]);
  });

  test('moving a race to another distance recomputes both', async () => {
    const slower = await addRace(t.runner, { officialTimeSec: 1500 });
    const faster = await addRace(t.runner, {
      officialTimeSec: 1450,
      distanceKm: 5.04,
    });
    expect(await prIds()).toEqual([faster.id]);
    await ok(put(faster.id, { distanceKm: 8.05 }));
    expect(await prIds()).toEqual([slower.id, faster.id].sort());
  });

  test("a write's isPr agrees with the list's through every kind of tie", async () => {
    const writes = fc.record({
      id: fc.constantFrom(
        ...fc.sample(fc.uuid({ version: 4 }), { seed: 1, numRuns: 8 }),
      ),
      officialTimeSec: fc.constantFrom(1450, 1500),
      date: fc.constantFrom('2024-05-04', '2024-05-05'),
      distanceKm: fc.constantFrom(5, 10),
      elapsed: fc.constantFrom(0, 0, 0, 1),
    });
    for (const { id, elapsed, ...fields } of fc.sample(writes, {
      seed: 7,
      numRuns: 80,
    })) {
      t.server.clock.advance(elapsed);
      const written = await ok(put(id, fields));
      expect(await list()).toContainEqual(written);
    }
  });
});

describe('fields', () => {
  test('acceptance check 3: the time "25:7x" is refused', async () => {
    await refused(
      t.runner.post('/races', raceFields({ officialTimeSec: '25:7x' })),
      400,
      'officialTimeSec',
    );
    expect(await list()).toEqual([]);
  });

  test('the list is newest first, with text and distance as they were sent', async () => {
    const older = {
      name: `Côte d'Or "10" 🏃; --`,
      bib: '007',
      date: '2019-12-31',
      distanceKm: 16.09344,
    };
    await addRace(t.runner, older);
    await addRace(t.runner, { bib: 'F31' });
    expect(await list()).toMatchObject([{ bib: 'F31' }, older]);
  });

  test('a date may be the latest today on Earth, and no later', async () => {
    await addRace(t.runner, { date: '2027-02-02' });
    await refused(
      t.runner.post('/races', raceFields({ date: '2027-02-03' })),
      422,
      'date',
    );
  });

  test("another runner's race is not found, and untouched", async () => {
    const { manager } = t.club;
    const race = await addRace(manager);
    await refused(put(race.id, { name: 'Mine' }), 404);
    await refused(t.runner.post('/races', raceFields({ id: race.id })), 404);
    await refused(t.runner.delete(`/races/${race.id}`), 404);
    expect(
      await ok(sync([{ id: race.id, updatedAt: NOW, race: null }])),
    ).toMatchObject([{ refusal: { code: 'not_found' } }]);
    expect(await list(manager)).toEqual([race]);
  });

  test('of two runners who take one id at once, one gets it', async () => {
    const race = raceFields({ id: randomUUID() });
    const replies = await Promise.all([
      t.runner.post('/races', race),
      t.club.manager.post('/races', race),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 404]);
  });

  test('a full log takes edits, and a new race only after a delete', async () => {
    await t.server.db
      .updateTable('users')
      .set({ raceCount: MAX_RACES_PER_RUNNER - 2 })
      .execute();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => t.runner.post('/races', raceFields())),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([
      201, 201, 422, 422,
    ]);
    const [{ id }] = await list();
    await ok(put(id, { name: 'Edited' }));
    await ok(t.runner.delete(`/races/${id}`));
    await addRace(t.runner);
    await refused(put(randomUUID()), 422);
  });
});

describe('sync', () => {
  const id = randomUUID();
  const remove = time =>
    ok(t.runner.delete(`/races/${id}?updatedAt=${at(time)}`));

  test('a resent create makes no twin and undoes no edit or delete', async () => {
    const create = () => t.runner.post('/races', raceFields({ id }));
    const replies = await Promise.all([create(), create()]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 201]);
    await ok(put(id, { name: 'Edited' }));
    expect((await ok(create())).name).toBe('Edited');
    await ok(t.runner.delete(`/races/${id}`));
    expect((await ok(create())).deleted).toBe(true);
  });

  test('an older write is answered with what stands', async () => {
    await ok(put(id, { updatedAt: at('09:00') }));
    const standing = await ok(
      put(id, { name: 'Newer', updatedAt: '2027-02-01T12:05:00+02:00' }),
    );
    expect(standing).toMatchObject({
      createdAt: at('09:00'),
      updatedAt: at('10:05'),
    });
    expect(
      await ok(put(id, { name: 'Older', updatedAt: at('10:00') })),
    ).toEqual(standing);
    expect(await remove('10:00')).toEqual(standing);
  });

  test('an edit older than a delete stays deleted, and the marker keeps no details', async () => {
    await ok(
      put(id, { name: 'Secret Trail', bib: 'B77', updatedAt: at('09:00') }),
    );
    await remove('10:05');
    expect(await ok(put(id, { updatedAt: at('10:00') }))).toEqual({
      id,
      deleted: true,
      updatedAt: at('10:05'),
    });
    expect(await list()).toEqual([]);
    expect((await dumpOf(t.server)).races.join()).not.toMatch(
      /secret|B77|2024-05-04|:1500/i,
    );
  });

  test('an edit newer than a delete brings the race back', async () => {
    await ok(put(id, { updatedAt: at('09:00') }));
    await remove('10:00');
    await ok(put(id, { name: 'Back', updatedAt: at('10:05') }));
    expect(await list()).toMatchObject([
      { id, name: 'Back', createdAt: at('10:05') },
    ]);
  });

  test('a delete that overtakes its create still wins', async () => {
    await remove('10:05');
    expect((await ok(put(id, { updatedAt: at('10:00') }))).deleted).toBe(true);
  });

  test('a clock a year ahead does not beat a later edit', async () => {
    const ahead = await ok(
      put(id, { updatedAt: iso(Date.parse(NOW) + 365 * DAY_MS) }),
    );
    expect(ahead.updatedAt).toBe(NOW);
    t.server.clock.advance(MINUTE_MS);
    expect(
      (await ok(put(id, { name: 'Later', updatedAt: at('12:01') }))).name,
    ).toBe('Later');
  });

  test('a refused change holds back no other, and outcomes keep their order', async () => {
    const change = (race, changeId = randomUUID()) => ({
      id: changeId,
      updatedAt: NOW,
      race,
    });
    const outcomes = await ok(
      sync([
        change(raceFields(), id),
        change(raceFields({ name: '' })),
        change(raceFields({ date: '2030-01-01' })),
        change(null, id),
        change(raceFields({ name: 'Kept' })),
      ]),
    );
    expect(raceOutcomeSchema.array().parse(outcomes)).toEqual(outcomes);
    expect(outcomes).toMatchObject([
      { id, race: { name: 'Park 5K' } },
      { refusal: { fields: { name: expect.any(String) } } },
      { refusal: { fields: { date: expect.any(String) } } },
      { id, race: null },
      { race: { name: 'Kept' } },
    ]);
    expect(await list()).toMatchObject([{ name: 'Kept' }]);
  });

  test('500 of the longest changes go in one request, and 501 do not', async () => {
    const changes = Array.from({ length: 501 }, () => ({
      id: randomUUID(),
      updatedAt: NOW,
      race: raceFields({ name: '走'.repeat(80) }),
    }));
    await refused(sync(changes), 400, 'changes');
    expect(await ok(sync([]))).toEqual([]);
    await ok(sync(changes.slice(1)));
    expect(await list()).toHaveLength(500);
  });
});
