import { LRUCache } from 'lru-cache';

import type { Caller } from '../auth/caller';

const MAX_BYTES = 16 * 2 ** 20;

/**
 * Race logs as they were last sent. A log is read far more often than it changes,
 * and its version comes fresh from the database with every request, so a write
 * through any server is seen at once.
 */
export function createListCache() {
  const lists = new LRUCache<string, { version: number; json: Buffer }>({
    maxSize: MAX_BYTES,
    // A small buffer keeps alive the pool that it was cut from.
    sizeCalculation: ({ json }) => json.buffer.byteLength,
  });

  return async (
    { id, raceVersion: version }: Caller,
    readJson: () => Promise<string>,
  ): Promise<Buffer> => {
    const kept = lists.get(id);
    if (kept?.version === version) {
      return kept.json;
    }
    const json = Buffer.from(await readJson());
    lists.set(id, { version, json });
    return json;
  };
}
