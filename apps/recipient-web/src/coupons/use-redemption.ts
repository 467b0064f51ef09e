import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import { useMemo } from 'preact/hooks';
import { redeemCoupon } from '../api/calendar-api';
import type { TrackedRequest } from '../api/use-request';
import { useCalendar } from '../state/page-context';
import { useDoorAction } from '../state/use-door-action';

/** A version 4 UUID. `crypto.randomUUID` is missing on a plain-HTTP origin, such as a phone on the LAN uses. */
function createRequestId(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index: number) =>
    ((digits[index] ?? 0) % 16).toString(16),
  );
}

export function useRedemption(door: OpenedDoor): { request: TrackedRequest; redeem: () => void } {
  const { serverNow } = useCalendar();
  const { request, submit } = useDoorAction();
  // Every attempt has the same id, so a retry after a lost response repeats the success.
  const requestId = useMemo(createRequestId, []);
  return {
    request,
    redeem: () => submit(() => redeemCoupon(door.index, requestId), { ...door, redeemedAt: serverNow }),
  };
}
