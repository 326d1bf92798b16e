import type { CameraPermission } from './types';
import { closeCamera, openCamera } from './webcam';

export const cameraPermission: CameraPermission = {
  // A page can ask for the camera only by opening it.
  async request() {
    try {
      closeCamera(await openCamera());
      return 'granted';
    } catch (error) {
      const refused =
        error instanceof DOMException && error.name === 'NotAllowedError';
      return refused ? 'denied' : 'unavailable';
    }
  },

  async check() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? null : state;
  },
};
