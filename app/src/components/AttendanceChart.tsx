import type { Report } from '@running-club/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { palette } from '@/style/palette';
import { fonts } from '@/style/typography';
import { shortDay } from '@/utils/dates';

import { Text } from './Text';

const AXIS_WIDTH = 40;
const SECTIONS = 4;
/** A longer range scrolls sideways instead of squeezing its labels. */
const NARROWEST_WEEK = 46;
const GAP = 10;

const figure = (value: number) => () => (
  <Text variant="tinyStrong" maxScale={1}>
    {value}
  </Text>
);

export function AttendanceChart({ weeks }: Pick<Report, 'weeks'>) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const most = Math.max(...weeks.map(week => week.attendance));
  // Whole steps, with room above the tallest bar for its figure.
  const step = Math.max(1, Math.ceil((most * 1.15) / SECTIONS));
  const spoken = weeks.map(
    week => `${week.attendance} in the week of ${shortDay(week.weekStart)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Attendance by week: ${spoken.join(', ')}`}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={weeks.map(({ weekStart, attendance }) => ({
            value: attendance,
            label: shortDay(weekStart),
            topLabelComponent: figure(attendance),
          }))}
          width={plotWidth}
          height={160}
          barWidth={
            Math.max(NARROWEST_WEEK, (plotWidth - GAP) / weeks.length) - GAP
          }
          spacing={GAP}
          initialSpacing={GAP}
          endSpacing={0}
          maxValue={step * SECTIONS}
          noOfSections={SECTIONS}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisThickness={0}
          frontColor={palette.green}
          xAxisColor={palette.rule}
          rulesColor={palette.faint}
          xAxisLabelTextStyle={styles.axis}
          yAxisTextStyle={styles.axis}
          disablePress
          showScrollIndicator
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 200, overflow: 'hidden' },
  axis: { fontFamily: fonts.regular, fontSize: 12, color: palette.secondary },
});
