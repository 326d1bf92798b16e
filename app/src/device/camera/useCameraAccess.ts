import { useEffect, useState } from 'react';

import { watchForeground } from '../foreground';
import { cameraPermission } from './permission';
import type { CameraAccess } from './types';

/** Asks on mount, and looks again when the runner comes back from Settings. */
export function useCameraAccess(): {
  access: CameraAccess;
  openSettings?: () => void;
} {
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    // The system's prompt itself takes the app out of the foreground and back,
    // so a check waits for the answer.
    const answered = cameraPermission
      .request()
      .then(setAccess, () => setAccess('unavailable'));

    return watchForeground(async inForeground => {
      if (inForeground) {
        await answered;
        const latest = await cameraPermission.check().catch(() => null);
        setAccess(known => latest ?? known);
      }
    });
  }, []);

  return { access, openSettings: cameraPermission.openSettings };
}
