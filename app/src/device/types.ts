/** Shapes that a phone module and its web twin share. */

export interface TokenVault {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export type BuzzKind = 'success' | 'warning' | 'error';

export interface ImageToShare {
  fileName: string;
  /** In pixels, whatever the screen's density. */
  width: number;
  height: number;
}

export interface TextFileToShare {
  fileName: string;
  mimeType: string;
  text: string;
}

export type TextShareResult = 'shared' | 'copied';

export interface PickedFile {
  name: string;
  size: number | null;
  read(): Promise<Blob | ArrayBuffer>;
}
