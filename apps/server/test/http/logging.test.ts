import { expect, test } from 'vitest';
import { requestEveryOperation } from '../support/api-operations';
import { createSentCalendar } from '../support/test-calendars';
import { fillAllDoorTypes } from '../support/test-media';

const MARKER = 'private-marker';

test('the debug log has no key, token, cookie or content', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar({
    currentDay: 9,
    settings: { title: MARKER },
    environment: { LOG_LEVEL: 'debug' },
  });
  const { shareToken } = recipientClient;
  await fillAllDoorTypes(creatorClient, MARKER);
  await creatorClient.setSecretQuestion(MARKER, MARKER);
  const [cookie] = String((await recipientClient.answerGate(MARKER)).headers['set-cookie']).split(';');

  await recipientClient.requestPath('GET', '/unknown-route');
  await recipientClient.requestPath('GET', '/%E0%A4%A');
  await requestEveryOperation(server, {
    // The album's exports need Chromium.
    filter: ({ path }) => !path.includes('album'),
    values: {
      calendarId: creatorClient.calendarId,
      shareToken,
      text: MARKER,
      reason: MARKER,
      answer: MARKER,
    },
    headers: { authorization: `Bearer ${creatorClient.ownerKey}`, cookie },
  });

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/api/shared/:shareToken/gate"');
  for (const secret of [MARKER, shareToken, creatorClient.ownerKey, cookie.split('=')[1]]) {
    expect(log).not.toContain(secret);
  }
});

test('logs an error without the properties that can quote a row', async () => {
  const error = Object.assign(new Error('insert failed'), { detail: MARKER });
  const notificationSender = { sendNotification: () => Promise.reject(error) };
  const { server, recipientClient } = await createSentCalendar({ currentDay: 1, notificationSender });

  await recipientClient.openDoor(1);

  expect(server.logLines.join('')).toContain('insert failed');
  expect(server.logLines.join('')).not.toContain(MARKER);
});
