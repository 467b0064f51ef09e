import { randomUUID } from 'node:crypto';
import { pollEvents } from '../../src/features/notifications/poll-events';
import { renderApp } from '../support/render-app';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

/** Sends a calendar with a question behind door 1 and a coupon behind door 2, and advances to day 3. */
export async function createRunningCalendar() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const { calendarId, sharedPath } = await createSentCalendar(runtime, {
    doors: {
      1: { type: 'question', text: 'Tea or coffee?' },
      2: { type: 'coupon', title: 'Breakfast in bed' },
    },
  });
  await pollEvents(runtime);
  await device.setTime('2026-12-03T07:41:00Z');

  const recipient = {
    getCalendar: () => device.callServer('GET', sharedPath),
    openDoor: (doorIndex: number) => device.callServer('POST', `${sharedPath}/doors/${doorIndex}/open`),
    setReaction: (doorIndex: number, emoji: string) =>
      device.callServer('PUT', `${sharedPath}/doors/${doorIndex}/reaction`, { emoji }),
    setReply: (doorIndex: number, text: string) =>
      device.callServer('PUT', `${sharedPath}/doors/${doorIndex}/reply`, { text }),
    redeemCoupon: (doorIndex: number) =>
      device.callServer('POST', `${sharedPath}/doors/${doorIndex}/redemption`, { requestId: randomUUID() }),
    keepCopy: () =>
      device.callServer('POST', `${sharedPath}/keep`, {
        keepCode: randomUUID().replaceAll('-', '').slice(0, 20).toUpperCase(),
      }),
  };

  async function purchaseKeep({ isRecipientAllowed = false } = {}) {
    await runtime.api.keepCalendar(calendarId, { platform: 'ios', transactionId: `test-keep-${calendarId}` });
    runtime.actions.applyServerCalendar(
      await runtime.api.setRecipientKeepAllowed(calendarId, isRecipientAllowed),
    );
  }

  return {
    device,
    runtime,
    calendarId,
    recipient,
    purchaseKeep,
    openActivity: () => renderApp(device, runtime, `/calendars/${calendarId}/activity`),
  };
}
