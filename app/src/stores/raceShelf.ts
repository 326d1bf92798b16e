import type { RaceChange, StoredRace } from '@running-club/core';

import type { Storage } from '@/device/storage';

/** An edit that the server has not yet taken. */
export interface QueuedEdit extends RaceChange {
  createdAt: string;
  /** Why the server refused it. It is not sent again until the runner edits it. */
  refusal?: string;
}

/**
 * Records by id, in memory and in storage. Each has a key of its own, so one
 * save writes one small value however long the log is.
 */
class Shelf<T extends { id: string }> {
  readonly records = new Map<string, T>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  async load() {
    for (const text of await this.storage.valuesUnder(this.prefix)) {
      const record: T = JSON.parse(text);
      this.records.set(record.id, record);
    }
  }

  async put(records: T[]) {
    if (records.length > 0) {
      await this.storage.setMany(
        Object.fromEntries(
          records.map(item => [this.prefix + item.id, JSON.stringify(item)]),
        ),
      );
      records.forEach(record => this.records.set(record.id, record));
    }
  }

  async drop(ids: string[]) {
    await this.storage.remove(ids.map(id => this.prefix + id));
    ids.forEach(id => this.records.delete(id));
  }

  erase() {
    return this.storage.removeUnder(this.prefix);
  }
}

/**
 * One account's races on this phone: what the server last confirmed, and the
 * edits on top. `v1` is the format; a new one needs a migration from it here.
 */
export async function openRaceShelves(storage: Storage, userId: string) {
  const confirmed = new Shelf<StoredRace>(storage, `races.v1.${userId}.race.`);
  const outbox = new Shelf<QueuedEdit>(storage, `races.v1.${userId}.edit.`);
  await Promise.all([confirmed.load(), outbox.load()]);
  return { confirmed, outbox };
}

export type RaceShelves = Awaited<ReturnType<typeof openRaceShelves>>;
