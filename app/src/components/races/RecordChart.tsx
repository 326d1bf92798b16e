import { formatTime } from '@running-club/core';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import type { LoggedRace } from '@/stores/raceView';
import { palette } from '@/style/palette';
import { fonts } from '@/style/typography';
import { fullDay } from '@/utils/dates';

interface Props {
  /** The records at one distance, oldest first. */
  history: LoggedRace[];
  /** Marked whether or not it was ever a record. */
  race: LoggedRace;
}

const HEIGHT = 170;
const PLOT = { top: 28, bottom: 128, side: 28 };
const AXIS = 144;
const LABEL = { width: 48, height: 16 };

/** Maps the range of `values` onto `from`..`to`; a single value goes in the middle. */
function scale(values: number[], from: number, to: number) {
  const low = Math.min(...values);
  const span = Math.max(...values) - low;
  return (value: number) =>
    from + (span ? (value - low) / span : 0.5) * (to - from);
}

function plot({ history, race }: Props, width: number) {
  const races = [race, ...history.filter(({ id }) => id !== race.id).reverse()];
  const x = scale(
    races.map(r => Date.parse(r.date)),
    PLOT.side,
    width - PLOT.side,
  );
  // Faster is higher.
  const y = scale(
    races.map(r => r.officialTimeSec),
    PLOT.top,
    PLOT.bottom,
  );
  const place = (r: LoggedRace) => ({
    ...r,
    x: x(Date.parse(r.date)),
    y: y(r.officialTimeSec),
  });
  const points = races.map(place);
  // Where labels would collide, this race's wins, then the newer record's.
  const labelled: typeof points = [];
  for (const point of points) {
    const collides = labelled.some(
      other =>
        Math.abs(other.x - point.x) < LABEL.width &&
        Math.abs(other.y - point.y) < LABEL.height,
    );
    if (!collides) {
      labelled.push(point);
    }
  }
  const steps = history
    .map(place)
    .map((point, n) =>
      n ? `H${point.x}V${point.y}` : `M${point.x} ${point.y}`,
    );
  return { points, labelled, line: `${steps.join('')}H${width - PLOT.side}` };
}

const lettering = {
  fontFamily: fonts.regular,
  fontSize: 12,
  fill: palette.secondary,
};

/** The record at a distance over time, as a staircase. */
export function RecordChart({ history, race }: Props) {
  const [width, setWidth] = useState(0);
  const { points, labelled, line } = plot({ history, race }, width);
  const days = points.map(({ date }) => date).sort();
  const spoken = history.map(
    record =>
      `${formatTime(record.officialTimeSec)} on ${fullDay(record.date)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Your record over time: ${spoken.join(', then ')}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={AXIS} y2={AXIS} stroke={palette.rule} />
        <Path
          d={line}
          fill="none"
          stroke={palette.greenText}
          strokeWidth={2.5}
        />
        {points.map(({ id, x, y }) => (
          <G key={id}>
            <Circle cx={x} cy={y} r={4.5} fill={palette.greenText} />
            {id === race.id && (
              <Circle
                cx={x}
                cy={y}
                r={9}
                fill="none"
                stroke={palette.pen}
                strokeWidth={2}
              />
            )}
          </G>
        ))}
        {labelled.map(({ id, x, y, officialTimeSec }) => (
          <Text key={id} x={x} y={y - 14} textAnchor="middle" {...lettering}>
            {formatTime(officialTimeSec)}
          </Text>
        ))}
        <Text x={0} y={AXIS + 20} {...lettering}>
          {fullDay(days[0]!)}
        </Text>
        <Text x={width} y={AXIS + 20} textAnchor="end" {...lettering}>
          {fullDay(days.at(-1)!)}
        </Text>
      </Svg>
    </View>
  );
}
