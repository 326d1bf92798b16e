import {
  groupRaceSchema,
  groupResultSchema,
  raceOutcomeSchema,
  storedRaceSchema,
  type GroupResultsQuery,
  type RaceChange,
} from '@running-club/core';

import { get, post } from '.';

const raceList = storedRaceSchema.array();
const outcomeList = raceOutcomeSchema.array();
const groupResultList = groupResultSchema.array();
const groupRaceList = groupRaceSchema.array();

export const racesApi = {
  list: () => get(raceList, '/races'),
  sync: (changes: RaceChange[]) =>
    post(outcomeList, '/races/sync', { changes }),
  groupResults: (query: GroupResultsQuery) =>
    get(groupResultList, '/group-results', query),
  groupRaces: () => get(groupRaceList, '/group-results/races'),
};
