import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

const database = createAsyncStorage('running-club');

/** Android's SQLite takes at most 999 keys in one statement. */
const KEYS_PER_CALL = 900;

function inBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / KEYS_PER_CALL) },
    (_, n) => keys.slice(n * KEYS_PER_CALL, (n + 1) * KEYS_PER_CALL),
  );
}

async function keysUnder(prefix: string) {
  return (await database.getAllKeys()).filter(key => key.startsWith(prefix));
}

async function remove(keys: string[]) {
  await Promise.all(inBatches(keys).map(batch => database.removeMany(batch)));
}

export const storage = {
  get: (key: string) => database.getItem(key),
  set: (key: string, value: string) => database.setItem(key, value),
  setMany: (entries: Record<string, string>) => database.setMany(entries),
  remove,

  async valuesUnder(prefix: string): Promise<string[]> {
    const batches = await Promise.all(
      inBatches(await keysUnder(prefix)).map(batch => database.getMany(batch)),
    );
    return batches.flatMap(Object.values).filter(value => value !== null);
  },

  async removeUnder(prefix: string) {
    await remove(await keysUnder(prefix));
  },
};

/** Undefined when the text is missing or damaged. Only for what can be had again. */
export function parseStored<T>(schema: ZodType<T>, text: string | null) {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}

export type Storage = typeof storage;
