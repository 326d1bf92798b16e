import { reportRangeSchema, reportSchema } from '@running-club/core';

import { requireAdmin } from '../auth/caller';
import type { Routes } from '../http/routes';
import { buildReport } from './report';

export const reportRoutes: Routes = async (app, { db, clock }) => {
  app.get(
    '/reports',
    {
      schema: {
        querystring: reportRangeSchema,
        response: { 200: reportSchema },
      },
    },
    async ({ caller, query }) =>
      buildReport(db, requireAdmin(caller), query, clock.now()),
  );
};
