import { randomBytes, randomUUID } from 'node:crypto';
import type { MediaKind } from '@advent/domain/options';
import type { CreatorCalendar } from '@advent/domain/schemas/calendar';

/** Acts over HTTP as one owner on one calendar. Every method throws on a status other than 2xx. */
export class CreatorApi {
  constructor(
    private readonly origin: string,
    readonly ownerKey: string = randomBytes(16).toString('hex'),
    readonly calendarId: string = randomUUID(),
  ) {}

  async requestUrl<T>(method: string, url: string, body?: object): Promise<T> {
    const contentType = body instanceof Uint8Array ? 'application/octet-stream' : 'application/json';
    const response = await fetch(this.origin + url, {
      method,
      headers: { authorization: `Bearer ${this.ownerKey}`, ...(body && { 'content-type': contentType }) },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as T;
  }

  /** `path` is relative to the calendar's URL. */
  requestPath<T = CreatorCalendar>(method: string, path: string, body?: object): Promise<T> {
    return this.requestUrl(method, `/api/calendars/${this.calendarId}${path}`, body);
  }

  uploadMedia(kind: MediaKind, bytes: Buffer, mediaId: string): Promise<unknown> {
    return this.requestPath('PUT', `/media/${mediaId}?kind=${kind}`, bytes);
  }

  purchaseProduct(product: 'send' | 'keep'): Promise<CreatorCalendar> {
    return this.requestPath('POST', `/${product}`, {
      platform: 'ios',
      transactionId: `test-${randomUUID()}`,
    });
  }

  /** Buys "keep" and extends it to the recipient. */
  async allowRecipientKeep(): Promise<void> {
    await this.purchaseProduct('keep');
    await this.requestPath('PUT', '/recipient-keep', { allowed: true });
  }

  /** Returns an absolute URL. */
  async createViewLink(view: 'preview' | 'album'): Promise<string> {
    const { url } = await this.requestPath<{ url: string }>('POST', '/view-links', { view });
    return this.origin + url;
  }
}
