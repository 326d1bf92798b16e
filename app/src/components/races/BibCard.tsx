import { formatPace, formatTime } from '@running-club/core';
import { useMemo } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';

import type { LoggedRace } from '@/stores/raceView';
import { palette } from '@/style/palette';
import { shadow } from '@/style/shape';
import { fonts, fontSizeToFit } from '@/style/typography';
import { fullDay } from '@/utils/dates';

interface Props {
  race: LoggedRace;
  runner: string;
  isPr: boolean;
  width: number;
}

/** The width that the measures below are drawn for. */
const DRAWN_WIDTH = 330;
const LONG_NAME = 40;

/** The bib is a picture: it scales as a whole, not with the text size. */
const Print = (props: TextProps) => (
  <Text allowFontScaling={false} {...props} />
);

export function BibCard({ race, runner, isPr, width }: Props) {
  const unit = width / DRAWN_WIDTH;
  const styles = useMemo(() => stylesAt(unit), [unit]);
  const fitted = (text: string, room: number, largest: number) => ({
    fontSize: fontSizeToFit(text, room, largest) * unit,
  });
  const number = race.bib || race.distanceLabel;
  const figures = {
    Distance: race.distanceLabel,
    'Official time': formatTime(race.officialTimeSec),
    Pace: formatPace(race),
  };

  return (
    <View style={styles.bib}>
      <View style={styles.band}>
        <Print
          style={[
            styles.name,
            race.name.length > LONG_NAME && styles.longName,
          ]}>
          {race.name}
        </Print>
      </View>
      <View style={styles.face}>
        <Print style={[styles.bold, fitted(number, 260, 84)]}>{number}</Print>
        <View style={[styles.pin, styles.topLeft]} />
        <View style={[styles.pin, styles.topRight]} />
      </View>
      <Print style={styles.caption}>
        {runner} · {fullDay(race.date)}
      </Print>
      <View style={styles.perforation}>
        <View style={styles.dashes} />
      </View>
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, figure]) => (
          <View key={label} style={styles.figure}>
            <Print style={[styles.bold, styles.value, fitted(figure, 98, 20)]}>
              {figure}
            </Print>
            <Print style={styles.label}>{label}</Print>
          </View>
        ))}
      </View>
      <View style={[styles.pin, styles.bottomLeft]} />
      <View style={[styles.pin, styles.bottomRight]} />
      {isPr && (
        <View style={styles.corner}>
          <View style={styles.ribbon}>
            <Print style={styles.ribbonText}>PR</Print>
          </View>
        </View>
      )}
    </View>
  );
}

function stylesAt(unit: number) {
  const print = (fontFamily: string, size: number) =>
    ({
      fontFamily,
      fontSize: size * unit,
      color: palette.ink,
      textAlign: 'center',
    }) as const;
  const edge = 10 * unit;
  return StyleSheet.create({
    bib: {
      width: DRAWN_WIDTH * unit,
      alignSelf: 'center',
      backgroundColor: palette.paper,
      boxShadow: shadow.paper,
      transform: [{ rotate: '-2deg' }],
    },
    band: {
      minHeight: 52 * unit,
      justifyContent: 'center',
      paddingHorizontal: 62 * unit,
      paddingVertical: 8 * unit,
      backgroundColor: palette.green,
    },
    name: print(fonts.bold, 17),
    longName: { fontSize: 13 * unit },
    face: { height: 100 * unit, justifyContent: 'center' },
    bold: print(fonts.bold, 20),
    caption: { ...print(fonts.hand, 22), paddingHorizontal: 20 * unit },
    // iOS dashes a border only when all four sides have it, so three are cut off.
    perforation: { height: 2, margin: edge, overflow: 'hidden' },
    dashes: {
      height: 8,
      marginHorizontal: -4,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: palette.rule,
    },
    figures: {
      flexDirection: 'row',
      paddingHorizontal: 16 * unit,
      paddingBottom: 24 * unit,
    },
    figure: { flex: 1 },
    value: { lineHeight: 26 * unit },
    label: { ...print(fonts.regular, 12), color: palette.secondary },
    pin: {
      position: 'absolute',
      width: 9 * unit,
      height: 9 * unit,
      borderRadius: 5 * unit,
      backgroundColor: palette.paleGreen,
    },
    topLeft: { top: 24 * unit, left: edge },
    topRight: { top: 24 * unit, right: edge },
    bottomLeft: { bottom: edge, left: edge },
    bottomRight: { bottom: edge, right: edge },
    corner: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: 80 * unit,
      height: 80 * unit,
      overflow: 'hidden',
    },
    ribbon: {
      position: 'absolute',
      top: 12 * unit,
      right: -36 * unit,
      width: 120 * unit,
      height: 24 * unit,
      justifyContent: 'center',
      backgroundColor: palette.redText,
      transform: [{ rotate: '45deg' }],
    },
    ribbonText: { ...print(fonts.bold, 15), color: palette.white },
  });
}
