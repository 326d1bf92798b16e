import { Camera } from 'react-native-vision-camera';

import type { QrCameraProps } from './types';
import { useQrOutput } from './useQrOutput';

export function QrCamera({ active, onCode, onError, style }: QrCameraProps) {
  const output = useQrOutput({ onCode, onError });
  return (
    <Camera
      device="back"
      isActive={active}
      outputs={[output]}
      onError={() => onError()}
      // Otherwise iOS may mute the buzz that follows a scan.
      allowHapticsAndSystemSoundsPlayback
      style={style}
    />
  );
}
