import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/style/shape';

/** Scrolls the form to one of its fields. */
export const RevealContext = createContext<(field: View) => void>(() => {});

export function FormScroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((field: View) => {
    if (content.current) {
      field.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y: y - space.gap, animated: false }),
      );
    }
  }, []);

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.fields}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.gap, padding: space.gutter, paddingTop: space.gap },
});
