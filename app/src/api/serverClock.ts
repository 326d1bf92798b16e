import { storage } from '@/device/storage';

const KEY = 'clock.v1';
/** Smaller differences are network delay, not worth a write to storage. */
const NOTABLE_DRIFT_MS = 1000;

let offset = 0;

/** The server's time, as last heard, so that a phone's wrong clock decides nothing. */
export const serverClock = {
  now: () => Date.now() + offset,

  toDeviceTime: (serverTime: number) => serverTime - offset,

  async restore() {
    offset = Number(await storage.get(KEY));
  },

  hear(serverTime: number) {
    const drift = serverTime - serverClock.now();
    offset += drift;
    if (Math.abs(drift) > NOTABLE_DRIFT_MS) {
      // The next reply tells the time again, should this write fail.
      storage.set(KEY, String(offset)).catch(() => {});
    }
  },
};
