export interface HttpRequestOptions {
  /** A Buffer is sent as it is, and any other object as JSON. */
  body?: object;
  ownerKey?: string;
}

export async function sendHttpRequest(
  address: string,
  method: string,
  path: string,
  { body, ownerKey }: HttpRequestOptions = {},
) {
  const response = await fetch(address + path, {
    method,
    headers: { 'content-type': 'application/json', ...(ownerKey && { authorization: `Bearer ${ownerKey}` }) },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return { statusCode: response.status, body: isJson ? await response.json() : await response.text() };
}
