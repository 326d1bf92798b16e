import { Buffer } from 'node:buffer';

import { lasting } from './lasting';

const OPERATION_CANCELED = 'OPERATION_CANCELED';

/** Set `file` to `{ name, content }`, text or bytes. Null closes the picker. */
export const picker = lasting('picker', () => ({ file: null }));

async function pick() {
  if (!picker.file) {
    throw Object.assign(new Error('Cancelled'), { code: OPERATION_CANCELED });
  }
  const bytes = Buffer.from(picker.file.content);
  const uri = `data:text/csv;base64,${bytes.toString('base64')}`;
  return [{ uri, name: picker.file.name, size: bytes.length }];
}

export const library = {
  pick,
  types: { csv: 'csv', plainText: 'text' },
  errorCodes: { OPERATION_CANCELED },
  isErrorWithCode: error => 'code' in error,
};
