import { expect, test } from 'vitest';
import { createSentCalendar } from '../support/test-calendars';

const INVITE = {
  type: 'invite',
  placeName: 'Ice rink',
  eventDateTime: '2026-12-12T18:30',
  eventTimeZone: 'Europe/Paris',
} as const;

test('the reminders have one alarm for each remaining door', async () => {
  const { recipientClient } = await createSentCalendar({ currentDay: 22 });

  const { body, headers } = await recipientClient.requestPath('GET', '/reminders.ics');

  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  expect(body.match(/DTSTART:\w+/g)).toEqual(['DTSTART:20261223T000000Z', 'DTSTART:20261224T000000Z']);
  expect(body.match(/BEGIN:VALARM/g)).toHaveLength(2);
});

test('an invite has its place and its time in UTC', async () => {
  const { recipientClient } = await createSentCalendar({ currentDay: 1, doors: { 1: INVITE } });
  await recipientClient.openDoor(1);

  const { body } = await recipientClient.requestPath('GET', '/doors/1/invite.ics');

  expect(body.split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART:20261212T173000Z', 'LOCATION:Ice rink']),
  );
});

test('a line break in the text of an invite adds no property', async () => {
  const text = 'Hi\r\nSTATUS:CANCELLED\rSTATUS:CANCELLED';
  const invite = { ...INVITE, placeName: text, text, lat: 48.8, lng: 2.3 };
  const { recipientClient } = await createSentCalendar({ currentDay: 1, doors: { 1: invite } });
  await recipientClient.openDoor(1);

  const { body } = await recipientClient.requestPath('GET', '/doors/1/invite.ics');

  expect(body).toContain('SUMMARY:Hi');
  expect(body).not.toMatch(/^STATUS/m);
});
