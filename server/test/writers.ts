import { expect } from 'vitest';

import { ok, raceFields, type Person } from './club';

/** Adds races on several connections, until stopped or until the server is gone. */
export function keepAddingRaces(runner: Person, connections = 8) {
  const acknowledged: string[] = [];
  const refusals = new Set<number>();
  let stopped = false;

  async function write() {
    while (!stopped) {
      const { status, body } = await runner.post('/races', raceFields());
      if (status === 201) {
        acknowledged.push(body.id);
      } else {
        refusals.add(status);
      }
    }
  }
  const writers = Promise.allSettled(
    Array.from({ length: connections }, write),
  );

  return {
    acknowledged,
    refusals,
    async untilMore(count: number) {
      const target = acknowledged.length + count;
      await expect
        .poll(() => acknowledged.length, { timeout: 20_000, interval: 1 })
        .toBeGreaterThanOrEqual(target);
    },
    async stop() {
      stopped = true;
      await writers;
    },
  };
}

export async function expectRacesKept(runner: Person, ids: string[]) {
  const kept = new Set((await ok(runner.get('/races'))).map(race => race.id));
  expect(ids.length).toBeGreaterThan(0);
  expect(ids.filter(id => !kept.has(id))).toEqual([]);
}
