import { Directory, File, Paths } from 'expo-file-system';
import type { MediaFiles } from '../media';

const mediaDirectory = new Directory(Paths.document, 'media');
const mediaDirectoryUri = mediaDirectory.uri;

function getFile(fileName: string): File {
  return new File(mediaDirectory, fileName);
}

function ensureDirectory(): Directory {
  mediaDirectory.create({ idempotent: true });
  return mediaDirectory;
}

/** The file system's synchronous calls throw; this turns their errors into rejections. */
function callAsync<T>(call: () => T): Promise<T> {
  return new Promise((resolve) => resolve(call()));
}

export const nativeMediaFiles: MediaFiles = {
  // Selectors call this on every store update, so it creates no native object.
  getUri: (fileName) => Paths.join(mediaDirectoryUri, fileName),
  async copyFile(sourceUri, fileName) {
    await new File(sourceUri).copy(new File(ensureDirectory(), fileName), { overwrite: true });
  },
  writeFile: (fileName, bytes) => callAsync(() => new File(ensureDirectory(), fileName).write(bytes)),
  deleteFile: (fileName) => callAsync(() => getFile(fileName).delete()),
  listFileNames: () =>
    callAsync(() =>
      ensureDirectory()
        .list()
        .map(({ name }) => name),
    ),
  uploadFile: (fileName, { url, headers, signal, onProgress }) =>
    getFile(fileName).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    await File.downloadFileAsync(url, new File(ensureDirectory(), fileName), {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  },
};
