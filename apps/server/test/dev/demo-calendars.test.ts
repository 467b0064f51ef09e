import { expect, test } from 'vitest';
import { CreatorClient, RecipientClient } from '../../dev/api-clients';
import { seedDemoCalendars } from '../../dev/demos/seed-demo-calendars';
import { DAY_MS } from '../../src/clock';
import { createTestServer } from '../support/test-server';

test('seeds a demo of each layout with all nine types', async () => {
  const server = await createTestServer();

  await seedDemoCalendars(server.app, server);

  const creatorClient = new CreatorClient(server.app, 'de300000000000000000000000000000');
  const { calendars } = (await creatorClient.requestUrl('GET', '/api/calendars')).body;
  expect(calendars.map(({ style }) => style).sort()).toEqual(['film', 'grid', 'grid', 'tree']);
  for (const { doors } of calendars) expect(new Set(doors.map((door) => door.content.type)).size).toBe(9);
});

test('a later run puts the demo back on day 7', async () => {
  const server = await createTestServer();
  await seedDemoCalendars(server.app, server);
  server.clock.advanceTime(10 * DAY_MS);

  await seedDemoCalendars(server.app, server);

  const recipientClient = new RecipientClient(server.app, 'DemoGrid00000000000000');
  expect((await recipientClient.openDoor(7)).statusCode).toBe(200);
  expect((await recipientClient.openDoor(8)).body.code).toBe('DOOR_LOCKED');
});
