import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
} from '@/assets/icons';
import { addMonths, monthName } from '@/utils/dates';

import { Button, IconButton } from '../Button';
import { Column, Row } from '../Stack';
import { Heading } from '../Text';
import { DayCell, WeekdayNames, type DayMarks } from './DayCell';

interface Days {
  marksOf(day: string): DayMarks;
  onPick(day: string): void;
}

interface Props extends Days {
  /** `YYYY-MM`. */
  month: string;
  onMonthChange(month: string): void;
  onTitlePress?(): void;
}

// The library memoises its days, so their marks and handler come by context.
const DaysContext = createContext<Days | null>(null);

function Day({ date }: { date?: DateData }) {
  const days = useContext(DaysContext);
  return date && days ? (
    <DayCell
      day={date.dateString}
      onPress={days.onPick}
      {...days.marksOf(date.dateString)}
    />
  ) : null;
}

const MondayFirst = () => <WeekdayNames first={1} />;

const THEME = { weekVerticalMargin: 0 };

export function MonthCalendar({
  month,
  onMonthChange,
  onTitlePress,
  ...days
}: Props) {
  return (
    <Column gap={4}>
      <Row spread gap={0}>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous month"
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        {onTitlePress ? (
          <Button
            icon={ChevronDownIcon}
            label={monthName(month)}
            aria-label={`${monthName(month)}. Choose a year`}
            style={styles.title}
            onPress={onTitlePress}
          />
        ) : (
          <Heading centered style={styles.title}>
            {monthName(month)}
          </Heading>
        )}
        <IconButton
          icon={ChevronRightIcon}
          label="Next month"
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <DaysContext value={days}>
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={1}
          hideExtraDays
          theme={THEME}
          customHeader={MondayFirst}
          dayComponent={Day}
        />
      </DaysContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
