import type { FastifyPluginAsync } from 'fastify';

import { PUBLIC } from '../http/routes';
import type { Services } from '../services';
import { Hub } from './hub';
import type { SignalBus } from './signals';

export const MAX_MESSAGE_BYTES = 2048;
const HEARTBEAT_MS = 30_000;

export const liveRoutes: FastifyPluginAsync<{
  services: Services;
  bus: SignalBus;
}> = async (app, { services, bus }) => {
  const hub = new Hub(services, app.log);
  await bus.listen(hub);

  const heartbeat = setInterval(() => hub.heartbeat(), HEARTBEAT_MS).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));

  // The token comes in the first message, which keeps it out of URLs.
  app.get('/live', { websocket: true, config: PUBLIC }, socket =>
    hub.accept(socket),
  );
};
