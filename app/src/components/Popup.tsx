import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { palette } from '@/style/palette';
import { radius, space } from '@/style/shape';

import { Button } from './Button';
import { Heading } from './Text';

interface Props {
  title: string;
  /** The label of the way out, which stays in view while the rest scrolls. */
  dismiss: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A dialog. A tap outside it, or Android's back button, dismisses it. */
export function Popup({ title, dismiss, onDismiss, children }: Props) {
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
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Heading centered>{title}</Heading>
            {children}
          </ScrollView>
          <Button
            block
            label={dismiss}
            style={styles.dismiss}
            onPress={onDismiss}
          />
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
  content: {
    gap: 12,
    padding: space.gap,
    paddingTop: space.gutter,
    paddingBottom: 4,
  },
  dismiss: { margin: space.gap, marginTop: space.tight },
});
