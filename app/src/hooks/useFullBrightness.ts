import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { holdFullBrightness } from '@/device/brightness';

/** Keeps the screen at full brightness while this page is in view. */
export function useFullBrightness() {
  const focused = useIsFocused();
  useEffect(() => (focused ? holdFullBrightness() : undefined), [focused]);
}
