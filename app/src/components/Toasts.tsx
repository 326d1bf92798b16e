import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { palette } from '@/style/palette';
import { radius, shadow, space } from '@/style/shape';
import type { ToastExtras } from '@/utils/toast';

import { Button } from './Button';
import { Fill, Row } from './Stack';
import { Text } from './Text';

function Bubble({
  isVisible,
  text1,
  props,
  hide,
}: ToastConfigParams<ToastExtras>) {
  function retry() {
    hide();
    props.retry?.();
  }
  return isVisible ? (
    <Row role="alert" style={styles.bubble}>
      <Fill>
        <Text variant="small" tone="white">
          {text1}
        </Text>
      </Fill>
      {props.retry && <Button label="Retry" look="primary" onPress={retry} />}
    </Row>
  ) : null;
}

const config = { info: Bubble, error: Bubble };

/** Above the tab bar and a form's buttons, so that it hides neither. */
const CLEARANCE = 96;

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: '90%',
    minHeight: 52,
    paddingHorizontal: space.gap,
    paddingVertical: space.tight,
    borderRadius: radius.button,
    backgroundColor: palette.ink,
    boxShadow: shadow.paper,
  },
});
