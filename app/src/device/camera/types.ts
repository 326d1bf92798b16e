import type { StyleProp, ViewStyle } from 'react-native';

export type CameraAccess = 'checking' | 'granted' | 'denied' | 'unavailable';

export interface CameraPermission {
  request(): Promise<CameraAccess>;
  /** Never prompts. Null when the system cannot say without asking. */
  check(): Promise<CameraAccess | null>;
  openSettings?: () => void;
}

export interface QrHandlers {
  /** Called for every read, many times a second while a code is in view. */
  onCode: (text: string) => void;
  onError: () => void;
}

export interface QrCameraProps extends QrHandlers {
  active: boolean;
  style?: StyleProp<ViewStyle>;
}
