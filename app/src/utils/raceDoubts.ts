import {
  distanceLabel,
  formatPace,
  formatTime,
  isDoubtfulPace,
  likelyIntendedTime,
  looksLikeSameRace,
  type RaceFields,
} from '@running-club/core';

import { ask, type Answer } from '@/stores/question';
import type { LoggedRace } from '@/stores/raceView';

import { fullDay } from './dates';

function askAboutPace(race: RaceFields) {
  const typed = formatTime(race.officialTimeSec);
  const likely = likelyIntendedTime(race);
  const keep: Answer<RaceFields> = { label: `Keep ${typed}`, value: race };
  const correction: Answer<RaceFields> | undefined = likely
    ? {
        label: `Use ${formatTime(likely)}`,
        value: { ...race, officialTimeSec: likely },
        look: 'primary',
      }
    : undefined;
  return ask({
    title: likely
      ? `Did you mean ${formatTime(likely)}?`
      : 'Is that time right?',
    message: `${distanceLabel(race.distanceKm)} in ${typed} is a pace of ${formatPace(race)}.`,
    answers: correction ? [correction, keep] : [keep],
    dismiss: 'Go back',
  });
}

function askAboutTwin(race: RaceFields, twin: LoggedRace) {
  return ask({
    title: 'Already in your log?',
    message: `You have ${twin.name} on ${fullDay(twin.date)}, in ${formatTime(twin.officialTimeSec)}.`,
    answers: [{ label: 'Save it anyway', value: race }],
    dismiss: 'Go back',
  });
}

/**
 * Asks about a doubtful pace and an apparent duplicate, unless the runner
 * accepted them when saving `before`. Resolves with the race to save, if any.
 */
export async function settleDoubts(
  typed: RaceFields,
  before: LoggedRace | undefined,
  log: LoggedRace[],
): Promise<RaceFields | undefined> {
  const samePace =
    before?.officialTimeSec === typed.officialTimeSec &&
    before.distanceKm === typed.distanceKm;
  const race =
    isDoubtfulPace(typed) && !samePace ? await askAboutPace(typed) : typed;
  const twin =
    race &&
    log.find(
      other =>
        other.id !== before?.id &&
        looksLikeSameRace(race, other) &&
        !(before && looksLikeSameRace(before, other)),
    );
  return twin ? askAboutTwin(race, twin) : race;
}
