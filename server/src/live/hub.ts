import { seatsLeft } from '@running-club/core';
import type { FastifyBaseLogger } from 'fastify';
import type { WebSocket } from 'ws';

import type { Services } from '../services';
import { CLOSE_POLICY_VIOLATION, Connection } from './connection';
import type { SignalKind, SignalListener } from './signals';

const MAX_SOCKETS_PER_USER = 10;
const MAX_SOCKETS = 10_000;

/** This server's sockets, and which of them each signal concerns. */
export class Hub implements SignalListener {
  private readonly connections = new Set<Connection>();
  private seatUpdates = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
  ) {}

  accept(socket: WebSocket): void {
    if (this.connections.size >= MAX_SOCKETS) {
      socket.close(CLOSE_POLICY_VIOLATION);
      return;
    }
    // The oldest give way, since they are likely left over from a lost signal.
    const connection = new Connection(socket, this.services, this.log, caller =>
      this.of('id', [caller.id])
        .slice(0, -MAX_SOCKETS_PER_USER)
        .forEach(oldest => oldest.close(CLOSE_POLICY_VIOLATION)),
    );
    this.connections.add(connection);
    socket.once('close', () => this.connections.delete(connection));
  }

  heartbeat(): void {
    this.connections.forEach(connection => connection.heartbeat());
  }

  onSignals = (idsOf: (kind: SignalKind) => string[]) => {
    this.of('id', idsOf('signIns')).forEach(connection => connection.recheck());
    this.of('id', idsOf('account')).forEach(connection =>
      connection.recheck([{ type: 'account' }]),
    );
    this.of('id', idsOf('notices')).forEach(connection =>
      connection.send({ type: 'notices' }),
    );
    for (const connection of this.of('clubId', idsOf('schedule'))) {
      connection.send({ type: 'schedule' });
      // A followed session may have moved to another manager's site.
      if (connection.follows.size > 0) {
        connection.recheck();
      }
    }
    const sessionIds = idsOf('seats');
    if (sessionIds.length > 0 && this.connections.size > 0) {
      // One read at a time, so that an older count never follows a newer.
      this.seatUpdates = this.seatUpdates
        .then(() => this.sendSeats(sessionIds))
        .catch(err => this.log.warn({ err }, 'Seat counts were not sent'));
    }
  };

  onGap = () => {
    this.connections.forEach(connection =>
      connection.recheck([
        { type: 'account' },
        { type: 'schedule' },
        { type: 'notices' },
      ]),
    );
  };

  private of(key: 'id' | 'clubId', ids: string[]): Connection[] {
    const wanted = new Set<unknown>(ids);
    return ids.length > 0
      ? [...this.connections].filter(({ caller }) => wanted.has(caller?.[key]))
      : [];
  }

  private async sendSeats(sessionIds: string[]) {
    const sessions = await this.services.db
      .selectFrom('sessions')
      .select([
        'id as sessionId',
        'clubId',
        'capacity',
        'seatsTaken',
        'waitingCount',
      ])
      .where('id', 'in', sessionIds)
      .execute();
    for (const { clubId, ...counts } of sessions) {
      const { sessionId, capacity, seatsTaken } = counts;
      for (const connection of this.of('clubId', [clubId])) {
        connection.send({
          type: 'seats',
          ...counts,
          seatsLeft: seatsLeft(capacity, seatsTaken),
        });
        if (connection.follows.has(sessionId)) {
          connection.send({ type: 'registrations', sessionId });
        }
      }
    }
  }
}
