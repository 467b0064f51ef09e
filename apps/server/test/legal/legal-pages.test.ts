import { expect, test } from 'vitest';
import { createTestServer } from '../support/test-server';

async function getPage(url: string, environment = {}) {
  const { app } = await createTestServer({ environment });
  return app.inject(url);
}

test.each(['/privacy', '/terms'])("%s shows the operator's contact", async (url) => {
  const page = await getPage(url, { OPERATOR_NAME: 'Little Doors Ltd', OPERATOR_EMAIL: 'hello@example.com' });

  expect(page.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(page.body).toContain('run by Little Doors Ltd');
  expect(page.body).toContain('href="mailto:hello@example.com"');
});

test("the operator's name is escaped", async () => {
  const page = await getPage('/privacy', { OPERATOR_NAME: '<b>Tom & Jo</b>' });

  expect(page.body).toContain('run by &lt;b&gt;Tom &amp; Jo&lt;/b&gt;');
});

test('without a configured contact, the page points to the store listing', async () => {
  const page = await getPage('/terms');

  expect(page.body).toContain('use the support link on the app’s store page');
});

test.each([
  '30 days after its last door',
  'after 180 days',
  'after 7 days',
  'backups for up to 30 more days',
])('the privacy page states the period "%s"', async (expectedText) => {
  expect((await getPage('/privacy')).body).toContain(expectedText);
});

test.each(['/legal/fraunces.woff2', '/legal/figtree.woff2'])('serves %s from its own origin', async (url) => {
  const font = await getPage(url);

  expect(font.rawPayload.subarray(0, 4).toString()).toBe('wOF2');
});
