import { createForegroundHold } from './foregroundHold';

/** A page cannot set the brightness, but it can stop the screen dimming. */
export const holdFullBrightness = createForegroundHold(async () => {
  const lock = await navigator.wakeLock.request('screen');
  return () => lock.release();
});
