import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../dev/api-clients';
import { readVoiceFixture } from '../../dev/voice-fixture';
import { createSentCalendar } from '../support/test-calendars';
import { fillAllDoorTypes, uploadPhoto } from '../support/test-media';

async function requestVoiceRange(range: string) {
  const { server, creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });
  await fillAllDoorTypes(creatorClient);
  const [recording] = (await recipientClient.openDoor(3)).body.media;
  return sendRequest(server.app, { url: recording.url, headers: { range } });
}

describe('download', () => {
  test('serves a byte range of a recording with private caching', async () => {
    const response = await requestVoiceRange('bytes=100-199');

    expect(response).toMatchObject({
      statusCode: 206,
      headers: { 'content-type': 'audio/mp4', 'cache-control': 'private, max-age=604800, immutable' },
    });
    expect(response.bytes).toEqual((await readVoiceFixture()).subarray(100, 200));
  });

  test('answers 416 for a range past the end', async () => {
    expect((await requestVoiceRange('bytes=9999999-')).statusCode).toBe(416);
  });
});

describe('cover', () => {
  test('is visible to the recipient before any door is opened', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar();
    const photo = await uploadPhoto(creatorClient);

    await creatorClient.requestPath('PUT', '/cover', { mediaId: photo.id });

    const { cover } = (await recipientClient.getCalendar()).body;
    expect((await recipientClient.requestUrl('GET', cover.url)).headers['content-type']).toBe('image/jpeg');
  });

  test('is hidden again after its removal', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar();
    const photo = await uploadPhoto(creatorClient);
    await creatorClient.requestPath('PUT', '/cover', { mediaId: photo.id });

    await creatorClient.requestPath('PUT', '/cover', { mediaId: null });

    expect((await recipientClient.requestPath('GET', `/media/${photo.id}`)).body.code).toBe(
      'MEDIA_NOT_FOUND',
    );
  });
});
