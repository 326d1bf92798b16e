import type { ZodType } from 'zod';
import { create } from 'zustand';

import { isRefusal, messageOf } from '@/api/errors';
import { reportCrash } from '@/device/crashReports';
import { parseStored, storage } from '@/device/storage';

export interface Snapshot<T> {
  data?: T;
  /** Why the last load failed. `data` may still hold the answer before it. */
  error?: string;
}

interface Source<T, Arg> {
  load(arg: Arg): Promise<T>;
  /** Keeps the answer on the phone. For sources that take no argument. */
  cache?: { name: string; schema: ZodType<T> };
}

const NOTHING_YET = {};
const everyRemote: {
  open(cachePrefix: string | null): Promise<void>;
  refreshWatched(): void;
}[] = [];

const cachePrefixOf = (userId: string) => `cache.v1.${userId}.`;

/** Switches every remote to this account's cached answers, or empties them all. */
export async function openRemotes(userId: string | null) {
  const prefix = userId && cachePrefixOf(userId);
  await Promise.all(everyRemote.map(remote => remote.open(prefix)));
}

export const eraseCachedAnswers = (userId: string) =>
  storage.removeUnder(cachePrefixOf(userId));

export function refreshWatchedRemotes() {
  everyRemote.forEach(remote => remote.refreshWatched());
}

/** A store of the server's answers: the last one shows while the next loads. */
export function createRemote<T, Arg = void>({ load, cache }: Source<T, Arg>) {
  const useStore = create<Record<string, Snapshot<T>>>(() => ({}));
  const loads = new Map<string, { done: Promise<void>; again: boolean }>();
  const watched = new Set<{ arg: Arg }>();
  let cacheKey: string | null = null;

  const keyOf = (arg: Arg | void) => JSON.stringify(arg ?? null);
  const dataAt = (key: string) => useStore.getState()[key]?.data;

  function store(key: string, data: T) {
    useStore.setState({ [key]: { data } });
    if (cacheKey) {
      storage.set(cacheKey, JSON.stringify(data)).catch(reportCrash);
    }
  }

  /** An answer that left the server before a local change would undo it. */
  const overtaken = new Set<string>();

  async function loadOnce(arg: Arg, key: string) {
    overtaken.delete(key);
    try {
      const data = await load(arg);
      if (!overtaken.has(key)) {
        store(key, data);
      }
    } catch (error) {
      // What the server now refuses to show must not linger either.
      const data = isRefusal(error) ? undefined : dataAt(key);
      useStore.setState({ [key]: { data, error: messageOf(error) } });
    }
  }

  /** Never rejects. Calls made during a load share one more load after it. */
  function refresh(arg: Arg): Promise<void> {
    const key = keyOf(arg);
    const running = loads.get(key);
    if (running) {
      running.again = true;
      return running.done;
    }
    const run = { again: false, done: Promise.resolve() };
    loads.set(key, run);
    run.done = (async () => {
      do {
        run.again = false;
        await loadOnce(arg, key);
      } while (run.again || overtaken.has(key));
      loads.delete(key);
    })();
    return run.done;
  }

  function changeAt(key: string, edit: (data: T) => T) {
    const before = dataAt(key);
    const after = before && edit(before);
    if (after && after !== before) {
      overtaken.add(key);
      store(key, after);
    }
  }

  const remote = {
    refresh,
    subscribe: useStore.subscribe,
    peek: (arg: Arg) => dataAt(keyOf(arg)),
    peekAll: () =>
      Object.values(useStore.getState()).flatMap(({ data }) =>
        data ? [data] : [],
      ),

    useSnapshot: (arg: Arg): Snapshot<T> =>
      useStore(state => state[keyOf(arg)]) ?? NOTHING_YET,

    /** Takes an answer that came with the reply to a write. */
    put(arg: Arg, data: T) {
      overtaken.add(keyOf(arg));
      store(keyOf(arg), data);
    },

    change: (arg: Arg, edit: (data: T) => T) => changeAt(keyOf(arg), edit),

    changeAll(edit: (data: T) => T) {
      Object.keys(useStore.getState()).forEach(key => changeAt(key, edit));
    },

    /** Loads now, and on every `refreshWatched` until the returned function runs. */
    watch(arg: Arg) {
      const watcher = { arg };
      watched.add(watcher);
      void refresh(arg);
      return () => {
        watched.delete(watcher);
      };
    },

    refreshWatched() {
      const args = new Map([...watched].map(({ arg }) => [keyOf(arg), arg]));
      args.forEach(arg => refresh(arg));
    },

    async open(cachePrefix: string | null) {
      cacheKey = cache && cachePrefix ? cachePrefix + cache.name : null;
      const text = cacheKey && (await storage.get(cacheKey));
      const data = cache && parseStored(cache.schema, text);
      useStore.setState(data ? { [keyOf()]: { data } } : {}, true);
    },
  };
  everyRemote.push(remote);
  return remote;
}

export type Remote<T, Arg = void> = ReturnType<typeof createRemote<T, Arg>>;
