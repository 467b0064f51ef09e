import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { submitGateAnswer } from '../support/recipient-page';

const secretQuestion = { question: 'Where did we first meet?', answer: 'Café Lisboa' };

async function submitFiveWrongAnswers(page: Page) {
  for (const answer of ['Paris', 'Rome', 'Oslo', 'Bern', 'Riga']) await submitGateAnswer(page, answer);
}

test('acceptance 6: five wrong answers pause the gate for 10 minutes', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ secretQuestion })).pageUrl);

  await submitFiveWrongAnswers(page);

  await expect(page.getByRole('timer')).toHaveText(/^(10 minutes 0|9 minutes [45]\d) seconds/);
  await expect(page.getByLabel('Your answer')).toBeHidden();
});

test('asks again when the pause ends, without a reload', async ({ page, server, createCalendar }) => {
  await page.clock.install();
  await page.goto((await createCalendar({ secretQuestion })).pageUrl);
  await submitFiveWrongAnswers(page);
  await page.getByRole('timer').waitFor();

  await server.setClock('2026-12-07T19:00:00Z');
  await page.clock.runFor(1000);
  await page.clock.fastForward('10:00');

  await expect(page.getByLabel('Your answer')).toBeVisible();
});

test('shows a wrong answer’s error and retains the text', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ secretQuestion })).pageUrl);

  await submitGateAnswer(page, 'Paris');

  await expect(page.getByLabel('Your answer')).toHaveAccessibleDescription(/not quite it/);
  await expect(page.getByLabel('Your answer')).toHaveValue('Paris');
});

test('a normalized answer passes the gate, also after a reload', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ secretQuestion })).pageUrl);

  await submitGateAnswer(page, ' cafe  lisboa. ');
  await expect(page.getByText('Sam', { exact: true })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Break the seal' })).toBeVisible();
});
