import { unzipSync } from 'fflate';
import { createFullAlbum } from '../support/album-doors';
import { downloadFile, readPdfPages, visitAlbum } from '../support/album-page';
import { expect, test } from '../support/fixtures';
import { ALL_DOOR_TYPES, SAMPLE_DOORS } from '../support/sample-doors';
import { getSampleMedia, MEDIA_IDS } from '../support/sample-media';

const { coupon, photo, question, scratch, voice } = SAMPLE_DOORS;

test('acceptance 10: Save PDF downloads one page for each opened door', async ({ page, createCalendar }) => {
  const laterDoors = Array.from({ length: 15 }, (_, offset) => ({
    ...photo,
    text: `Photo of day ${offset + 10}.`,
  }));
  const { pageUrl } = await createCalendar({
    doors: [...ALL_DOOR_TYPES, ...laterDoors],
    currentDay: 24,
    openedDoorCount: 24,
  });
  await page.goto(pageUrl);
  await page.getByRole('link', { name: 'Open your album' }).tap();

  const { fileName, bytes } = await downloadFile(page, 'Save PDF');

  const expectedTexts = [
    'We missed the last bus and I have never been happier to walk six miles.',
    'play this before bed',
    'Breakfast in bed',
    'Look behind the peas, and to the right.',
    'You make ordinary days feel like Fridays.',
    'Kitchen Waltz',
    'We’re going to Lisbon in March!',
    'The ice rink by the river',
    'Which ordinary day with me would you live again?',
    ...laterDoors.map(({ text }) => text),
  ];
  const pdfPages = await readPdfPages(bytes);
  expect(fileName).toBe('24 little things.pdf');
  expect(pdfPages).toHaveLength(24);
  expect(pdfPages).toEqual(expectedTexts.map((text) => expect.stringContaining(text)));
  for (const pageText of pdfPages) expect(pageText).toContain('24 little things');
});

test('the longest texts end on their own page', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createFullAlbum(createCalendar)).pageUrl);

  const pdfPages = await readPdfPages((await downloadFile(page, 'Save PDF')).bytes);

  // Chromium omits text that is clipped, so a missing ending means an overflow.
  const endingCounts = pdfPages.slice(16, 29).map((pageText) => pageText.match(/Fin/g)?.length);
  expect(pdfPages).toHaveLength(30);
  expect(endingCounts).toEqual([1, 1, 1, 1, 1, 2, 2, 1, 3, 2, 2, 1, 2]);
});

test('the PDF omits empty doors, unopened doors and the text of an unscratched card', async ({
  page,
  createCalendar,
}) => {
  const { pageUrl } = await createCalendar({ doors: [coupon, null, scratch, question], openedDoorCount: 3 });
  await visitAlbum(page, pageUrl);

  const pdfPages = await readPdfPages((await downloadFile(page, 'Save PDF')).bytes);

  expect(pdfPages).toEqual([
    expect.stringContaining('Breakfast in bed'),
    expect.stringContaining('Still a secret'),
  ]);
  expect(pdfPages.join()).not.toContain('Lisbon');
});

test('Download everything saves a ZIP with the original recording', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar({ doors: [photo, voice], openedDoorCount: 2 })).pageUrl);

  const entries = unzipSync((await downloadFile(page, 'Download everything')).bytes);

  expect(Object.keys(entries)).toEqual([
    '24 little things.pdf',
    'Photos/Door 01.jpg',
    'Voice notes/Door 02.m4a',
  ]);
  expect((await getSampleMedia(MEDIA_IDS.voice)).bytes.equals(entries['Voice notes/Door 02.m4a'])).toBe(true);
});

test('Save PDF shows its progress', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar({ openedDoorCount: 1 })).pageUrl);
  await page.route('**/album-pdf', () => undefined);

  await page.getByRole('button', { name: 'Save PDF' }).tap();

  await expect(page.getByRole('button', { name: 'Making PDF…' })).toBeDisabled();
});

test('a failed PDF can be tried again', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar({ openedDoorCount: 1 })).pageUrl);
  await page.route(
    '**/album-pdf',
    (route) => route.fulfill({ status: 503, json: { code: 'PDF_UNAVAILABLE' } }),
    {
      times: 1,
    },
  );
  await page.getByRole('button', { name: 'Save PDF' }).tap();
  await expect(page.getByRole('alert')).toContainText('We couldn’t make your PDF just now.');

  const { fileName } = await downloadFile(page, 'Try again');

  expect(fileName).toBe('24 little things.pdf');
});

test('an expired download explains what to do', async ({ page, server, createCalendar }) => {
  const { apiUrl } = await createCalendar({ openedDoorCount: 1 });
  const { url } = await (await page.request.post(`${apiUrl}/album-pdf`)).json();
  await server.setClock('2026-12-08T00:00:00Z');

  await page.goto(server.origin + url);

  await expect(page.getByRole('heading', { name: 'This download has expired' })).toBeVisible();
});
