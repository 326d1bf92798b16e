import type { Report } from '@running-club/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { palette } from '@/style/palette';
import { fonts } from '@/style/typography';
import { fullDay, shortDay } from '@/utils/dates';

import { Row } from './Stack';
import { Text } from './Text';

const AXIS_WIDTH = 40;
const SECTIONS = 4;
/** The width that a week needs for its own date and figure. */
const LABELLED_WEEK = 46;
const GAP_SHARE = 0.2;

const figure = (value: number) => () => (
  <Text variant="tinyStrong" maxScale={1}>
    {value}
  </Text>
);

export function AttendanceChart({ weeks }: Pick<Report, 'weeks'>) {
  const [width, setWidth] = useState(0);
  // A longer range trades the labels for an axis, so that it still fits.
  const labelled = width / weeks.length >= LABELLED_WEEK;
  const axisWidth = labelled ? 0 : AXIS_WIDTH;
  const weekWidth = (width - axisWidth) / weeks.length;
  const gap = weekWidth * GAP_SHARE;
  const dates = weeks.map(week => week.weekStart);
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
          data={weeks.map(({ attendance }) => ({
            value: attendance,
            topLabelComponent: labelled ? figure(attendance) : undefined,
          }))}
          width={width - axisWidth}
          height={160}
          barWidth={weekWidth - gap}
          spacing={gap}
          initialSpacing={gap / 2}
          endSpacing={0}
          maxValue={step * SECTIONS}
          noOfSections={SECTIONS}
          yAxisLabelWidth={axisWidth}
          hideYAxisText={labelled}
          hideRules={labelled}
          yAxisThickness={0}
          frontColor={palette.green}
          xAxisColor={palette.rule}
          rulesColor={palette.faint}
          xAxisLabelsHeight={0}
          yAxisTextStyle={styles.axis}
          disablePress
          disableScroll
        />
      )}
      <Row spread gap={0} style={{ marginLeft: axisWidth }}>
        {(labelled ? dates : [dates[0]!, dates.at(-1)!]).map((day, index) => (
          <Text
            key={index}
            variant="tiny"
            tone="soft"
            maxScale={1}
            centered
            style={labelled && styles.week}>
            {labelled ? shortDay(day) : fullDay(day)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 190, overflow: 'hidden' },
  week: { flex: 1 },
  axis: { fontFamily: fonts.regular, fontSize: 12, color: palette.secondary },
});
