import { importPreviewSchema, type ImportAnswers } from '@running-club/core';
import { string } from 'zod';

import { call, get } from '.';

/** A large file on a slow link takes longer than any other call. */
const UPLOAD_TIMEOUT_MS = 120_000;

export const raceFilesApi = {
  preview: (bytes: Blob | ArrayBuffer, answers: ImportAnswers) =>
    call(importPreviewSchema, {
      method: 'POST',
      url: '/races/import/preview',
      headers: { 'Content-Type': 'application/octet-stream' },
      params: answers,
      data: bytes,
      timeout: UPLOAD_TIMEOUT_MS,
    }),
  exportCsv: () => get(string(), '/races/export.csv'),
};
