import { searchKey, type DistanceUnit } from '@running-club/core';

/** Each field's known headers, the most telling first. */
const KNOWN_HEADERS = {
  name: 'racename race eventname event activityname title name course',
  date: 'racedate date eventdate rundate activitydate startdate datum fecha day',
  distance: 'distance racedistance dist distanz length',
  time: 'officialtime chiptime nettime finishtime time racetime result guntime elapsedtime duration movingtime zeit temps',
  bib: 'bib bibnumber bibno racenumber raceno startnumber startnummer dossard',
  activity: 'activitytype sport sporttype',
  isPublic: 'public ispublic',
};

export type ColumnRole = keyof typeof KNOWN_HEADERS;

/** The column of each role; -1 where there is none. */
export type Columns = Record<ColumnRole, number>;

export type HeaderUnit = DistanceUnit | 'seconds' | 'minutes';

const UNITS: [RegExp, HeaderUnit][] = [
  [/^(kms?|kilomet(re|er)s)$/, 'km'],
  [/^(mi|miles)$/, 'mi'],
  [/^(m|met(re|er)s)$/, 'm'],
  [/^(s|secs?|seconds)$/, 'seconds'],
  [/^(mins?|minutes)$/, 'minutes'],
];

/** "Distance (km)" and "distanceKm" are both `distance`, in km. */
export function readHeader(header = ''): { key: string; unit?: HeaderUnit } {
  const words = header
    .slice(0, 100)
    .replace(/\(?\b(h+:)?mm?:ss\b\)?/i, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(/[^\p{L}\p{M}]+/u)
    .map(searchKey)
    .filter(word => word && word !== 'in');
  const unit = UNITS.find(([spelling]) =>
    spelling.test(words.at(-1) ?? ''),
  )?.[1];
  const key = (unit ? words.slice(0, -1) : words).join('');
  const subject =
    unit === 'seconds' || unit === 'minutes' ? 'time' : 'distance';
  return { key: key || (unit ? subject : ''), unit };
}

export function recogniseColumns(headers: string[]): Columns {
  const keys = headers.map(header => readHeader(header).key);
  const columnOf = (known: string) =>
    known
      .split(' ')
      .map(key => keys.indexOf(key))
      .find(column => column >= 0) ?? -1;
  return Object.fromEntries(
    Object.entries(KNOWN_HEADERS).map(([role, known]) => [
      role,
      columnOf(known),
    ]),
  ) as Columns;
}
