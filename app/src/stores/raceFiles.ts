import {
  IMPORT_TOO_BIG_MESSAGE,
  MAX_IMPORT_BYTES,
  type ImportAnswers,
  type ImportPreview,
  type RaceFields,
} from '@running-club/core';
import { create } from 'zustand';

import { ApiError } from '@/api/errors';
import { raceFilesApi } from '@/api/raceFiles';
import { pickCsvFile } from '@/device/files';
import { shareTextFile } from '@/device/share';

import { raceLog } from './races';

export interface ImportDraft {
  fileName: string;
  bytes: Blob | ArrayBuffer;
  answers: ImportAnswers;
  preview: ImportPreview;
  /** The runner's own changes, by line. */
  corrections: Record<number, RaceFields>;
  ticks: Record<number, boolean>;
}

export const useImportDraft = create<{ draft?: ImportDraft }>(() => ({}));

export const dropDraft = () => useImportDraft.setState({ draft: undefined });

function changeDraft(change: (draft: ImportDraft) => Partial<ImportDraft>) {
  useImportDraft.setState(({ draft }) => ({
    draft: draft && { ...draft, ...change(draft) },
  }));
}

/** Resolves with whether there is now a draft to check. */
export async function chooseFile() {
  const file = await pickCsvFile();
  if (!file) {
    return false;
  }
  if ((file.size ?? 0) > MAX_IMPORT_BYTES) {
    throw new ApiError('too_large', IMPORT_TOO_BIG_MESSAGE, 413);
  }
  const bytes = await file.read();
  // With the log up to date, races imported on another device are recognised.
  const [preview] = await Promise.all([
    raceFilesApi.preview(bytes, {}),
    raceLog.sync(),
  ]);
  useImportDraft.setState({
    draft: {
      fileName: file.name,
      bytes,
      answers: {},
      preview,
      corrections: {},
      ticks: {},
    },
  });
  return true;
}

export async function reread({ bytes }: ImportDraft, answers: ImportAnswers) {
  const preview = await raceFilesApi.preview(bytes, answers);
  changeDraft(() => ({ answers, preview }));
}

export function tickLines(lines: number[], ticked: boolean) {
  const changed = Object.fromEntries(lines.map(line => [line, ticked]));
  changeDraft(({ ticks }) => ({ ticks: { ...ticks, ...changed } }));
}

export function correctLine(line: number, race: RaceFields) {
  changeDraft(({ corrections }) => ({
    corrections: { ...corrections, [line]: race },
  }));
  tickLines([line], true);
}

export async function exportRaces() {
  await raceLog.sendEdits();
  const csv = await raceFilesApi.exportCsv();
  // Reading the reply as text drops the byte order mark that Excel needs.
  const text = csv.replace(/^\ufeff?/, '\ufeff');
  await shareTextFile({ fileName: 'races.csv', mimeType: 'text/csv', text });
}
