import { useRef } from 'react';
import type { View } from 'react-native';

import { shareText, shareViewAsImage } from '@/device/share';
import type { ImageToShare } from '@/device/types';
import { tell } from '@/utils/toast';

import { useAction } from './useAction';

/** Shares whatever view is given `ref`, as a picture. */
export function useImageSharing() {
  const ref = useRef<View>(null);
  const action = useAction(async (image: ImageToShare) => {
    if (ref.current) {
      await shareViewAsImage(ref.current, image);
    }
  });
  return { ref, ...action };
}

export function useTextSharing() {
  return useAction(async (text: string) => {
    if ((await shareText(text)) === 'copied') {
      tell('Copied.');
    }
  }).run;
}
