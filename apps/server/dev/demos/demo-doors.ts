import type { MediaKind } from '@advent/domain/options';
import { addDays } from '@advent/domain/plain-date';
import type { DoorContentInput } from '@advent/domain/schemas/door';
import { getTemplateDoors } from '@advent/domain/templates/template-doors';
import { readVoiceFixture } from '../voice-fixture';
import {
  createDemoHandwriting,
  createDemoPhoto,
  createDemoPhotoStrip,
  HANDWRITTEN_LINES,
} from './demo-images';

export const DEMO_TIME_ZONE = 'Europe/London';

// Media ids are scoped to a calendar, so every demo uses the same ones.
const MEDIA_IDS = {
  sunset: 'de300000-0000-4000-8000-000000000001',
  morning: 'de300000-0000-4000-8000-000000000002',
  strip: 'de300000-0000-4000-8000-000000000003',
  handwriting: 'de300000-0000-4000-8000-000000000004',
  voice: 'de300000-0000-4000-8000-000000000005',
};

export interface DemoMedia {
  id: string;
  kind: MediaKind;
  bytes: Buffer;
}

export async function createDemoMedia(): Promise<DemoMedia[]> {
  return [
    { id: MEDIA_IDS.sunset, kind: 'image', bytes: await createDemoPhoto(0, 1200, 1260) },
    { id: MEDIA_IDS.morning, kind: 'image', bytes: await createDemoPhoto(1, 1400, 1050) },
    { id: MEDIA_IDS.strip, kind: 'image', bytes: await createDemoPhotoStrip() },
    { id: MEDIA_IDS.handwriting, kind: 'drawing', bytes: await createDemoHandwriting() },
    { id: MEDIA_IDS.voice, kind: 'audio', bytes: await readVoiceFixture() },
  ];
}

/** Returns ten doors: each type once, and a photo strip. */
function createShowcaseDoors(today: string): DoorContentInput[] {
  return [
    { type: 'handwriting', text: HANDWRITTEN_LINES.join(' '), mediaIds: [MEDIA_IDS.handwriting] },
    { type: 'coupon', title: 'Breakfast in bed', text: 'Any lazy Sunday. Pancakes, coffee and no alarm.' },
    { type: 'voice', title: 'A little tune for you', mediaIds: [MEDIA_IDS.voice] },
    { type: 'scratch', coverColor: 'gold', text: 'We are going to Lisbon in March!' },
    {
      type: 'invite',
      placeName: 'Somerset House ice rink',
      lat: 51.5111,
      lng: -0.1172,
      eventDateTime: `${addDays(today, 7)}T18:30`,
      eventTimeZone: DEMO_TIME_ZONE,
      text: 'Wear the warm socks. I promise to fall over first.',
    },
    { type: 'photo', text: 'Three frames, and we blinked in none of them.', mediaIds: [MEDIA_IDS.strip] },
    {
      type: 'photo',
      text: 'The evening we missed the last bus and did not mind at all. I would miss it again.',
      mediaIds: [MEDIA_IDS.sunset],
    },
    {
      type: 'song',
      title: 'Harvest Moon',
      artist: 'Neil Young',
      songUrl: 'https://en.wikipedia.org/wiki/Harvest_Moon_(Neil_Young_song)',
      text: 'It was playing in the kitchen the first time we danced. The pasta did not survive.',
    },
    { type: 'question', text: 'Which day of this year would you live all over again?' },
    {
      type: 'clue',
      text: 'I keep your toes warm on walks like this one. Look inside the left of us.',
      mediaIds: [MEDIA_IDS.morning],
    },
  ];
}

/** Starts at `firstShowcaseIndex`, so that the demos together unlock every type by day 7. */
export function createDemoDoors(
  today: string,
  length: 24 | 30,
  firstShowcaseIndex: number,
): DoorContentInput[] {
  const showcaseDoors = createShowcaseDoors(today);
  const laterDoors = getTemplateDoors('partner', length)
    .slice(showcaseDoors.length)
    .map((door, offset): DoorContentInput => {
      if (door.kind === 'content') return door.content;
      const mediaId = offset % 2 === 0 ? MEDIA_IDS.morning : MEDIA_IDS.sunset;
      return { type: 'photo', text: 'Let’s go back here soon.', mediaIds: [mediaId] };
    });
  return [
    ...showcaseDoors.slice(firstShowcaseIndex),
    ...showcaseDoors.slice(0, firstShowcaseIndex),
    ...laterDoors,
  ];
}
