import {
  IMPORT_TOO_BIG_MESSAGE,
  importAnswersSchema,
  importPreviewSchema,
  latestTodayOnEarth,
  MAX_IMPORT_BYTES,
} from '@running-club/core';

import { malformedField, Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { listRaces } from '../races/read';
import { exportCsv } from './exportCsv';
import { previewImport } from './preview';

export const raceFileRoutes: Routes = async (app, { db, clock }) => {
  app.addContentTypeParser(
    ['application/octet-stream', 'text/csv'],
    { parseAs: 'buffer' },
    (_, bytes, done) => done(null, bytes),
  );

  app.post(
    '/races/import/preview',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        querystring: importAnswersSchema,
        response: { 200: importPreviewSchema },
      },
      errorHandler(error) {
        throw error.statusCode === 413
          ? new Refusal(413, 'too_large', IMPORT_TOO_BIG_MESSAGE)
          : error;
      },
    },
    ({ body, query }) => {
      if (!Buffer.isBuffer(body)) {
        throw malformedField(
          'body',
          "Send the file's bytes as application/octet-stream.",
        );
      }
      return previewImport(body, query, latestTodayOnEarth(clock.now()));
    },
  );

  app.get('/races/export.csv', async ({ caller }, reply) => {
    const csv = exportCsv(await listRaces(db, caller.id));
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="races.csv"')
      .send(csv);
  });
};
