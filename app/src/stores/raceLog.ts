import {
  editStamp,
  MAX_SYNC_CHANGES,
  type RaceChange,
  type RaceFields,
  type RaceOutcome,
  type StoredRace,
} from '@running-club/core';
import { createStore } from 'zustand/vanilla';

import { createQueue } from '@/device/queue';
import type { Storage } from '@/device/storage';

import {
  openRaceShelves,
  type QueuedEdit,
  type RaceShelves,
} from './raceShelf';
import { EMPTY_VIEW, viewOf, type RaceView } from './raceView';

interface Surroundings {
  storage: Storage;
  server: {
    list(): Promise<StoredRace[]>;
    sync(changes: RaceChange[]): Promise<RaceOutcome[]>;
  };
  now(): number;
}

export interface RaceLogState extends RaceView {
  /** False until the server has answered once since the account was opened. */
  heardFromServer: boolean;
}

const sameVersion = (a: StoredRace, b: StoredRace | undefined) =>
  JSON.stringify(a) === JSON.stringify(b);

/**
 * The offline race log. Edits go to storage first and to the server later.
 * The server's answers replace only what it had confirmed before, never an
 * unsent edit, and calls run one at a time so that no answer is out of date.
 */
export function createRaceLog({ storage, server, now }: Surroundings) {
  const CLOSED = { ...EMPTY_VIEW, heardFromServer: false };
  const store = createStore<RaceLogState>(() => CLOSED);
  const inWriteOrder = createQueue();
  const inCallOrder = createQueue();
  let opened: RaceShelves | undefined;

  /** Does nothing once the account that `shelves` belong to has been closed. */
  function write(
    shelves: RaceShelves | undefined,
    change: (shelves: RaceShelves) => Promise<void>,
  ) {
    return inWriteOrder(async () => {
      if (shelves && shelves === opened) {
        await change(shelves);
        store.setState(viewOf(shelves));
      }
    });
  }

  function settle(sent: QueuedEdit[], outcomes: RaceOutcome[]) {
    return async ({ confirmed, outbox }: RaceShelves) => {
      const standing: StoredRace[] = [];
      const deleted: string[] = [];
      const taken: string[] = [];
      const refused: QueuedEdit[] = [];
      outcomes.forEach((outcome, index) => {
        const edit = outbox.records.get(outcome.id);
        // The runner may have edited the race again while this was under way.
        const isLatest = edit && edit === sent[index];
        if ('refusal' in outcome) {
          if (isLatest) {
            refused.push({ ...edit, refusal: outcome.refusal.message });
          }
          return;
        }
        if (outcome.race) {
          standing.push(outcome.race);
        } else {
          deleted.push(outcome.id);
        }
        if (isLatest) {
          taken.push(outcome.id);
        }
      });
      // The outbox changes last: a crash before that only sends the edits again.
      await Promise.all([confirmed.put(standing), confirmed.drop(deleted)]);
      await Promise.all([outbox.put(refused), outbox.drop(taken)]);
    };
  }

  async function push(shelves: RaceShelves) {
    while (shelves === opened) {
      const batch = [...shelves.outbox.records.values()]
        .filter(edit => !edit.refusal)
        .slice(0, MAX_SYNC_CHANGES);
      if (batch.length === 0) {
        return;
      }
      const outcomes = await server.sync(
        batch.map(({ id, updatedAt, race }) => ({ id, updatedAt, race })),
      );
      await write(shelves, settle(batch, outcomes));
    }
  }

  async function pull(shelves: RaceShelves) {
    const races = await server.list();
    const { records } = shelves.confirmed;
    const listed = new Set(races.map(race => race.id));
    const changed = races.filter(r => !sameVersion(r, records.get(r.id)));
    const gone = [...records.keys()].filter(id => !listed.has(id));
    if (changed.length + gone.length > 0) {
      await write(shelves, async ({ confirmed }) => {
        await Promise.all([confirmed.put(changed), confirmed.drop(gone)]);
      });
    }
    if (shelves === opened) {
      store.setState({ heardFromServer: true });
    }
  }

  function talk(...steps: ((shelves: RaceShelves) => Promise<void>)[]) {
    const shelves = opened;
    return inCallOrder(async () => {
      for (const step of steps) {
        if (shelves && shelves === opened) {
          await step(shelves);
        }
      }
    });
  }

  return {
    store,

    open: (userId: string) =>
      inWriteOrder(async () => {
        opened = await openRaceShelves(storage, userId);
        store.setState({ ...CLOSED, ...viewOf(opened) });
      }),

    close: ({ keepUnsent }: { keepUnsent: boolean }) =>
      inWriteOrder(async () => {
        const shelves = opened;
        opened = undefined;
        store.setState(CLOSED);
        await shelves?.confirmed.erase();
        if (!keepUnsent) {
          await shelves?.outbox.erase();
        }
      }),

    /** Resolves once the edits are in storage. A null `race` deletes. */
    edit: (edits: { id: string; race: RaceFields | null }[]) =>
      write(opened, ({ confirmed, outbox }) =>
        outbox.put(
          edits.map(({ id, race }) => {
            const base = outbox.records.get(id) ?? confirmed.records.get(id);
            const stamp = editStamp(now(), base && Date.parse(base.updatedAt));
            const updatedAt = new Date(stamp).toISOString();
            const createdAt = base?.createdAt ?? updatedAt;
            return { id, race, createdAt, updatedAt };
          }),
        ),
      ),

    discardEdit: (id: string) =>
      write(opened, ({ outbox }) => outbox.drop([id])),

    sendEdits: () => talk(push),

    sync: () => talk(push, pull),
  };
}
