import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

/** Lands like a stamp. Reanimated skips it when the system asks for less motion. */
export function PopIn({ children }: { children: ReactNode }) {
  return (
    <Animated.View entering={ZoomIn.duration(180)}>{children}</Animated.View>
  );
}
