import { renderApp } from '../support/render-app';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

export const PAY_LABEL = 'Pay £4.99 and send';

/** Creates a draft with doors 1 and 2 filled. `openSendScreen` launches the app, or restarts it. */
export async function createCheckout({
  now,
  ...options
}: { now?: string } & Parameters<typeof createDraft>[1] = {}) {
  const device = await createTestDevice({ now });
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime, {
    doors: {
      1: { type: 'question', text: 'Tea or coffee?' },
      2: { type: 'coupon', title: 'Breakfast in bed' },
    },
    ...options,
  });
  await runtime.sync.confirmCalendar(calendarId);

  async function openSendScreen() {
    const nextRuntime = await device.loadRuntime();
    await renderApp(device, nextRuntime, `/calendars/${calendarId}/send`);
    return nextRuntime;
  }

  return { device, runtime, calendarId, billing: device.services.billing, openSendScreen };
}
