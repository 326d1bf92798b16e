import { isInForeground, watchForeground } from './foreground';
import { createQueue } from './queue';

type Undo = () => Promise<void>;

/**
 * Keeps `apply` in effect while anyone holds it and the app is in front.
 * Returns the function that takes a hold, which returns its release.
 */
export function createForegroundHold(apply: () => Promise<Undo>) {
  const inTurn = createQueue();
  const holders = new Set<symbol>();
  let undo: Undo | undefined;

  function update() {
    inTurn(async () => {
      const wanted = holders.size > 0 && isInForeground();
      if (wanted) {
        undo ??= await apply();
      } else {
        const pending = undo;
        undo = undefined;
        await pending?.();
      }
      // A system that refuses leaves the screen as it was, and still usable.
    }).catch(() => {});
  }

  return (): (() => void) => {
    const holder = Symbol();
    const stopWatching = watchForeground(update);
    holders.add(holder);
    update();
    return () => {
      stopWatching();
      holders.delete(holder);
      update();
    };
  };
}
