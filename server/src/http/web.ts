import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Serves the browser build of the app, if there is one. */
export const webApp: FastifyPluginAsync<{ root: string }> = async (
  app,
  { root },
) => {
  if (!existsSync(root)) {
    return;
  }
  await app.register(helmet, {
    // Set for every reply, and only behind TLS.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        // react-native-web writes its styles inline; the share card is a blob.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        // Every resource is same-origin, and loopback has no TLS to upgrade to.
        upgradeInsecureRequests: null,
      },
    },
  });

  const hashedFiles = join(root, 'assets', sep);
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        path.startsWith(hashedFiles)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
};
