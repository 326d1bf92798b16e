import { useWindowDimensions } from 'react-native';

import { BROWSER_TEXT_SCALE } from '@/style/textScale';

/** True when large text leaves no room to set things side by side. */
export function useIsCramped(neededWidth = 300): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * BROWSER_TEXT_SCALE) < neededWidth;
}

/** True on the smallest phones too. */
export const useIsNarrow = () => useIsCramped(350);
