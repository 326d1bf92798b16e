import { storage } from '@/device/storage';

const KEY = 'clock.v1';

let offset = 0;

/** The server's time, as last heard, so that a phone's wrong clock decides nothing. */
export const serverClock = {
  now: () => Date.now() + offset,

  toDeviceTime: (serverTime: number) => serverTime - offset,

  async restore() {
    offset = Number(await storage.get(KEY));
  },

  /**
   * The server read its clock at some point between `sentAt` and now, so the
   * offset moves only as far as that proves it wrong. A slow reply, or one that
   * waited while the app was suspended, then does not turn the clock back.
   */
  hear(serverTime: number, sentAt: number) {
    const least = serverTime - Date.now();
    const most = serverTime - sentAt;
    const corrected = Math.max(least, Math.min(most, offset));
    if (corrected !== offset) {
      offset = corrected;
      // The first reply after a restart tells the time again, should this write fail.
      storage.set(KEY, String(offset)).catch(() => {});
    }
  },
};
