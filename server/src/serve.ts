import type { FastifyInstance } from 'fastify';
import { isIPv6, type AddressInfo } from 'node:net';

import { buildApp, type AppOptions } from './app';
import { scheduleJobs } from './jobs/run';

const SHUTDOWN_GRACE_MS = 10_000;

function closeOnSignal(close: () => Promise<void>) {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // A signal often comes twice: from the terminal, and passed on by npm.
    process.on(signal, () => {
      // Whatever was acknowledged is on disk, so a client that hangs on can be cut off.
      setTimeout(() => process.exit(), SHUTDOWN_GRACE_MS).unref();
      closing ??= close();
    });
  }
}

/** Listens and runs the jobs until the process is told to stop. It takes over closing the database. */
export async function serve(
  options: AppOptions,
): Promise<{ app: FastifyInstance; url: string }> {
  const { HOST, PORT, TLS_CERT } = options.settings;
  const app = await buildApp(options);
  scheduleJobs(app);
  await app.listen({ host: HOST, port: PORT, backlog: 2048 });
  closeOnSignal(async () => {
    await app.close();
    await options.database.close();
  });

  const { port } = app.server.address() as AddressInfo;
  const host = isIPv6(HOST) ? `[${HOST}]` : HOST;
  return { app, url: `${TLS_CERT ? 'https' : 'http'}://${host}:${port}` };
}
