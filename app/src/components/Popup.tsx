import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/shape';

import { Heading } from './Text';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog. A tap outside it, or Android's back button, dismisses it. */
export function Popup({ title, onDismiss, children }: Props) {
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel="Close the dialog"
        style={styles.screen}
        contentContainerStyle={styles.sheet}
        onDismiss={onDismiss}>
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Heading centered>{title}</Heading>
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', padding: space.tight },
  sheet: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  dialog: { flexShrink: 1 },
  content: { gap: 12, padding: space.gap, paddingTop: space.gutter },
});
