import { lasting, untilKilled } from './lasting';

/** Set `failure` to an error, and every write rejects with it. */
export const asyncStorage = lasting('asyncStorage', () => ({
  items: new Map(),
  failure: null,
}));

function writable() {
  if (asyncStorage.failure) {
    throw asyncStorage.failure;
  }
  return asyncStorage.items;
}

const store = untilKilled({
  getItem: async key => asyncStorage.items.get(key) ?? null,
  getAllKeys: async () => [...asyncStorage.items.keys()],
  getMany: async keys =>
    Object.fromEntries(
      keys.map(key => [key, asyncStorage.items.get(key) ?? null]),
    ),
  setItem: (key, value) => store.setMany({ [key]: value }),
  setMany: async entries =>
    Object.entries(entries).forEach(entry => writable().set(...entry)),
  removeItem: key => store.removeMany([key]),
  removeMany: async keys => keys.forEach(key => writable().delete(key)),
});

export const library = { default: store, createAsyncStorage: () => store };
