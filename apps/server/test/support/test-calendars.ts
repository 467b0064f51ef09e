import type { DoorContentInput } from '@advent/domain/schemas/door';
import { expect } from 'vitest';
import { CreatorClient, RecipientClient, type ApiResponse } from '../../dev/api-clients';
import { DAY_MS } from '../../src/clock';
import { createTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Door N unlocks at 00:00 UTC on N December 2026. */
export const DEFAULT_SETTINGS = {
  title: 'Our December',
  recipientName: 'Sam',
  length: 24,
  template: 'blank',
  style: 'grid',
  mode: 'end',
  anchorDate: '2026-12-24',
  unlockTime: '00:00',
  timeZone: 'Europe/London',
};

export const COUPON = { type: 'coupon', title: 'Breakfast in bed', text: 'Any Sunday' } as const;
export const QUESTION = { type: 'question', text: 'Where should we go next?' } as const;

interface CalendarOptions extends TestServerOptions {
  /** Defaults to a new server. */
  server?: TestServer;
  ownerKey?: string;
  settings?: object;
  /** Content by door index. Defaults to a coupon in door 1. */
  doors?: Record<number, DoorContentInput>;
}

export async function getSuccessBody(responsePromise: Promise<ApiResponse>) {
  const { statusCode, body } = await responsePromise;
  expect(statusCode, JSON.stringify(body)).toBe(200);
  return body;
}

/** Sets the clock to noon of the default schedule's `day`. */
export function setCurrentDay(server: TestServer, day: number) {
  server.clock.setTime('2026-12-01T12:00:00Z');
  server.clock.advanceTime((day - 1) * DAY_MS);
}

export async function createDraftCalendar(options: CalendarOptions = {}) {
  const server = options.server ?? (await createTestServer(options));
  const creatorClient = new CreatorClient(server.app, options.ownerKey);
  await getSuccessBody(creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, ...options.settings }));
  for (const [doorIndex, content] of Object.entries(options.doors ?? { 1: COUPON })) {
    await getSuccessBody(creatorClient.upsertDoor(Number(doorIndex), content));
  }
  return { server, creatorClient };
}

/** Without `currentDay`, the clock stays where it was: before door 1 on a new server. */
export async function createSentCalendar(options: CalendarOptions & { currentDay?: number } = {}) {
  const { server, creatorClient } = await createDraftCalendar(options);
  const { shareToken } = await getSuccessBody(creatorClient.sendCalendar());
  if (options.currentDay !== undefined) setCurrentDay(server, options.currentDay);
  return { server, creatorClient, recipientClient: new RecipientClient(server.app, shareToken) };
}

export async function createViewClient(server: TestServer, creatorClient: CreatorClient, view: string) {
  const { url } = await getSuccessBody(creatorClient.requestPath('POST', '/view-links', { view }));
  return new RecipientClient(server.app, url.replace('/c/', ''));
}
