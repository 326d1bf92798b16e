import type { View } from 'react-native';

import { pngFileName, safeFileName } from './fileNames';
import type { ImageToShare, TextFileToShare, TextShareResult } from './types';

const DOWNLOAD_GRACE_MS = 60_000;

/** False when the browser has no share sheet for this, or refuses to open it. */
async function openShareSheet(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) {
    return false;
  }
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    const closedByUser =
      error instanceof DOMException && error.name === 'AbortError';
    return closedByUser;
  }
}

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

async function drawAsPng(element: HTMLElement, width: number, height: number) {
  const [{ default: html2canvas }] = await Promise.all([
    import('html2canvas-pro'),
    document.fonts.ready,
  ]);
  const drawn = await html2canvas(element, {
    scale: width / element.offsetWidth,
    backgroundColor: null,
    logging: false,
  });
  // Scaling can land a pixel off, so copy to a canvas of the exact size.
  const exact = new OffscreenCanvas(width, height);
  exact.getContext('2d')?.drawImage(drawn, 0, 0, width, height);
  return exact.convertToBlob({ type: 'image/png' });
}

export async function shareViewAsImage(
  view: View,
  { fileName, width, height }: ImageToShare,
): Promise<void> {
  // In react-native-web a view's ref is its DOM element.
  const png = await drawAsPng(view as unknown as HTMLElement, width, height);
  const name = safeFileName(pngFileName(fileName));
  const file = new File([png], name, { type: png.type });
  if (!(await openShareSheet({ files: [file] }))) {
    download(file);
  }
}

export async function shareTextFile(file: TextFileToShare): Promise<void> {
  const name = safeFileName(file.fileName);
  download(new File([file.text], name, { type: file.mimeType }));
}

export async function shareText(message: string): Promise<TextShareResult> {
  if (await openShareSheet({ text: message })) {
    return 'shared';
  }
  await navigator.clipboard.writeText(message);
  return 'copied';
}
