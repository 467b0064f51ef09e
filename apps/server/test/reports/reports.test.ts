import { expect, test } from 'vitest';
import type { RecipientClient } from '../../dev/api-clients';
import { hasCalendarDirectory } from '../support/stored-data';
import { createSentCalendar, createViewClient } from '../support/test-calendars';
import { runOperator } from '../support/test-operator';
import { createCalendarKeptByBoth } from '../support/test-retention';
import { createTestServer } from '../support/test-server';

async function reportCalendar(recipientClient: RecipientClient, reason = 'Unwanted') {
  expect((await recipientClient.requestPath('POST', '/reports', { reason })).statusCode).toBe(204);
}

test('a report is listed once, however often it is retried', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar();

  await reportCalendar(recipientClient);
  await reportCalendar(recipientClient);

  expect(await runOperator(server, 'list-reports')).toEqual([
    `2026-11-20T12:00:00.000Z ${creatorClient.calendarId} 'Unwanted'`,
  ]);
});

test('a calendar can be reported from its gate', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar();
  await creatorClient.setSecretQuestion('Where did we meet?', 'Paris');

  await reportCalendar(recipientClient);

  expect((await runOperator(server, 'list-reports')).join()).toContain('Unwanted');
});

test('a report from the preview is not stored', async () => {
  const { server, creatorClient } = await createSentCalendar();

  await reportCalendar(await createViewClient(server, creatorClient, 'preview'));

  expect(await runOperator(server, 'list-reports')).toEqual(['No open reports']);
});

test('a calendar has at most 20 open reports', async () => {
  const { server, recipientClient } = await createSentCalendar();

  await Promise.all(
    Array.from({ length: 25 }, (_, index) => reportCalendar(recipientClient, `Reason ${index}`)),
  );

  expect(await runOperator(server, 'list-reports')).toHaveLength(20);
});

test('control characters in a reason are printed escaped', async () => {
  const { server, recipientClient } = await createSentCalendar();

  await reportCalendar(recipientClient, 'first\n\u001b[2Jsecond');

  expect((await runOperator(server, 'list-reports')).join()).toContain(String.raw`'first\n\x1B[2Jsecond'`);
});

test('show-calendar prints the title and locked doors', async () => {
  const { server, creatorClient } = await createSentCalendar();

  const lines = await runOperator(server, 'show-calendar', creatorClient.calendarId);

  expect(lines[0]).toContain('Our December');
  expect(lines[1]).toMatch(/^Door 1: .*Breakfast in bed/);
});

test('dismiss-reports deletes the reports and leaves the calendar', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar();
  await reportCalendar(recipientClient);

  await runOperator(server, 'dismiss-reports', creatorClient.calendarId);

  expect(await runOperator(server, 'list-reports')).toEqual(['No open reports']);
  expect((await recipientClient.getCalendar()).statusCode).toBe(200);
});

test('take-down deletes a kept calendar for both sides', async () => {
  const { server, creatorClient, recipientClient } = await createCalendarKeptByBoth();

  await runOperator(server, 'take-down', creatorClient.calendarId);

  expect((await recipientClient.getCalendar()).statusCode).toBe(410);
  expect((await creatorClient.getCalendar()).statusCode).toBe(410);
  expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
});

test.each(['show-calendar', 'dismiss-reports', 'take-down'])(
  '%s rejects an unknown calendar',
  async (name) => {
    const server = await createTestServer();

    await expect(runOperator(server, name, 'unknown')).rejects.toThrow('calendarId unknown');
  },
);

test.each([[[]], [['unknown']], [['take-down']]])(
  'the command line %j prints the usage',
  async (commandLine) => {
    const server = await createTestServer();

    await expect(runOperator(server, ...commandLine)).rejects.toThrow('Usage:');
  },
);
