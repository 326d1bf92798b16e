export { QrCamera } from './QrCamera';
export type { CameraAccess } from './types';
export { useCameraAccess } from './useCameraAccess';
