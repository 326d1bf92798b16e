import type { CameraOutput } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrHandlers } from './types';

/** A new array on each render would restart the camera. */
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({ onCode, onError }: QrHandlers): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onCode(rawValue);
        }
      }
    },
    onError: () => onError(),
  });
}
