import { PixelRatio, Platform } from 'react-native';

import { lasting } from './lasting';

/** `captures` lists `{ format, width, height }`, in pixels. */
export const viewShot = lasting('viewShot', () => ({ captures: [] }));

export const library = {
  async captureRef(_view, { format, width, height }) {
    // The iOS module draws at the screen's scale; Android's does not.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    viewShot.captures.push({
      format,
      width: width * scale,
      height: height * scale,
    });
    return btoa('png');
  },
};
