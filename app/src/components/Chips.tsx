import { ScrollView, StyleSheet } from 'react-native';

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
}

export function Chips<T>({ options, isChosen, many, ...props }: Props<T>) {
  const chips = (
    <Row
      role={many ? 'group' : 'radiogroup'}
      aria-label={props.label}
      wrap={!props.scrolls}
      gap={6}>
      {options.map(({ label, value }) => (
        <Tappable
          key={String(value)}
          role={many ? 'checkbox' : 'radio'}
          aria-checked={isChosen(value)}
          style={[styles.chip, isChosen(value) && styles.chosen]}
          onPress={() => props.onPick(value)}>
          <Text variant="action">{label}</Text>
        </Tappable>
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
  chip: {
    minWidth: TARGET,
    maxWidth: 280,
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
  // The heavier border tells the choice without colour.
  chosen: {
    paddingHorizontal: 11,
    borderWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.green,
  },
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  gutters: { paddingHorizontal: space.gutter },
});
