import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import { Platform } from 'react-native';

import { createForegroundHold } from './foregroundHold';

/** Android overrides the window alone; this hands it back to the system. */
const FOLLOW_SYSTEM = -1;

export const holdFullBrightness = createForegroundHold(async () => {
  const before =
    Platform.OS === 'android' ? FOLLOW_SYSTEM : await getBrightnessLevel();
  await setBrightnessLevel(1);
  return () => setBrightnessLevel(before);
});
