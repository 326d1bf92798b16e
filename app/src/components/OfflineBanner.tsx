import { StyleSheet } from 'react-native';

import { WifiOffIcon } from '@/assets/icons';
import { useOnline } from '@/stores/connection';
import { palette } from '@/style/palette';
import { space } from '@/style/shape';

import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner({ note = '' }: { note?: string }) {
  return useOnline() ? null : (
    <Row role="alert" style={styles.banner}>
      <WifiOffIcon size={16} color={palette.white} />
      <Text variant="small" tone="white" maxScale={1.4} style={styles.text}>
        {`You're offline. ${note}`.trim()}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight,
    backgroundColor: palette.ink,
  },
  text: { flex: 1 },
});
