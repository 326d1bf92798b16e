import {
  LIVE_UNAUTHORIZED,
  liveEventSchema,
  type LiveEvent,
  type LiveRequest,
} from '@running-club/core';

import { http, renew } from '.';
import type { SignIn } from './credentials';

/** A link that dies without closing, as mobile links do, is found by its silence. */
const HEARTBEAT_MS = 10_000;
const MAX_RECONNECT_MS = 30_000;

interface Listener {
  onEvent(event: LiveEvent): void;
  onDrop(): void;
}

export interface LiveLink {
  send(request: LiveRequest): void;
  close(): void;
}

/** Keeps one WebSocket to the server open until `close`. */
export function openLiveLink(signIn: SignIn, listener: Listener): LiveLink {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function send(request: LiveRequest) {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(request));
    }
  }

  function close() {
    clearTimeout(timer);
    socket.onmessage = socket.onclose = null;
    socket.close();
    listener.onDrop();
  }

  function after(delay: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function reconnect() {
    close();
    const backoff = Math.min(MAX_RECONNECT_MS, 1000 * 2 ** failures++);
    // Spread out, so that a restarted server isn't met by the whole club at once.
    after(backoff * (0.5 + Math.random() / 2), connect);
  }

  function expectSignOfLife() {
    after(HEARTBEAT_MS, () => {
      send({ type: 'ping' });
      after(HEARTBEAT_MS / 2, reconnect);
    });
  }

  function connect() {
    const token = signIn.tokens.accessToken;
    socket = new WebSocket(
      `${http.defaults.baseURL}/live`.replace(/^http/, 'ws'),
    );
    expectSignOfLife();
    socket.onopen = () => send({ type: 'auth', token });
    // A close always follows an error, and reconnects.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      failures = 0;
      expectSignOfLife();
      // A newer server may send events that this app doesn't know.
      const { data: event } = liveEventSchema.safeParse(JSON.parse(data));
      if (event) {
        listener.onEvent(event);
      }
    };
    socket.onclose = ({ code }) => {
      reconnect();
      if (code === LIVE_UNAUTHORIZED) {
        // Should it fail, the next refused attempt asks again.
        renew(signIn, token).catch(() => {});
      }
    };
  }

  connect();
  return { send, close };
}
