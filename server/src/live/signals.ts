import type { FastifyBaseLogger } from 'fastify';

import type { Channel } from '../db/database';
import { chunksOf } from '../lists';

/**
 * What changed: a session's `seats`, a club's `schedule`, or a person's
 * `notices`, `account` or `signIns`.
 */
export type SignalKind =
  'seats' | 'schedule' | 'notices' | 'account' | 'signIns';
export type Signal = `${SignalKind}:${string}`;

export interface SignalListener {
  onSignals(idsOf: (kind: SignalKind) => string[]): void;
  onGap(): void;
}

const GATHER_MS = 50;
const RETRY_MS = 1000;
/** PostgreSQL's NOTIFY carries under 8,000 bytes. */
const SIGNALS_PER_MESSAGE = 150;

/** Carries signals to every server. Repeats within a moment go as one. */
export class SignalBus {
  private readonly pending = new Set<Signal>();
  private timer?: NodeJS.Timeout;
  private sending = Promise.resolve();
  private closed = false;

  constructor(
    private readonly channel: Channel,
    private readonly log: FastifyBaseLogger,
  ) {}

  listen({ onSignals, onGap }: SignalListener): Promise<void> {
    return this.channel.listen({
      onGap,
      onMessage(message) {
        const signals = message.split(' ');
        onSignals(kind =>
          signals
            .filter(signal => signal.startsWith(`${kind}:`))
            .map(signal => signal.slice(kind.length + 1)),
        );
      },
    });
  }

  publish(signals: Signal[], delayMs = GATHER_MS): void {
    signals.forEach(signal => this.pending.add(signal));
    if (this.pending.size > 0 && !this.closed) {
      this.timer ??= setTimeout(() => this.flush(), delayMs);
    }
  }

  close(): Promise<void> {
    this.closed = true;
    return this.flush();
  }

  /** In turn, so that closing waits for signals that are already on their way. */
  private flush() {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.sending = this.sending.then(() => this.sendPending()));
  }

  private async sendPending() {
    const signals = [...this.pending];
    this.pending.clear();
    try {
      for (const chunk of chunksOf(signals, SIGNALS_PER_MESSAGE)) {
        await this.channel.send(chunk.join(' '));
      }
    } catch (err) {
      this.log.warn({ err }, 'Live events are delayed');
      this.publish(signals, RETRY_MS);
    }
  }
}
