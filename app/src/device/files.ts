import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { CSV_MIME_TYPES } from './csvTypes';
import type { PickedFile } from './types';

/** Null when the runner closes the picker. */
export async function pickCsvFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick({
      type:
        Platform.OS === 'ios'
          ? [types.csv, types.plainText].flat()
          : CSV_MIME_TYPES,
    });
    return {
      name: name ?? 'file.csv',
      size,
      // Not a Blob: Android would send its type in place of the request's.
      read: async () => (await fetch(uri)).arrayBuffer(),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
