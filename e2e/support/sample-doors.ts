import type { DoorContentInput, DoorType } from '@advent/domain/schemas/door';
import { MEDIA_IDS } from './sample-media';

export const SAMPLE_DOORS = {
  photo: {
    type: 'photo',
    text: 'We missed the last bus and I have never been happier to walk six miles.',
    mediaIds: [MEDIA_IDS.square],
  },
  voice: { type: 'voice', title: 'play this before bed', mediaIds: [MEDIA_IDS.voice] },
  coupon: {
    type: 'coupon',
    title: 'Breakfast in bed',
    text: 'Any Sunday. Pancakes included, washing-up too.',
  },
  clue: {
    type: 'clue',
    text: 'I’m cold inside but I hum all night. Look behind the peas, and to the right.',
  },
  handwriting: {
    type: 'handwriting',
    text: 'You make ordinary days feel like Fridays.',
    mediaIds: [MEDIA_IDS.handwriting],
  },
  song: {
    type: 'song',
    title: 'Kitchen Waltz',
    artist: 'The Lamplighters',
    songUrl: 'https://example.com/kitchen-waltz',
    text: 'This came on while the pasta boiled over. You kept dancing anyway.',
  },
  scratch: { type: 'scratch', text: 'We’re going to Lisbon in March!' },
  invite: {
    type: 'invite',
    placeName: 'The ice rink by the river',
    lat: 51.5111,
    lng: -0.1172,
    eventDateTime: '2026-12-12T18:30',
    eventTimeZone: 'Europe/London',
    text: 'Wear the big scarf. I’ll bring cocoa.',
  },
  question: { type: 'question', text: 'Which ordinary day with me would you live again?' },
} satisfies Record<DoorType, DoorContentInput>;

/** Doors 1 to 9, one of each type. */
export const ALL_DOOR_TYPES: DoorContentInput[] = Object.values(SAMPLE_DOORS);
