import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { QrHandlers } from './types';

/** A new array on each render would restart the camera. */
const TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads codes in the camera pipeline itself. Android has its own twin. */
export function useQrOutput({ onCode }: QrHandlers): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onCode(value);
        }
      }
    },
  });
}
