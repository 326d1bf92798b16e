import type { RaceFields } from '@running-club/core';
import { create, useStore } from 'zustand';

import { messageOf } from '@/api/errors';
import { racesApi } from '@/api/races';
import { serverClock } from '@/api/serverClock';
import { newId } from '@/device/ids';
import { storage } from '@/device/storage';

import { useConnection } from './connection';
import { createRaceLog, type RaceLogState } from './raceLog';
import { createRemote } from './remote';

export const raceLog = createRaceLog({
  storage,
  server: racesApi,
  now: serverClock.now,
});

export const useRaceLog = <T>(select: (state: RaceLogState) => T) =>
  useStore(raceLog.store, select);

export const useRace = (id: string | undefined) =>
  useRaceLog(({ races }) => (id ? races.find(r => r.id === id) : undefined));

/** Why the last exchange with the server failed, if it did. */
export const useRaceSync = create<{ error?: string }>(() => ({}));

const noteOutcome = (exchange: Promise<void>) =>
  exchange.then(
    () => useRaceSync.setState({ error: undefined }),
    error => useRaceSync.setState({ error: messageOf(error) }),
  );

export const syncRaces = () => noteOutcome(raceLog.sync());

/** Resolves once the edits are safe on the phone. Sending goes on behind. */
export async function editRaces(
  edits: { id: string; race: RaceFields | null }[],
) {
  await raceLog.edit(edits);
  // Offline, reconnecting sends them.
  if (useConnection.getState().online) {
    void noteOutcome(raceLog.sendEdits());
  }
}

export const addRaces = (races: RaceFields[]) =>
  editRaces(races.map(race => ({ id: newId(), race })));

export const groupResults = createRemote({ load: racesApi.groupResults });

export const groupRaces = createRemote({ load: racesApi.groupRaces });
