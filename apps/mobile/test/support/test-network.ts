import { ERROR_STATUS_CODES, type ErrorCode } from '@advent/domain/error-codes';
import { host } from './test-host';
import { TestSignal } from './test-signal';

type Handler = (send: () => Promise<Response>, signal: AbortSignal | null | undefined) => Promise<Response>;

/** The connection between the app and the real server. Patterns match `METHOD /path?query`. */
export class TestNetwork {
  readonly online = new TestSignal();
  readonly requests: string[] = [];
  private readonly responses: Promise<Response>[] = [];
  private rules: { pattern: RegExp; handler: Handler }[] = [];

  fetch = async (url: string, init: RequestInit): Promise<Response> => {
    if (!this.online.getValue()) throw new TypeError('Network request failed');
    const request = `${init.method ?? 'GET'} ${url.replace(/^http:\/\/[^/]+/, '')}`;
    this.requests.push(request);
    const send = () => {
      const response = host.fetch(url, init);
      this.responses.push(response);
      return response;
    };
    const rule = this.rules.find(({ pattern }) => pattern.test(request));
    return rule ? rule.handler(send, init.signal) : send();
  };

  /** Resolves once the server has answered every request sent so far. */
  waitUntilIdle() {
    return Promise.allSettled(this.responses);
  }

  /** Returns the function that removes the rule. */
  intercept(pattern: RegExp, handler: Handler) {
    const rule = { pattern, handler };
    this.rules.push(rule);
    return () => {
      this.rules = this.rules.filter((item) => item !== rule);
    };
  }

  /** Fails matching requests before the server receives them, or after it has handled them. */
  fail(pattern: RegExp, stage: 'request' | 'response' = 'request') {
    return this.intercept(pattern, async (send) => {
      if (stage === 'response') await send();
      throw new TypeError('Network request failed');
    });
  }

  /** Answers matching requests with the error `code`. */
  refuse(pattern: RegExp, code: ErrorCode) {
    const body = JSON.stringify({ code, message: 'refused by the test' });
    return this.intercept(
      pattern,
      async () => ({ status: ERROR_STATUS_CODES[code], text: async () => body }) as Response,
    );
  }

  /** Holds the next matching request, or its response, until `release` is called or it is aborted. */
  hold(pattern: RegExp, stage: 'request' | 'response' = 'request') {
    let release = () => {};
    const reached = new Promise<void>((markReached) => {
      const removeRule = this.intercept(pattern, async (send, signal) => {
        removeRule();
        const response = stage === 'response' ? await send() : null;
        await new Promise<void>((resolve, reject) => {
          release = resolve;
          signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
          markReached();
        });
        return response ?? send();
      });
    });
    return { reached, release: () => release() };
  }
}
