import { PixelRatio, Platform, type View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { pngFileName, safeFileName } from './fileNames';
import type { ImageToShare, TextFileToShare, TextShareResult } from './types';

async function shareFile(fileName: string, type: string, base64: string) {
  await Share.open({
    // Only the plural options treat a name alike on both platforms.
    urls: [`data:${type};base64,${base64}`],
    filenames: [safeFileName(fileName)],
    type,
    // The library's file provider does not cover Android's external cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

function utf8ToBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** The view needs `collapsable={false}`, or it may have no native view to draw. */
export async function shareViewAsImage(
  view: View,
  { fileName, width, height }: ImageToShare,
): Promise<void> {
  // view-shot takes points on iOS and pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const png = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
  await shareFile(pngFileName(fileName), 'image/png', png);
}

export function shareTextFile(file: TextFileToShare): Promise<void> {
  return shareFile(file.fileName, file.mimeType, utf8ToBase64(file.text));
}

export async function shareText(message: string): Promise<TextShareResult> {
  await Share.open({ message, failOnCancel: false });
  return 'shared';
}
