import { ScrollView, StyleSheet, View } from 'react-native';

import { palette } from '@/style/palette';
import { radius, space, TARGET } from '@/style/shape';

import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<T> {
  label: string;
  value: T;
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  isChosen(value: T): boolean;
  onPick(value: T): void;
  many?: boolean;
  /** One sideways-scrolling line across the page, instead of wrapping. */
  scrolls?: boolean;
  /** An even grid, for short labels such as weekdays. */
  columns?: number;
}

/** Rounded down, so that a full line never wraps. */
const cellOf = (columns: number) => [
  styles.cell,
  { width: `${Math.floor(1000 / columns) / 10}%` as const },
];

export function Chips<T>({
  options,
  isChosen,
  many,
  columns,
  ...props
}: Props<T>) {
  const chips = (
    <Row
      role={many ? 'group' : 'radiogroup'}
      aria-label={props.label}
      wrap={!props.scrolls}
      gap={columns ? 0 : 5}>
      {options.map(({ label, value }) => (
        <View
          key={String(value)}
          style={columns ? cellOf(columns) : styles.free}>
          <Tappable
            role={many ? 'checkbox' : 'radio'}
            aria-checked={isChosen(value)}
            style={[
              styles.chip,
              isChosen(value) && styles.chosen,
              !!columns && styles.inCell,
            ]}
            onPress={() => props.onPick(value)}>
            <Text variant="action">{label}</Text>
          </Tappable>
        </View>
      ))}
    </Row>
  );
  return props.scrolls ? <SideScroll>{chips}</SideScroll> : chips;
}

/** Scrolls sideways, edge to edge, from inside a page's gutters. */
export function SideScroll({ children }: React.PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.gutters}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  free: { maxWidth: 280, flexShrink: 1 },
  cell: { padding: 2 },
  chip: {
    minWidth: TARGET,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
  // The heavier border tells the choice without colour.
  chosen: {
    paddingHorizontal: 9,
    borderWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.green,
  },
  inCell: { paddingHorizontal: 0 },
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  gutters: { paddingHorizontal: space.gutter },
});
