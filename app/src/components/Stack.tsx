import { StyleSheet, View, type ViewProps } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/shape';

interface Props extends ViewProps {
  gap?: number;
}

export function Column({ gap = space.tight, style, ...rest }: Props) {
  return <View style={[{ gap }, style]} {...rest} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...rest }: RowProps) {
  return (
    <Column
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

/** The part of a row that takes the width left over. */
export function Fill({ gap = 2, style, ...rest }: Props) {
  return <Column gap={gap} style={[styles.fill, style]} {...rest} />;
}

export function Card({ style, ...rest }: Props) {
  return <Column style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  card: {
    padding: space.gap,
    borderRadius: radius.card,
    backgroundColor: palette.white,
  },
});
