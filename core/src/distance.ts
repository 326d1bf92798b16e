export const KM_PER_MILE = 1.609344;
export const MIN_DISTANCE_KM = 0.1;
export const MAX_DISTANCE_KM = 250;

export const STANDARD_DISTANCES = [
  { label: '5K', km: 5 },
  { label: '10K', km: 10 },
  { label: 'Half', km: 21.0975 },
  { label: 'Marathon', km: 42.195 },
] as const;

export type DistanceUnit = 'km' | 'mi' | 'm';

export type DistanceReading =
  { ok: true; km: number } | { ok: false; message: string };

export const DISTANCE_RANGE_MESSAGE = `The distance must be between ${MIN_DISTANCE_KM} and ${MAX_DISTANCE_KM} km.`;

const KM_PER_UNIT = { km: 1, mi: KM_PER_MILE, m: 0.001 };

const UNIT_SPELLINGS: [RegExp, DistanceUnit][] = [
  [/^(k|kms?|kilomet(re|er)s?)$/, 'km'],
  [/^(mi|miles?)$/, 'mi'],
  [/^(m|met(re|er)s?)$/, 'm'],
];

const NAMED_DISTANCES: [RegExp, number][] = [
  [/^(half|1\/2|½)([ -]?marathon)?$/, 21.0975],
  [/^(full[ -]?)?marathon$/, 42.195],
];

/** Shifts the decimal text, since 1.15 * 10 is not 11.5 in binary. */
const toTenths = (km: number) => Math.round(Number(`${km}e1`));

const STANDARD_LABELS = new Map<number, string>(
  STANDARD_DISTANCES.map(({ km, label }) => [toTenths(km), label]),
);

/** Races with the same label compete for one PR. */
export function distanceLabel(km: number): string {
  const tenths = toTenths(km);
  return STANDARD_LABELS.get(tenths) ?? `${tenths / 10} km`;
}

function toKm(text: string, defaultUnit: DistanceUnit): number | undefined {
  const named = NAMED_DISTANCES.find(([spelling]) => spelling.test(text));
  if (named) {
    return named[1];
  }
  const [, amount, word] = /^(\d*[.,]?\d+)\s*([a-z]*)$/.exec(text) ?? [];
  const unit = word
    ? UNIT_SPELLINGS.find(([spelling]) => spelling.test(word))?.[1]
    : defaultUnit;
  if (!amount || !unit) {
    return undefined;
  }
  // No race is 1.5 metres long, so "1,500 m" groups thousands.
  const grouped = unit === 'm' && /^\d\d?[.,]\d{3}$/.test(amount);
  const value = Number(amount.replace(/[.,]/, grouped ? '' : '.'));
  return unit === 'km' ? value : Number((value * KM_PER_UNIT[unit]).toFixed(7));
}

export function parseDistance(
  typed: string,
  defaultUnit: DistanceUnit = 'km',
): DistanceReading {
  const km = toKm(typed.trim().toLowerCase(), defaultUnit);
  if (km === undefined) {
    return {
      ok: false,
      message: 'Enter a distance such as 7.5 km, 1500 m or 10 mi.',
    };
  }
  if (km < MIN_DISTANCE_KM || km > MAX_DISTANCE_KM) {
    return { ok: false, message: DISTANCE_RANGE_MESSAGE };
  }
  return { ok: true, km };
}
