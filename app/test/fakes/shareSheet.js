import { Buffer } from 'node:buffer';

import { lasting } from './lasting';

/** `shared` lists `{ message }` or `{ fileName, type, bytes }`. */
export const shareSheet = lasting('shareSheet', () => ({
  shared: [],
  closedByUser: false,
  timesOpened: 0,
}));

async function open({ message, urls, filenames, type, failOnCancel = true }) {
  shareSheet.timesOpened += 1;
  if (shareSheet.closedByUser) {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  }
  const bytes = urls && Buffer.from(urls[0].split(';base64,')[1], 'base64');
  shareSheet.shared.push(
    bytes ? { fileName: filenames[0], type, bytes } : { message },
  );
  return { success: true };
}

export const library = { default: { open } };
