import { randomUUID } from 'node:crypto';
import type { CreatorClient } from '../../dev/api-clients';
import { getSuccessBody } from './test-calendars';

export function keepCalendar(creatorClient: CreatorClient, transactionId = `test-${randomUUID()}`) {
  return creatorClient.requestPath('POST', '/keep', { platform: 'ios', transactionId });
}

export function recordPurchase(
  creatorClient: CreatorClient,
  product: string,
  transactionId: string,
  platform = 'ios',
) {
  const { calendarId } = creatorClient;
  return creatorClient.requestUrl('POST', '/api/purchases', { platform, transactionId, product, calendarId });
}

export function listPurchases(creatorClient: CreatorClient) {
  return getSuccessBody(creatorClient.requestUrl('GET', '/api/purchases'));
}
