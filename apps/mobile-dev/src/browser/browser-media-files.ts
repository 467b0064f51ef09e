import type { FileTransfer, MediaFiles } from '@advent/mobile/src/services/media';

/** Uses XMLHttpRequest, because fetch does not report upload progress. */
function uploadBlob(
  blob: Blob,
  { url, headers, signal, onProgress }: FileTransfer,
): ReturnType<MediaFiles['uploadFile']> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`PUT ${url} failed`));
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Stores the files in the browser's Cache Storage, and hands out object URLs. */
export async function createBrowserMediaFiles(): Promise<MediaFiles> {
  const cache = await caches.open('media');
  const objectUrls = new Map<string, string>();

  async function readBlob(fileName: string): Promise<Blob> {
    const response = await cache.match(`/${fileName}`);
    if (!response) throw new Error(`file ${fileName} does not exist`);
    return response.blob();
  }

  async function storeResponse(fileName: string, response: Response): Promise<void> {
    if (!response.ok) throw new Error(`source of ${fileName} answered with status ${response.status}`);
    const blob = await response.blob();
    await cache.put(`/${fileName}`, new Response(blob));
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  for (const request of await cache.keys()) {
    const fileName = new URL(request.url).pathname.slice(1);
    objectUrls.set(fileName, URL.createObjectURL(await readBlob(fileName)));
  }

  return {
    getUri: (fileName) => objectUrls.get(fileName) ?? '',
    copyFile: async (sourceUri, fileName) => storeResponse(fileName, await fetch(sourceUri)),
    writeFile: (fileName, bytes) => storeResponse(fileName, new Response(new Uint8Array(bytes))),
    async deleteFile(fileName) {
      objectUrls.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
    listFileNames: () => Promise.resolve([...objectUrls.keys()]),
    uploadFile: async (fileName, transfer) => uploadBlob(await readBlob(fileName), transfer),
    downloadFile: async (fileName, { url, headers, signal }) =>
      storeResponse(fileName, await fetch(url, { headers, signal })),
  };
}
