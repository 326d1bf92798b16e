import {
  LIVE_UNAUTHORIZED,
  liveRequestSchema,
  type LiveEvent,
  type LiveRequest,
} from '@running-club/core';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';

import { authenticate, managesSite, type Caller } from '../auth/caller';
import type { Services } from '../services';

export const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN = 1013;

const AUTH_WITHIN_MS = 5000;
const MAX_FOLLOWS = 20;
const MAX_MESSAGES_PER_HEARTBEAT = 120;
const MAX_UNSENT_BYTES = 256 * 1024;

function readRequest(text: string): LiveRequest | undefined {
  try {
    return liveRequestSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One client's socket: who it is, and which registration lists it follows. */
export class Connection {
  caller?: Caller;
  readonly follows = new Set<string>();
  private turn = Promise.resolve();
  private messages = 0;
  private answeredPing = true;

  constructor(
    private readonly socket: WebSocket,
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
    private readonly onSignedIn: (caller: Caller) => void,
  ) {
    const deadline = setTimeout(
      () => this.close(LIVE_UNAUTHORIZED),
      AUTH_WITHIN_MS,
    );
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', () => clearTimeout(deadline));
    socket.on('pong', () => (this.answeredPing = true));
    socket.on('message', data => {
      if (++this.messages > MAX_MESSAGES_PER_HEARTBEAT) {
        this.close(CLOSE_POLICY_VIOLATION);
      } else {
        this.inTurn(() => this.handle(readRequest(String(data))));
      }
    });
  }

  send(event: LiveEvent): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) {
      this.socket.terminate();
    } else {
      this.socket.send(JSON.stringify(event));
    }
  }

  close(code: number): void {
    this.caller = undefined;
    this.socket.close(code);
  }

  /** Drops a socket whose other end has gone silent. */
  heartbeat(): void {
    if (!this.answeredPing) {
      this.socket.terminate();
      return;
    }
    this.answeredPing = false;
    this.messages = 0;
    this.socket.ping();
  }

  /** Reads the caller's rights again, and then sends `events` if they are still signed in. */
  recheck(events: LiveEvent[] = []): void {
    this.inTurn(async () => {
      if (!this.caller) {
        return;
      }
      this.caller = await this.services.loadCaller(this.caller.signInId);
      if (!this.caller) {
        this.close(LIVE_UNAUTHORIZED);
        return;
      }
      for (const sessionId of this.follows) {
        await this.follow(this.caller, sessionId);
      }
      events.forEach(event => this.send(event));
    });
  }

  /** Steps run one at a time, so that a `follow` sent right behind `auth` finds it done. */
  private inTurn(step: () => Promise<void>) {
    const isOpen = () => this.socket.readyState === this.socket.OPEN;
    this.turn = this.turn
      .then(() => (isOpen() ? step() : undefined))
      .catch(err => {
        // A step that the server's shutdown cut short has nobody left to tell.
        if (isOpen()) {
          this.log.error({ err }, 'Live connection failed');
          this.close(CLOSE_TRY_AGAIN);
        }
      });
  }

  private async handle(request: LiveRequest | undefined) {
    if (!this.caller) {
      return this.signIn(request);
    }
    switch (request?.type) {
      case 'auth':
        return this.signIn(request);
      case 'ping':
        return this.send({ type: 'pong' });
      case 'follow':
        return this.follow(this.caller, request.sessionId);
      case 'unfollow':
        this.follows.delete(request.sessionId);
        return;
      default:
        return this.close(CLOSE_POLICY_VIOLATION);
    }
  }

  private async signIn(request: LiveRequest | undefined) {
    const caller =
      request?.type === 'auth'
        ? await authenticate(this.services, request.token)
        : undefined;
    if (!caller) {
      return this.close(LIVE_UNAUTHORIZED);
    }
    this.caller = caller;
    this.follows.clear();
    this.onSignedIn(caller);
    this.send({ type: 'ready' });
  }

  private async follow({ signInId }: Caller, sessionId: string) {
    // Read afresh, since a signal of new rights may still be on its way.
    const caller = await this.services.loadCaller(signInId);
    const session = await this.services.db
      .selectFrom('sessions')
      .select(['clubId', 'siteId'])
      .where('id', '=', sessionId)
      .executeTakeFirst();
    const hasRoom =
      this.follows.has(sessionId) || this.follows.size < MAX_FOLLOWS;
    if (
      hasRoom &&
      caller &&
      session?.clubId === caller.clubId &&
      managesSite(caller, session.siteId)
    ) {
      this.follows.add(sessionId);
      this.send({ type: 'registrations', sessionId });
    } else {
      this.follows.delete(sessionId);
      this.send({ type: 'refused', sessionId });
    }
  }
}
