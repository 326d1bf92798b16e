import { lasting, untilKilled } from './lasting';

/** Set `failure` to an error, and every call rejects with it. */
export const encryptedStorage = lasting('encryptedStorage', () => ({
  items: new Map(),
  failure: null,
}));

async function open() {
  if (encryptedStorage.failure) {
    throw encryptedStorage.failure;
  }
  return encryptedStorage.items;
}

export const library = {
  default: untilKilled({
    getItem: async key => (await open()).get(key) ?? null,
    setItem: async (key, value) => (await open()).set(key, value),
    removeItem: async key => (await open()).delete(key),
  }),
};
