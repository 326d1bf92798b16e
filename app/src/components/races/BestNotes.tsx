import { formatPace, formatTime } from '@running-club/core';
import { FlatList, StyleSheet } from 'react-native';

import type { LoggedRace } from '@/stores/raceView';
import { space } from '@/style/shape';

import { StickyNote } from '../Notes';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const TILTS = [-2, 1.5, -1];

interface Props {
  bests: LoggedRace[];
  onOpen(raceId: string): void;
}

/** One sticky note per distance. */
export function BestNotes({ bests, onOpen }: Props) {
  return (
    <FlatList
      horizontal
      data={bests}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.notes}
      renderItem={({ item: race, index }) => (
        <Tappable onPress={() => onOpen(race.id)}>
          <StickyNote tilt={TILTS[index % TILTS.length]} style={styles.note}>
            <Text variant="caption">{race.distanceLabel} best</Text>
            <Text variant="figure">{formatTime(race.officialTimeSec)}</Text>
            <Text variant="tiny" tone="soft">
              {formatPace(race)}
            </Text>
          </StickyNote>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginVertical: -space.tight },
  notes: { gap: 12, paddingHorizontal: space.gutter, paddingVertical: 12 },
  note: { minWidth: 100 },
});
