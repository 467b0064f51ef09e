import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { ApiError } from '../../api-error';

function assertBodySize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) throw new ApiError('BODY_TOO_LARGE', `body must be at most ${maxBytes} bytes`);
}

async function* readLimitedBody(request: IncomingMessage, maxBytes: number): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    // The socket must outlive a refusal, so that the client can read the response.
    for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) break;
      yield chunk;
    }
  } catch {
    throw new ApiError('INVALID_REQUEST', `the connection closed after ${byteCount} bytes of body`);
  }
  assertBodySize(byteCount, maxBytes);
}

/** Streams the body to `filePath`, so a slow or oversized upload holds no memory. */
export async function receiveBody(
  request: IncomingMessage,
  filePath: string,
  maxBytes: number,
): Promise<void> {
  assertBodySize(Number(request.headers['content-length'] ?? 0), maxBytes);
  try {
    await writeFile(filePath, readLimitedBody(request, maxBytes));
  } finally {
    request.resume();
  }
}
