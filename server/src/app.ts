import websocket from '@fastify/websocket';
import { SERVER_TIME_HEADER } from '@running-club/core';
import fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyServerOptions,
} from 'fastify';
import { readFileSync } from 'node:fs';

import { attendanceRoutes } from './attendance/routes';
import { accountRoutes } from './auth/accountRoutes';
import { createAttemptLimits } from './auth/attemptLimits';
import { authenticate, createCallerLoader } from './auth/caller';
import { authRoutes } from './auth/routes';
import { loadKey } from './auth/secrets';
import { createTokens } from './auth/tokens';
import type { Clock } from './clock';
import { groupRoutes } from './clubs/groupRoutes';
import { memberRoutes } from './clubs/memberRoutes';
import { clubRoutes } from './clubs/routes';
import { siteRoutes } from './clubs/siteRoutes';
import type { Database } from './db/database';
import { createTransact } from './db/transact';
import { errorHandler, logSerializers } from './http/errorHandler';
import { configureJson } from './http/json';
import { describeRoutes } from './http/openApi';
import { notFound, unauthorized } from './http/refusal';
import { serverRoutes } from './http/serverRoutes';
import { webApp } from './http/web';
import { liveRoutes, MAX_MESSAGE_BYTES } from './live/routes';
import { SignalBus } from './live/signals';
import { noticeRoutes } from './notices/routes';
import { raceFileRoutes } from './raceFiles/routes';
import { groupResultRoutes } from './races/groupResultRoutes';
import { raceRoutes } from './races/routes';
import { reportRoutes } from './reports/routes';
import type { Services } from './services';
import { calendarRoutes } from './sessions/calendarRoutes';
import { sessionRoutes } from './sessions/routes';
import { seatRoutes } from './sessions/seatRoutes';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
}

export interface AppOptions {
  database: Database;
  clock: Clock;
  settings: Settings;
  /** The folder of the browser build. */
  webRoot?: string;
  /** Standard output unless given. */
  logStream?: { write(line: string): void };
}

const MAX_BODY_BYTES = 64 * 1024;

const API_ROUTES = [
  serverRoutes,
  authRoutes,
  accountRoutes,
  clubRoutes,
  siteRoutes,
  groupRoutes,
  memberRoutes,
  raceRoutes,
  raceFileRoutes,
  groupResultRoutes,
  sessionRoutes,
  seatRoutes,
  calendarRoutes,
  attendanceRoutes,
  reportRoutes,
  noticeRoutes,
];

function createServer({
  database,
  clock,
  settings,
  logStream,
}: AppOptions): FastifyInstance {
  const { TLS_CERT, TLS_KEY, TRUST_PROXY } = settings;
  const commonHeaders = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...((TLS_CERT || TRUST_PROXY) && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  const addHeaders = (reply: FastifyReply) =>
    reply.headers(commonHeaders).header(SERVER_TIME_HEADER, clock.now());
  const handleError = errorHandler(database);

  const options: FastifyServerOptions = {
    logger: { level: 'warn', serializers: logSerializers, stream: logStream },
    // Only failures are logged, so a logger per request would be wasted.
    childLoggerFactory: (logger: FastifyBaseLogger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: TRUST_PROXY,
    // Requests that arrive while closing are answered, since the database closes last.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, addHeaders(reply)),
    ...(TLS_CERT &&
      TLS_KEY && {
        https: { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) },
      }),
  };
  return fastify(options)
    .addHook('onRequest', (_, reply, done) => {
      addHeaders(reply);
      done();
    })
    .setErrorHandler(handleError)
    .setNotFoundHandler(() => {
      throw notFound('address');
    });
}

/** The whole server, not yet listening and with no jobs running. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, clock, settings, webRoot } = options;
  const { db } = database;
  const app = createServer(options);

  const bus = new SignalBus(database.channel, app.log);
  app.addHook('onClose', () => bus.close());

  const services: Services = {
    db,
    transact: createTransact(db, clock, signals => bus.publish(signals)),
    clock,
    settings,
    tokens: createTokens(await loadKey(db, 'tokens'), clock),
    qrKey: await loadKey(db, 'qr'),
    loadCaller: createCallerLoader(db),
    limits: createAttemptLimits(clock, settings.RATE_LIMITS === 'on'),
  };
  app.decorate('services', services);

  configureJson(app);
  await describeRoutes(app);
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A client's broken frame is no fault of the server's to log.
    errorHandler: (_, socket) => socket.terminate(),
  });

  app.register(async api => {
    api.decorateRequest('caller');
    api.addHook('onRequest', async request => {
      if (request.routeOptions.config.public) {
        return;
      }
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '');
      const caller = await authenticate(services, token?.[1] ?? '');
      if (!caller) {
        throw unauthorized();
      }
      request.caller = caller;
    });
    API_ROUTES.forEach(routes => api.register(routes, services));
    api.register(liveRoutes, { services, bus });
  });
  if (webRoot) {
    app.register(webApp, { root: webRoot });
  }
  return app;
}
