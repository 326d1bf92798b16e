import { weekdayOf } from '@running-club/core';
import { StyleSheet, View } from 'react-native';

import { PenLoop } from '@/assets/svg';
import { palette } from '@/style/palette';
import { radius } from '@/style/shape';
import { spokenDay, WEEKDAYS } from '@/utils/dates';

import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export interface DayMarks {
  chosen?: boolean;
  disabled?: boolean;
  hasSessions?: boolean;
  booked?: boolean;
}

interface Props extends DayMarks {
  day: string;
  onPress(day: string): void;
}

const SATURDAY = 6;

export function DayCell({ day, onPress, ...marks }: Props) {
  const weekday = weekdayOf(day);
  const weekend = weekday === SATURDAY ? 'blue' : 'red';
  const said = [
    spokenDay(day),
    marks.booked ? "you're in" : marks.hasSessions && 'has sessions',
    marks.chosen && 'chosen',
  ];
  return (
    <Tappable
      aria-label={said.filter(Boolean).join(', ')}
      disabled={marks.disabled}
      style={[styles.cell, marks.disabled && styles.disabled]}
      onPress={() => onPress(day)}>
      {marks.chosen && <View style={styles.highlighter} />}
      {marks.booked && (
        <View style={styles.loop}>
          <PenLoop width={40} height={40} />
        </View>
      )}
      <Text
        variant="label"
        maxScale={1.3}
        tone={weekday < SATURDAY || marks.chosen ? 'ink' : weekend}>
        {Number(day.slice(8))}
      </Text>
      {marks.hasSessions && <View style={styles.dot} />}
    </Tappable>
  );
}

/** The line of weekday names, starting from `first` (1 is Monday). */
export function WeekdayNames({ first }: { first: number }) {
  const names = [...WEEKDAYS.slice(first - 1), ...WEEKDAYS.slice(0, first - 1)];
  return (
    <Row aria-hidden gap={0}>
      {names.map(name => (
        <Text
          key={name}
          variant="tiny"
          tone="soft"
          maxScale={1.2}
          centered
          style={styles.name}>
          {name}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center' },
  disabled: { opacity: 0.3 },
  highlighter: {
    position: 'absolute',
    width: 36,
    height: 20,
    backgroundColor: palette.paleGreen,
    transform: [{ rotate: '-4deg' }, { skewX: '-10deg' }],
  },
  loop: { position: 'absolute' },
  dot: {
    position: 'absolute',
    bottom: 6,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: palette.greenText,
  },
  name: { flex: 1 },
});
