// In-process HTTP clients for the demo calendars and the tests.
import { randomBytes, randomUUID } from 'node:crypto';
import type { MediaKind } from '@advent/domain/options';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { App } from '../src/app-context';

export interface ApiResponse {
  statusCode: number;
  headers: LightMyRequestResponse['headers'];
  /** Parsed if the response is JSON, and text otherwise. */
  body: unknown;
  bytes: Buffer;
}

type Method = 'GET' | 'PUT' | 'POST' | 'DELETE';
type Payload = InjectOptions['payload'];

export async function sendRequest(app: App, options: InjectOptions): Promise<ApiResponse> {
  const response = await app.inject(options);
  const isJson = String(response.headers['content-type']).startsWith('application/json');
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    body: isJson ? response.json() : response.body,
    bytes: response.rawPayload,
  };
}

/** Acts as one owner on one calendar. */
export class CreatorClient {
  constructor(
    private readonly app: App,
    readonly ownerKey = randomBytes(16).toString('hex'),
    readonly calendarId: string = randomUUID(),
  ) {}

  requestUrl(method: Method, url: string, payload?: Payload): Promise<ApiResponse> {
    return sendRequest(this.app, {
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${this.ownerKey}` },
    });
  }

  /** `path` is relative to the calendar's URL. */
  requestPath(method: Method, path: string, payload?: Payload): Promise<ApiResponse> {
    return this.requestUrl(method, `/api/calendars/${this.calendarId}${path}`, payload);
  }

  getCalendar(): Promise<ApiResponse> {
    return this.requestPath('GET', '');
  }

  upsertCalendar(settings: object): Promise<ApiResponse> {
    return this.requestPath('PUT', '', settings);
  }

  upsertDoor(doorIndex: number, content: object): Promise<ApiResponse> {
    return this.requestPath('PUT', `/doors/${doorIndex}`, content);
  }

  uploadMedia(kind: MediaKind, bytes: Buffer, mediaId: string = randomUUID()): Promise<ApiResponse> {
    return this.requestPath('PUT', `/media/${mediaId}?kind=${kind}`, bytes);
  }

  setSecretQuestion(question: string, answer: string): Promise<ApiResponse> {
    return this.requestPath('PUT', '/secret-question', { question, answer });
  }

  sendCalendar(transactionId = `test-${randomUUID()}`): Promise<ApiResponse> {
    return this.requestPath('POST', '/send', { platform: 'ios', transactionId });
  }
}

/** Acts as one browser on one link, and stores the gate cookie. */
export class RecipientClient {
  private cookie = '';

  constructor(
    private readonly app: App,
    readonly shareToken: string,
  ) {}

  async requestUrl(method: Method, url: string, payload?: Payload): Promise<ApiResponse> {
    const response = await sendRequest(this.app, { method, url, payload, headers: { cookie: this.cookie } });
    this.cookie = response.headers['set-cookie']?.toString().split(';')[0] ?? this.cookie;
    return response;
  }

  /** `path` is relative to the link's API URL. */
  requestPath(method: Method, path: string, payload?: Payload): Promise<ApiResponse> {
    return this.requestUrl(method, `/api/shared/${this.shareToken}${path}`, payload);
  }

  getCalendar(): Promise<ApiResponse> {
    return this.requestPath('GET', '');
  }

  getPage(): Promise<ApiResponse> {
    return this.requestUrl('GET', `/c/${this.shareToken}`);
  }

  answerGate(answer: string): Promise<ApiResponse> {
    return this.requestPath('POST', '/gate', { answer });
  }

  openDoor(doorIndex: number): Promise<ApiResponse> {
    return this.requestPath('POST', `/doors/${doorIndex}/open`);
  }

  setReaction(doorIndex: number, emoji: string): Promise<ApiResponse> {
    return this.requestPath('PUT', `/doors/${doorIndex}/reaction`, { emoji });
  }

  setReply(doorIndex: number, text: string): Promise<ApiResponse> {
    return this.requestPath('PUT', `/doors/${doorIndex}/reply`, { text });
  }

  redeemCoupon(doorIndex: number, requestId: string = randomUUID()): Promise<ApiResponse> {
    return this.requestPath('POST', `/doors/${doorIndex}/redemption`, { requestId });
  }
}
