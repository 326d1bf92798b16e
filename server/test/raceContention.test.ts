// Two servers on one database, as when a runner's two phones reach different ones.
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { addRace, ok, raceFields, signUp } from './club';
import { scratchDatabase } from './process';
import { iso, NOW, startFrozen } from './support';

async function twoPhones() {
  const env = await scratchDatabase();
  const server = await startFrozen({ env });
  const phone = await signUp(server);
  // SQLite has one server, since its waiting for a lock would stall this process.
  const other = env.DATABASE_URL ? await startFrozen({ env }) : server;
  return { server, phones: [phone, phone.via(other)] };
}

test('a list shows every write at once, whichever server took it', async () => {
  const { server, phones } = await twoPhones();
  const [reader, writer] = phones;
  const names = async () =>
    (await ok(reader.get('/races'))).map(race => race.name);

  expect(await names()).toEqual([]);
  const { id } = await addRace(writer, { name: 'Added' });
  expect(await names()).toEqual(['Added']);
  expect(await ok((await signUp(server)).get('/races'))).toEqual([]);
  await ok(writer.put(`/races/${id}`, raceFields({ name: 'Edited' })));
  expect(await names()).toEqual(['Edited']);
  await ok(writer.delete(`/races/${id}`));
  expect(await names()).toEqual([]);
});

test('of writes sent all at once, the newest to each race stands, and the count stays right', async () => {
  const { server, phones } = await twoPhones();
  const writes = fc.uniqueArray(
    fc.record({
      race: fc.nat(2),
      phone: fc.nat(1),
      secondsAgo: fc.nat(99),
      deletes: fc.boolean(),
    }),
    { minLength: 2, maxLength: 12, selector: write => write.secondsAgo },
  );

  await fc.assert(
    fc.asyncProperty(writes, async planned => {
      const ids = [randomUUID(), randomUUID(), randomUUID()];
      await Promise.all(
        planned.map(({ race, phone, secondsAgo, deletes }) => {
          const change = {
            id: ids[race],
            updatedAt: iso(Date.parse(NOW) - 1000 * secondsAgo),
            race: deletes ? null : raceFields({ bib: String(secondsAgo) }),
          };
          return ok(phones[phone].post('/races/sync', { changes: [change] }));
        }),
      );

      const listed = await ok(phones[0].get('/races'));
      for (const [race, id] of ids.entries()) {
        const [newest] = planned
          .filter(write => write.race === race)
          .sort((a, b) => a.secondsAgo - b.secondsAgo);
        expect(listed.find(one => one.id === id)?.bib).toBe(
          newest?.deletes === false ? String(newest.secondsAgo) : undefined,
        );
      }
      expect(
        await server.db.selectFrom('users').select('raceCount').execute(),
      ).toEqual([{ raceCount: listed.length }]);
    }),
    { seed: 7, numRuns: 40 },
  );
});
