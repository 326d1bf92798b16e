import {
  bestFirst,
  distanceLabel,
  formatPace,
  isDoubtfulPace,
  type Performance,
  type RaceFields,
} from '@running-club/core';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useRaceLog } from '@/stores/races';
import type { LoggedRace } from '@/stores/raceView';
import { space } from '@/style/shape';
import { readPerformance, type RaceFormValues } from '@/utils/raceForm';
import { marginInWords } from '@/utils/raceWords';
import { maskRaceTime } from '@/utils/typedTime';

import { keyboards, TextField } from '../form/TextField';
import { StickyNote } from '../Notes';
import { PopIn } from '../PopIn';
import { Text } from '../Text';

interface Props {
  control: Control<RaceFormValues, unknown, RaceFields>;
  /** The race being edited, which doesn't compete with itself. */
  editing?: LoggedRace;
}

function recordNews(
  typed: Performance,
  log: LoggedRace[],
  editing?: LoggedRace,
) {
  const label = distanceLabel(typed.distanceKm);
  const unchanged =
    editing?.distanceLabel === label &&
    editing.officialTimeSec === typed.officialTimeSec;
  if (unchanged || isDoubtfulPace(typed)) {
    return undefined;
  }
  const [best] = log
    .filter(race => race.distanceLabel === label && race.id !== editing?.id)
    .sort(bestFirst);
  if (!best) {
    return `Your first ${label}, so that's your PR!`;
  }
  const margin = best.officialTimeSec - typed.officialTimeSec;
  return margin > 0
    ? `That's a new ${label} PR, by ${marginInWords(margin)}!`
    : undefined;
}

/** The official time, with its pace and any new PR shown while it is typed. */
export function RaceTimeField({ control, editing }: Props) {
  const [time, distance, customDistance] = useWatch({
    control,
    name: ['time', 'distance', 'customDistance'],
  });
  const log = useRaceLog(state => state.races);
  const typed = readPerformance({ time, distance, customDistance });
  const news = typed && recordNews(typed, log, editing);
  return (
    <>
      <TextField
        control={control}
        name="time"
        label="Official time"
        variant="title"
        placeholder="h:mm:ss"
        hint={time ? undefined : 'Just the digits: 2410 is 24:10.'}
        mask={maskRaceTime}
        trailing={
          typed && (
            <Text tone="soft" maxScale={1.3}>
              {formatPace(typed)}
            </Text>
          )
        }
        {...keyboards.digits}
      />
      {news && (
        <PopIn>
          <StickyNote aria-live="polite" style={styles.news}>
            <Text variant="caption" centered>
              {news}
            </Text>
          </StickyNote>
        </PopIn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  news: {
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: 12,
  },
});
