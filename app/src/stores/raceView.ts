import {
  distanceLabel,
  newestFirst,
  personalBests,
  type StoredRace,
} from '@running-club/core';

import type { QueuedEdit, RaceShelves } from './raceShelf';

/** A race as the runner sees it, their unsent edit included. */
export interface LoggedRace extends StoredRace {
  distanceLabel: string;
  unsent: boolean;
  refusal?: string;
}

export interface RaceView {
  /** Newest first. */
  races: LoggedRace[];
  /** The PR of each distance label. */
  bests: Map<string, LoggedRace>;
  unsentCount: number;
}

export const EMPTY_VIEW: RaceView = {
  races: [],
  bests: new Map(),
  unsentCount: 0,
};

/** An unchanged record keeps its object, so its row doesn't render again. */
const shown = new WeakMap<StoredRace | QueuedEdit, LoggedRace>();

function show(race: StoredRace, edit?: QueuedEdit): LoggedRace {
  const logged = shown.get(edit ?? race) ?? {
    ...race,
    distanceLabel: distanceLabel(race.distanceKm),
    unsent: !!edit,
    refusal: edit?.refusal,
  };
  shown.set(edit ?? race, logged);
  return logged;
}

export function viewOf({ confirmed, outbox }: RaceShelves): RaceView {
  const races: LoggedRace[] = [];
  for (const race of confirmed.records.values()) {
    if (!outbox.records.has(race.id)) {
      races.push(show(race));
    }
  }
  for (const edit of outbox.records.values()) {
    const { id, race, createdAt, updatedAt, refusal } = edit;
    // A refused delete brings the race back, with the reason.
    const standing = refusal ? confirmed.records.get(id) : undefined;
    const edited = race ? { ...race, id, createdAt, updatedAt } : standing;
    if (edited) {
      races.push(show(edited, edit));
    }
  }
  races.sort(newestFirst);
  return {
    races,
    bests: personalBests(races),
    unsentCount: outbox.records.size,
  };
}
