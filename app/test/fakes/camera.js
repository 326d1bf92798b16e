import { createElement, useEffect } from 'react';
import { View } from 'react-native';

import { emit, lasting, listen } from './lasting';

const state = lasting('camera', () => ({}));

export const camera = {
  isRunning: () => state.listeners.size > 0,
  /** One frame with this QR code in it. */
  see: text => emit(state, { text }),
  fail: () => emit(state, { error: new Error('The camera is in use') }),
};

function Camera({ isActive, outputs, onError, style }) {
  useEffect(() => {
    if (isActive) {
      return listen(state, ({ text, error }) =>
        error ? onError(error) : outputs.forEach(output => output.read(text)),
      );
    }
  }, [isActive, outputs, onError]);
  return createElement(View, { style, testID: 'camera' });
}

/** Stands in for vision-camera and for its barcode scanner. */
export const library = {
  Camera,
  isScannedCode: object => 'value' in object,
  useObjectOutput: ({ onObjectsScanned }) => ({
    read: value => onObjectsScanned([{ value }]),
  }),
  useBarcodeScannerOutput: ({ onBarcodeScanned }) => ({
    read: rawValue => onBarcodeScanned([{ rawValue }]),
  }),
};
