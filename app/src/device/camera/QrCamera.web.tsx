import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { QrCameraProps } from './types';
import { readCodes } from './webcam';

export function QrCamera({ active, onCode, onError, style }: QrCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!active || !video.current) {
      return;
    }
    const reading = new AbortController();
    readCodes(video.current, text => reportCode(text), reading.signal).catch(
      () => {
        if (!reading.signal.aborted) {
          reportError();
        }
      },
    );
    return () => reading.abort();
  }, [active]);

  return (
    <View style={style}>
      <video ref={video} style={FILL} autoPlay muted playsInline aria-hidden />
    </View>
  );
}

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
