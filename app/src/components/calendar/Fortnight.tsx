import { addDays, UPCOMING_DAYS, weekdayOf } from '@running-club/core';
import { StyleSheet, View } from 'react-native';

import { space } from '@/style/shape';

import { Card } from '../Stack';
import { DayCell, WeekdayNames, type DayMarks } from './DayCell';

interface Props {
  today: string;
  marksOf(day: string): DayMarks;
  onPick(day: string): void;
}

export function Fortnight({ today, marksOf, onPick }: Props) {
  const days = Array.from({ length: UPCOMING_DAYS }, (_, n) =>
    addDays(today, n),
  );
  return (
    <Card gap={0} style={styles.card}>
      <WeekdayNames first={weekdayOf(today)} />
      <View style={styles.grid}>
        {days.map(day => (
          <View key={day} style={styles.day}>
            <DayCell day={day} onPress={onPick} {...marksOf(day)} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.tight, paddingTop: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: '14.28%' },
});
