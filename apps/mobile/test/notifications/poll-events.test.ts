import { defineEventPollTask } from '../../src/features/notifications/event-poll-task';
import { pollEvents } from '../../src/features/notifications/poll-events';
import { createRuntime } from '../../src/runtime';
import { createRunningCalendar } from '../activity/activity-setup';

async function createNotifiedCalendar() {
  const calendar = await createRunningCalendar();
  const { notifications } = calendar.device.services;
  notifications.permission = 'granted';
  return { ...calendar, notifications };
}

test('alerts once for each event', async () => {
  const { runtime, calendarId, recipient, notifications } = await createNotifiedCalendar();
  await recipient.openDoor(1);
  await recipient.setReaction(1, '❤️');
  await recipient.setReply(1, 'Tea, always');

  await pollEvents(runtime);

  expect(notifications.messages).toEqual([
    { calendarId, title: 'Door 1 opened', body: 'Sam opened door 1' },
    { calendarId, title: 'Door 1', body: 'Sam reacted ❤️' },
    { calendarId, title: 'Sam answered door 1', body: 'Tea, always' },
  ]);
});

test('does not repeat an alert when polls overlap', async () => {
  const { runtime, recipient, notifications } = await createNotifiedCalendar();
  await recipient.openDoor(1);

  await Promise.all([pollEvents(runtime), pollEvents(runtime)]);

  expect(notifications.messages).toHaveLength(1);
});

test('does not repeat an alert after a restart', async () => {
  const { device, runtime, recipient, notifications } = await createNotifiedCalendar();
  await recipient.openDoor(1);
  await pollEvents(runtime);

  await pollEvents(await device.loadRuntime());

  expect(notifications.messages).toHaveLength(1);
});

test('combines a backlog into one summary', async () => {
  const { runtime, calendarId, recipient, notifications } = await createNotifiedCalendar();
  for (const doorIndex of [1, 2, 3]) await recipient.openDoor(doorIndex);
  await recipient.redeemCoupon(2);

  await pollEvents(runtime);

  expect(notifications.messages).toEqual([
    { calendarId, title: '4 updates from Sam', body: 'Latest: Sam used “Breakfast in bed”' },
  ]);
});

test('counts an event as unread without an alert when permission is denied', async () => {
  const { runtime, calendarId, recipient, notifications } = await createNotifiedCalendar();
  notifications.permission = 'denied';
  await recipient.openDoor(1);

  await pollEvents(runtime);

  expect(notifications.messages).toEqual([]);
  expect(runtime.eventStore.getState().unreadCounts).toEqual({ [calendarId]: 1 });
});

test('does not alert when notifications are turned off', async () => {
  const { runtime, recipient, notifications } = await createNotifiedCalendar();
  runtime.actions.setPreferences({ notificationsEnabled: false });
  await recipient.openDoor(1);

  await pollEvents(runtime);

  expect(notifications.messages).toEqual([]);
});

test('alerts from the background task in a process that renders nothing', async () => {
  const { device, recipient, notifications } = await createNotifiedCalendar();
  await recipient.openDoor(1);
  device.kill();
  defineEventPollTask(createRuntime(device.services));

  await device.services.backgroundTask.runHandler();

  expect(notifications.messages).toMatchObject([{ title: 'Door 1 opened' }]);
});
