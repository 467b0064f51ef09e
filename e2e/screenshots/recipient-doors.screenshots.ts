import type { DoorContentInput } from '@advent/domain/schemas/door';
import { test } from '../support/fixtures';
import { dragFinger, tapDoor, visitSealedCalendar } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';
import { MEDIA_IDS } from '../support/sample-media';
import { captureScreen } from './recipient-capture';

const LONG_TITLE = 'A very slow Sunday with pancakes, newspapers, two pots of coffee and no alarm ☕';
const LONG_NOTE = 'I keep thinking about the morning the heating broke and we ate porridge in our coats. '
  .repeat(12)
  .slice(0, 1000);
const ARABIC_NOTE = 'كل يوم معك هو هدية، وأنا ممتن لكل لحظة قضيناها معًا هذا العام ❤️';
const JAPANESE_NOTE = 'あの日、終電を逃して一緒に歩いた夜のことを、今でもよく思い出します。🌙';
const { photo, voice, coupon, clue, song, scratch, invite, question } = SAMPLE_DOORS;

const DOORS: Record<string, DoorContentInput | null> = {
  ...SAMPLE_DOORS,
  empty: null,
  'photo-strip': { ...photo, mediaIds: [MEDIA_IDS.strip] },
  'photo-panorama-arabic': { ...photo, text: ARABIC_NOTE, mediaIds: [MEDIA_IDS.panorama] },
  'photo-portrait-japanese': { ...photo, text: JAPANESE_NOTE, mediaIds: [MEDIA_IDS.portrait] },
  'photo-long': { ...photo, text: LONG_NOTE },
  'voice-long': { ...voice, title: LONG_TITLE },
  'coupon-long': { ...coupon, title: LONG_TITLE, text: LONG_NOTE, doorStyle: { color: 'gold' } },
  'clue-photo': { ...clue, text: ARABIC_NOTE, mediaIds: [MEDIA_IDS.landscape] },
  'song-long': { ...song, title: LONG_TITLE, artist: '坂本龍一', text: LONG_NOTE },
  'scratch-photo': { ...scratch, coverColor: 'cranberry', mediaIds: [MEDIA_IDS.portrait] },
  'invite-abroad': {
    ...invite,
    placeName: '東京タワー、港区芝公園4丁目',
    eventTimeZone: 'Asia/Tokyo',
    text: JAPANESE_NOTE,
  },
  'question-long': { ...question, text: LONG_NOTE },
};

for (const [name, door] of Object.entries(DOORS)) {
  test(`recipient door: ${name}`, async ({ page, createCalendar }) => {
    const { pageUrl } = await createCalendar({ doors: [coupon, door], openedDoorCount: 2 });
    await page.goto(pageUrl);
    await tapDoor(page, 2);
    await captureScreen(page, `door-${name}`);
  });
}

test('recipient door: after an action', async ({ page, createCalendar }) => {
  const doors = [scratch, coupon, question, { ...photo, mediaIds: [MEDIA_IDS.panorama] }];
  await visitSealedCalendar(page, (await createCalendar({ doors })).pageUrl);

  await tapDoor(page, 1);
  await dragFinger(page.getByRole('img', { name: 'Scratch card foil' }), [
    [0.15, 0.45],
    [0.45, 0.3],
    [0.2, 0.6],
    [0.7, 0.32],
    [0.4, 0.62],
    [0.85, 0.42],
  ]);
  await captureScreen(page, 'action-scratching');
  await page.getByRole('button', { name: 'Reveal without scratching' }).tap();
  await page.getByRole('button', { name: 'Love it' }).tap();
  await captureScreen(page, 'action-revealed');
  await page.goBack();

  await tapDoor(page, 2);
  await page.getByRole('button', { name: 'Redeem' }).tap();
  await page.getByText('Enjoy!').waitFor();
  await captureScreen(page, 'action-redeemed');
  await page.goBack();

  await tapDoor(page, 3);
  await page.getByLabel('Your answer').fill('The rainy Tuesday we built the bookshelf upside down.');
  await page.route('**/reply', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Send answer' }).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'action-reply-failed');
  await page.getByRole('button', { name: 'Try again' }).tap();
  await page.getByRole('button', { name: 'Change my answer' }).waitFor();
  await captureScreen(page, 'action-replied');
  await page.goBack();

  await tapDoor(page, 4);
  await page.getByRole('button', { name: 'Enlarge' }).tap();
  await captureScreen(page, 'action-enlarged');
});
