import type { Notifier, OpenedMessage } from './types';

type Handler = (message: OpenedMessage) => void;

/** Passes each tap on once, holding it until the screens are there to take it. */
export function createTapRelay(notifier: Notifier) {
  const handlers = new Set<Handler>();
  let started = false;
  let lastId: string | undefined;
  let waiting: OpenedMessage | undefined;

  function deliver() {
    const message = waiting;
    if (message && handlers.size > 0) {
      waiting = undefined;
      handlers.forEach(handler => handler(message));
    }
  }

  function start() {
    if (started) {
      return;
    }
    started = true;
    notifier.onTap(message => {
      if (message.id !== lastId) {
        lastId = message.id;
        waiting = message;
        deliver();
      }
    });
  }

  function subscribe(handler: Handler): () => void {
    handlers.add(handler);
    start();
    deliver();
    return () => {
      handlers.delete(handler);
    };
  }

  return { start, subscribe };
}
