import { sql } from 'kysely';
import pg from 'pg';

import type { Channel, ChannelListener } from './database';
import type { Db } from './schema';

const CHANNEL = 'running_club';
const RECONNECT_MS = 500;

/** LISTEN/NOTIFY, on a connection of its own that comes back when it is lost. */
export function openChannel(
  db: Db,
  config: pg.ClientConfig,
): Channel & { close(): Promise<void> } {
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(listener: ChannelListener) {
    const attempt = new pg.Client(config);
    client = attempt;
    attempt.on('notification', ({ payload = '' }) =>
      listener.onMessage(payload),
    );
    attempt.on('error', () => attempt.end());
    attempt.once('end', () => {
      if (!closed) {
        retry = setTimeout(reconnect, RECONNECT_MS, listener);
      }
    });
    await attempt.connect();
    await attempt.query(`listen ${CHANNEL}`);
  }

  function reconnect(listener: ChannelListener) {
    // Ending a failed attempt schedules the next.
    connect(listener).then(listener.onGap, () => client?.end());
  }

  return {
    listen: connect,
    async send(message) {
      await sql`select pg_notify(${CHANNEL}, ${message})`.execute(db);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
