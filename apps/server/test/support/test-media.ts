import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { CreatorClient } from '../../dev/api-clients';
import { readVoiceFixture } from '../../dev/voice-fixture';
import { getMediaRootDirectory } from '../../src/features/media/media-paths';
import { getSuccessBody } from './test-calendars';
import type { TestServer } from './test-server';

/** Returns a single-color sharp image; choose the format with `.jpeg()`, `.png()` and so on. */
export function createImage(width = 60, height = 40, background = '#c03040') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function uploadPhoto(creatorClient: CreatorClient) {
  return getSuccessBody(creatorClient.uploadMedia('image', await createImage().jpeg().toBuffer()));
}

/** Fills doors 1 to 9 with one door of each type, with `marker` in every text field. */
export async function fillAllDoorTypes(creatorClient: CreatorClient, marker = 'marker') {
  const photo = await uploadPhoto(creatorClient);
  const drawing = await getSuccessBody(
    creatorClient.uploadMedia('drawing', await createImage().png().toBuffer()),
  );
  const recording = await getSuccessBody(creatorClient.uploadMedia('audio', await readVoiceFixture()));
  const scratchPhoto = await uploadPhoto(creatorClient);
  const cluePhoto = await uploadPhoto(creatorClient);
  const doors = [
    { type: 'photo', text: marker, mediaIds: [photo.id] },
    { type: 'handwriting', text: marker, mediaIds: [drawing.id] },
    { type: 'voice', title: marker, mediaIds: [recording.id] },
    { type: 'scratch', coverColor: 'blush', text: marker, mediaIds: [scratchPhoto.id] },
    { type: 'coupon', title: marker, text: marker },
    {
      type: 'invite',
      placeName: marker,
      lat: 48.858371,
      lng: 2.294481,
      eventDateTime: '2027-01-09T19:30',
      eventTimeZone: 'Europe/Paris',
      text: marker,
    },
    { type: 'clue', text: marker, mediaIds: [cluePhoto.id] },
    { type: 'question', text: marker },
    { type: 'song', title: marker, artist: marker, songUrl: `https://example.com/${marker}`, text: marker },
  ];
  for (const [offset, content] of doors.entries()) {
    await getSuccessBody(creatorClient.upsertDoor(offset + 1, content));
  }
  return { doors, mediaIds: [photo, drawing, recording, scratchPhoto, cluePhoto].map((media) => media.id) };
}

/** Returns the name of every file under the media root, staged ones included. */
export async function listMediaFiles({ config }: TestServer) {
  const mediaRoot = getMediaRootDirectory(config);
  if (!existsSync(mediaRoot)) return [];
  const entries = await readdir(mediaRoot, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}
