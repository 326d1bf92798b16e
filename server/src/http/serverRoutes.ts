import * as z from 'zod';

import { PUBLIC, type Routes } from './routes';

export const serverRoutes: Routes = async (app, { db }) => {
  app.get(
    '/health',
    {
      config: PUBLIC,
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await db.selectFrom('secrets').select('name').limit(1).execute();
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/openapi.json',
    { config: PUBLIC, schema: { hide: true } },
    async () => app.swagger(),
  );
};
