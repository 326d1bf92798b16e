import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePageBottom } from '@/hooks/usePageBottom';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { palette } from '@/style/palette';
import { radius, space } from '@/style/shape';

import { Column } from './Stack';

interface Props<T> {
  items: readonly T[];
  keyOf(item: T, index: number): string;
  renderItem(item: T, index: number): ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A page's content as a list that mounts only what is near the screen. */
export function PageList<T>({ items, renderItem, ...props }: Props<T>) {
  const paddingBottom = usePageBottom();
  return (
    <FlatList
      data={items}
      keyExtractor={props.keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        <Column gap={space.gap} style={styles.header}>
          {props.header}
        </Column>
      }
      ListFooterComponent={<Column gap={space.gap}>{props.footer}</Column>}
      initialNumToRender={10}
      windowSize={5}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={usePullToRefresh(props.onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

interface SliceProps {
  first: boolean;
  last: boolean;
  highlighted?: boolean;
  children: ReactNode;
}

/** One row of a white card whose rows are mounted separately. */
export function CardSlice({ first, last, highlighted, children }: SliceProps) {
  return (
    <View
      style={[
        styles.slice,
        first && styles.first,
        last && styles.last,
        highlighted && styles.highlighted,
      ]}>
      <View style={!first && styles.ruled}>{children}</View>
    </View>
  );
}

/** A `PageList` whose rows form one white card. */
export function CardList<T>({
  renderItem,
  isHighlighted,
  ...list
}: Props<T> & { isHighlighted?(item: T): boolean }) {
  return (
    <PageList
      {...list}
      renderItem={(item, index) => (
        <CardSlice
          first={index === 0}
          last={index === list.items.length - 1}
          highlighted={isHighlighted?.(item)}>
          {renderItem(item, index)}
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter },
  header: { paddingVertical: space.tight },
  slice: { paddingHorizontal: 12, backgroundColor: palette.white },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  highlighted: { backgroundColor: palette.note },
  ruled: { borderTopWidth: 1, borderTopColor: palette.faint },
});
