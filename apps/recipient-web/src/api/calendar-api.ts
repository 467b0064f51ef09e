import type { ReactionEmoji } from '@advent/domain/options';
import type { OpenedDoor, RecipientResponse } from '@advent/domain/schemas/recipient';
import { sendIdempotentRequest, sendRequest } from './http-client';

/** The page's path is `/c/<shareToken>`. */
export function getShareToken(pagePath = location.pathname): string {
  return pagePath.split('/')[2] ?? '';
}

export function getApiPath(suffix = ''): string {
  return `/api/shared/${getShareToken()}${suffix}`;
}

export function fetchCalendar(): Promise<RecipientResponse> {
  return sendIdempotentRequest('GET', getApiPath());
}

export function submitGateAnswer(answer: string): Promise<RecipientResponse> {
  return sendRequest('POST', getApiPath('/gate'), { answer });
}

export function openDoor(doorIndex: number): Promise<OpenedDoor> {
  return sendIdempotentRequest('POST', getApiPath(`/doors/${doorIndex}/open`));
}

export function setReaction(doorIndex: number, emoji: ReactionEmoji): Promise<OpenedDoor> {
  return sendIdempotentRequest('PUT', getApiPath(`/doors/${doorIndex}/reaction`), { emoji });
}

export function setReply(doorIndex: number, text: string): Promise<OpenedDoor> {
  return sendIdempotentRequest('PUT', getApiPath(`/doors/${doorIndex}/reply`), { text });
}

export function revealScratchCard(doorIndex: number): Promise<OpenedDoor> {
  return sendIdempotentRequest('POST', getApiPath(`/doors/${doorIndex}/reveal`));
}

export function redeemCoupon(doorIndex: number, requestId: string): Promise<OpenedDoor> {
  return sendIdempotentRequest('POST', getApiPath(`/doors/${doorIndex}/redemption`), { requestId });
}

export function keepRecipientCopy(keepCode: string): Promise<RecipientResponse> {
  return sendIdempotentRequest('POST', getApiPath('/keep'), { keepCode });
}

export function deleteRecipientCopy(keepCode: string): Promise<void> {
  return sendRequest('POST', getApiPath('/keep-deletion'), { keepCode });
}

export function accessKeptCopy(keepCode: string): Promise<{ url: string }> {
  return sendIdempotentRequest('POST', '/api/kept-copies/access', { keepCode });
}

export function submitReport(reason: string): Promise<void> {
  return sendRequest('POST', getApiPath('/reports'), { reason });
}
