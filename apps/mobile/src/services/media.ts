export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The app's media directory. Files are addressed by name, because iOS moves the directory on update. */
export interface MediaFiles {
  getUri: (fileName: string) => string;
  copyFile: (sourceUri: string, fileName: string) => Promise<void>;
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  /** Sends the file with PUT. Resolves for every HTTP status and rejects on a network failure. */
  uploadFile: (fileName: string, transfer: FileTransfer) => Promise<{ status: number; body: string }>;
  /** Rejects unless the status is 2xx. */
  downloadFile: (fileName: string, transfer: FileTransfer) => Promise<void>;
}

interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Writes an upright temporary copy whose longer side is at most `maxSidePixels`. */
  encodeImage: (uri: string, maxSidePixels: number, format: 'jpeg' | 'png') => Promise<EncodedImage>;
}

/** `rawUris` can be HEIC files of any size: pass them to `addMedia` or `encodeImage`. */
export type PhotoPickResult =
  { status: 'picked'; rawUris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhotos: (selectionLimit: number) => Promise<PhotoPickResult>;
  takePhoto: () => Promise<PhotoPickResult>;
}
