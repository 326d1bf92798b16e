import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '@/style/shape';

const BREATHING_ROOM = 32;

/** The padding that keeps the end of a page clear of the home bar and the tabs. */
export function usePageBottom(): number {
  const underTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return bottom + BREATHING_ROOM + (underTabs ? TAB_BAR_HEIGHT : 0);
}
