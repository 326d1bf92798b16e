import { countOf, formatTime, type Standing } from '@running-club/core';

import type { LoggedRace } from '@/stores/raceView';

import { fullDay, lengthOfDays } from './dates';

const NO_BREAK = '\u00a0';

/** "50 seconds", "2 min 5 s", "1 h 3 min". */
export function marginInWords(seconds: number): string {
  if (seconds < 60) {
    return countOf(seconds, 'second');
  }
  const parts = {
    h: Math.floor(seconds / 3600),
    min: Math.floor(seconds / 60) % 60,
    s: seconds % 60,
  };
  return Object.entries(parts)
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => `${amount}${NO_BREAK}${unit}`)
    .join(NO_BREAK);
}

const gap = (a: LoggedRace, b: LoggedRace) =>
  Math.abs(a.officialTimeSec - b.officialTimeSec);

const mention = (race: LoggedRace) =>
  `${formatTime(race.officialTimeSec)} at ${race.name}, ${fullDay(race.date)}`;

/** What a race means for the runner's PR at its distance. */
export function standingInWords(
  race: LoggedRace,
  standing: Standing<LoggedRace>,
) {
  const label = race.distanceLabel;
  if (standing.kind === 'record') {
    const { previous } = standing;
    return {
      title: `Your ${label} record`,
      caption: previous
        ? `${marginInWords(gap(race, previous))} faster than your last best`
        : 'The time to beat',
      detail: previous && `It beat ${mention(previous)}.`,
    };
  }
  const behind = gap(race, standing.record);
  const detail = `Your record is ${mention(standing.record)}.`;
  if (standing.kind === 'former') {
    return {
      title: `A former ${label} record`,
      caption: `It stood for ${lengthOfDays(standing.stoodDays)}`,
      detail,
    };
  }
  return {
    title: `Against your ${label} record`,
    caption: behind
      ? `${marginInWords(behind)} off your best`
      : 'Equal to your best, which came first',
    detail,
  };
}
