import { useWindowDimensions } from 'react-native';

import { space } from '@/style/shape';

const WIDEST = 400;

/** The width for a picture that spans the page between its gutters. */
export function usePaperWidth(): number {
  return Math.min(WIDEST, useWindowDimensions().width - 2 * space.gutter);
}
