import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { createRaceLog } from '@/stores/raceLog';

import { ok, raceFields, signUp } from '../../server/test/club';
import { withRealServer } from './support/realServer';

const server = withRealServer();

function createPhone(runner) {
  const items = new Map();
  const storage = {
    setMany: async entries =>
      Object.entries(entries).forEach(entry => items.set(...entry)),
    remove: async keys => keys.forEach(key => items.delete(key)),
    valuesUnder: async prefix =>
      [...items]
        .filter(([key]) => key.startsWith(prefix))
        .map(([, value]) => value),
  };
  const phone = {
    losesReplies: false,
    restart() {
      const sync = async changes => {
        const outcomes = await ok(runner.post('/races/sync', { changes }));
        if (phone.losesReplies) {
          throw new Error('The reply was lost');
        }
        return outcomes;
      };
      const list = () => ok(runner.get('/races'));
      phone.log = createRaceLog({
        storage,
        server: { sync, list },
        now: Date.now,
      });
      return phone.log.open(runner.id);
    },
  };
  return phone;
}

const timesOf = races =>
  races.map(race => [race.id, race.officialTimeSec]).sort();
const fields = officialTimeSec =>
  raceFields({ officialTimeSec, bib: '', isPublic: false });

test('three phones converge on the latest edits, through lost replies and restarts', async () => {
  const step = fc.record({
    phone: fc.nat(2),
    race: fc.nat(2),
    action: fc.constantFrom(
      'save',
      'save',
      'delete',
      'sync',
      'lose',
      'restart',
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async steps => {
        const runner = await signUp(server);
        const phones = [0, 1, 2].map(() => createPhone(runner));
        await Promise.all(phones.map(phone => phone.restart()));
        const ids = [0, 1, 2].map(() => randomUUID());
        const latest = new Map();

        for (const [n, { action, ...on }] of steps.entries()) {
          const phone = phones[on.phone];
          const id = ids[on.race];
          // No two edits share a millisecond, so "latest" has one meaning.
          await pause(3);
          if (action === 'save' || action === 'delete') {
            const race = action === 'save' ? fields(1500 + n) : null;
            await phone.log.edit([{ id, race }]);
            latest.set(id, race && { id, ...race });
          } else if (action === 'restart') {
            await phone.restart();
          } else {
            phone.losesReplies = action === 'lose';
            await Promise.allSettled([phone.log.sync()]);
            phone.losesReplies = false;
          }
        }
        for (const phone of [...phones, ...phones]) {
          await phone.log.sync();
        }
        const expected = timesOf([...latest.values()].filter(Boolean));
        expect(timesOf(await ok(runner.get('/races')))).toEqual(expected);
        for (const { log } of phones) {
          expect(timesOf(log.store.getState().races)).toEqual(expected);
          expect(log.store.getState().unsentCount).toBe(0);
        }
      },
    ),
    { seed: 2027, numRuns: 20 },
  );
}, 120_000);

test('a refused edit keeps its reason while the rest go through, even during a refresh', async () => {
  const runner = await signUp(server);
  const phone = createPhone(runner);
  await phone.restart();
  const refresh = phone.log.sync();
  await phone.log.edit([
    { id: randomUUID(), race: { ...fields(1400), date: '2199-01-01' } },
    { id: randomUUID(), race: fields(1500) },
  ]);
  await refresh;
  await phone.log.sync();

  expect(phone.log.store.getState().races).toMatchObject([
    { officialTimeSec: 1400, refusal: expect.stringContaining('future') },
    { officialTimeSec: 1500, unsent: false },
  ]);
});
