import { KM_PER_MILE } from './distance';
import { formatMinutes, MAX_TIME_SEC } from './time';

export interface Performance {
  distanceKm: number;
  officialTimeSec: number;
}

export function paceSecPerKm(race: Performance): number {
  return Math.round(race.officialTimeSec / race.distanceKm);
}

export function formatPace(race: Performance): string {
  return `${formatMinutes(paceSecPerKm(race))}/km`;
}

export function formatMilePace(race: Performance): string {
  const seconds = (race.officialTimeSec / race.distanceKm) * KM_PER_MILE;
  return `${formatMinutes(Math.round(seconds))}/mi`;
}

export function isDoubtfulPace(race: Performance): boolean {
  const pace = race.officialTimeSec / race.distanceKm;
  return pace > 1200 || pace < (race.distanceKm >= 3 ? 140 : 90);
}

/**
 * The believable time behind a doubtful one whose units slipped a place:
 * 1:45 for 1:45:00, or a spreadsheet's 22:40:00 for 22:40.
 */
export function likelyIntendedTime(race: Performance): number | undefined {
  if (!isDoubtfulPace(race)) {
    return undefined;
  }
  return [race.officialTimeSec * 60, race.officialTimeSec / 60].find(
    officialTimeSec =>
      Number.isInteger(officialTimeSec) &&
      officialTimeSec <= MAX_TIME_SEC &&
      !isDoubtfulPace({ distanceKm: race.distanceKm, officialTimeSec }),
  );
}
