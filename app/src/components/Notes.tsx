import { StyleSheet, View, type ViewProps } from 'react-native';

import { WireClip } from '@/assets/svg';
import { palette } from '@/style/palette';
import { shadow, space } from '@/style/shape';

interface StickyProps extends ViewProps {
  /** In degrees. */
  tilt?: number;
}

export function StickyNote({ tilt = -2, style, ...rest }: StickyProps) {
  const tilted = { transform: [{ rotate: `${tilt}deg` }] };
  return <View style={[styles.sticky, tilted, style]} {...rest} />;
}

export function ClippedNote({ children }: ViewProps) {
  return (
    <View style={styles.clipped}>
      {children}
      <View aria-hidden style={styles.clip}>
        <WireClip width={16} height={36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sticky: {
    paddingHorizontal: 12,
    paddingVertical: space.tight,
    backgroundColor: palette.note,
    boxShadow: shadow.paper,
  },
  clipped: {
    gap: 4,
    padding: space.gap,
    paddingRight: 40,
    backgroundColor: palette.paper,
    boxShadow: shadow.paper,
  },
  clip: {
    position: 'absolute',
    top: -10,
    right: 14,
    transform: [{ rotate: '12deg' }],
  },
});
