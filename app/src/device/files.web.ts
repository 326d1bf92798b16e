import { CSV_MIME_TYPES } from './csvTypes';
import type { PickedFile } from './types';

export function pickCsvFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ['.csv', ...CSV_MIME_TYPES].join();
  input.hidden = true;
  // Safari sends no events to an input that is outside the document.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file
          ? { name: file.name, size: file.size, read: () => file.arrayBuffer() }
          : null,
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
