import {
  distanceLabel,
  nameKey,
  paceSecPerKm,
  type Race,
  type RaceFields,
} from '@running-club/core';

import { toFlag, type RaceRow } from '../db/schema';

type Details = Omit<RaceRow, 'id' | 'userId' | 'createdAt' | 'updatedAt'>;

export const DELETED_DETAILS: Details = {
  deleted: 1,
  name: '',
  nameKey: '',
  date: '',
  distanceKm: 0,
  distanceLabel: '',
  officialTimeSec: 0,
  bib: '',
  isPublic: 0,
};

export function toDetails(race: RaceFields): Details {
  return {
    deleted: 0,
    name: race.name,
    nameKey: nameKey(race.name),
    date: race.date,
    distanceKm: race.distanceKm,
    distanceLabel: distanceLabel(race.distanceKm),
    officialTimeSec: race.officialTimeSec,
    bib: race.bib,
    isPublic: toFlag(race.isPublic),
  };
}

export function toRace(
  row: Omit<RaceRow, 'userId' | 'deleted' | 'nameKey'>,
  userId: string,
  isPr: boolean,
): Race {
  return {
    id: row.id,
    userId,
    name: row.name,
    date: row.date,
    distanceKm: row.distanceKm,
    distanceLabel: row.distanceLabel,
    officialTimeSec: row.officialTimeSec,
    paceSecPerKm: paceSecPerKm(row),
    bib: row.bib,
    isPublic: row.isPublic === 1,
    isPr,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}
