import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { CreatorClient } from '../../dev/api-clients';
import { COUPON, createDraftCalendar, createSentCalendar, QUESTION } from '../support/test-calendars';
import { fillAllDoorTypes, uploadPhoto } from '../support/test-media';

function swapFirstDoors(creatorClient: CreatorClient, requestId = randomUUID()) {
  return creatorClient.requestPath('POST', '/door-swaps', { requestId, firstIndex: 1, secondIndex: 2 });
}

async function getContents(creatorClient: CreatorClient, doorCount: number) {
  const { doors } = (await creatorClient.getCalendar()).body;
  return doors.slice(0, doorCount).map((door) => door.content);
}

describe('upsertDoor', () => {
  test('stores all nine types', async () => {
    const { creatorClient } = await createDraftCalendar();

    const { doors } = await fillAllDoorTypes(creatorClient);

    expect(await getContents(creatorClient, 9)).toEqual(doors);
  });

  test.each([0, 25, 31])('refuses doorIndex %i of 24 doors and names it', async (doorIndex) => {
    const { creatorClient } = await createDraftCalendar();

    const response = await creatorClient.upsertDoor(doorIndex, COUPON);

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining('doorIndex') },
    });
  });

  test('refuses a javascript: link', async () => {
    const { creatorClient } = await createDraftCalendar();

    const response = await creatorClient.upsertDoor(2, {
      type: 'song',
      title: 'A',
      songUrl: 'javascript:alert(1)',
    });

    expect(response).toMatchObject({
      statusCode: 400,
      body: { message: expect.stringContaining('songUrl') },
    });
  });

  test('refuses the media of another calendar and retains the door', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    const otherPhoto = await uploadPhoto((await createDraftCalendar({ server })).creatorClient);

    const response = await creatorClient.upsertDoor(1, { type: 'photo', mediaIds: [otherPhoto.id] });

    expect(response).toMatchObject({ statusCode: 422, body: { code: 'MEDIA_UNKNOWN' } });
    expect(await getContents(creatorClient, 1)).toEqual([COUPON]);
  });

  test('refuses a photo in a voice door', async () => {
    const { creatorClient } = await createDraftCalendar();
    const photo = await uploadPhoto(creatorClient);

    const response = await creatorClient.upsertDoor(1, { type: 'voice', mediaIds: [photo.id] });

    expect(response.body).toEqual({
      code: 'INVALID_REQUEST',
      message: 'mediaIds: kind must be audio, received image',
    });
  });

  test('edits an unlocked door until it is opened', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });

    await creatorClient.upsertDoor(1, QUESTION);

    expect((await recipientClient.openDoor(1)).body.content).toEqual(QUESTION);
  });

  test('refuses to edit an opened door', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });
    await recipientClient.openDoor(1);

    const response = await creatorClient.upsertDoor(1, QUESTION);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'DOOR_ALREADY_OPENED' } });
  });

  test('accepts a retry of the stored content after the door is opened', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });
    await recipientClient.openDoor(1);

    const response = await creatorClient.upsertDoor(1, COUPON);

    expect(response.body.doors[0].openedAt).toBe('2026-12-03T12:00:00.000Z');
  });

  test('closes an opened empty door again when it is filled', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });
    await recipientClient.openDoor(2);

    await creatorClient.upsertDoor(2, QUESTION);

    const { doors } = (await recipientClient.getCalendar()).body;
    expect(doors[1]).toEqual({ index: 2, unlockAt: '2026-12-02T00:00:00.000Z' });
  });

  test('never replaces the content that a concurrent open returned', async () => {
    const doorIndexes = Array.from({ length: 24 }, (_, offset) => offset + 1);
    const doors = Object.fromEntries(doorIndexes.map((doorIndex) => [doorIndex, COUPON]));
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 24, doors });

    const responsePairs = await Promise.all(
      doorIndexes.map((doorIndex) =>
        Promise.all([recipientClient.openDoor(doorIndex), creatorClient.upsertDoor(doorIndex, QUESTION)]),
      ),
    );

    expect(await getContents(creatorClient, 24)).toEqual(
      responsePairs.map(([opened]) => opened.body.content),
    );
  });
});

describe('clearDoor', () => {
  test('empties the door', async () => {
    const { creatorClient } = await createDraftCalendar();

    expect((await creatorClient.requestPath('DELETE', '/doors/1')).body.doors[0].content).toBeNull();
  });

  test('refuses an opened door', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });
    await recipientClient.openDoor(1);

    expect((await creatorClient.requestPath('DELETE', '/doors/1')).body.code).toBe('DOOR_ALREADY_OPENED');
  });
});

describe('swapDoors', () => {
  test('exchanges the content and leaves the dates', async () => {
    const { creatorClient } = await createDraftCalendar({ doors: { 1: COUPON } });

    const { doors } = (await swapFirstDoors(creatorClient)).body;

    expect(doors.slice(0, 2)).toMatchObject([
      { content: null, unlockAt: '2026-12-01T00:00:00.000Z' },
      { content: COUPON, unlockAt: '2026-12-02T00:00:00.000Z' },
    ]);
  });

  test('moves the media that the recipient sees with its door', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 2 });
    const photo = await uploadPhoto(creatorClient);
    await creatorClient.upsertDoor(2, { type: 'photo', mediaIds: [photo.id] });

    await swapFirstDoors(creatorClient);

    expect((await recipientClient.openDoor(1)).body.media).toMatchObject([
      { id: photo.id, width: 60, height: 40 },
    ]);
    expect((await recipientClient.openDoor(2)).body.media).toEqual([]);
  });

  test('swaps once for concurrent retries', async () => {
    const { creatorClient } = await createDraftCalendar({ doors: { 1: COUPON, 2: QUESTION } });
    const requestId = randomUUID();

    await Promise.all(Array.from({ length: 10 }, () => swapFirstDoors(creatorClient, requestId)));

    expect(await getContents(creatorClient, 2)).toEqual([QUESTION, COUPON]);
  });

  test('changes neither door if one is opened', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({
      currentDay: 3,
      doors: { 1: COUPON, 2: QUESTION },
    });
    await recipientClient.openDoor(2);

    const response = await swapFirstDoors(creatorClient);

    expect(response.body.code).toBe('DOOR_ALREADY_OPENED');
    expect(await getContents(creatorClient, 2)).toEqual([COUPON, QUESTION]);
  });
});
