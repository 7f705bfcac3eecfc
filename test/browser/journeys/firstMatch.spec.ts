import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { readLatestSignInCode } from '../../../dev/mailbox';
import { enterScore, getElement, openPreview, pressElement, typeText } from '../support';

async function chooseLevel(page, level) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();

  await page.mouse.move(x + width / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + (width * (level - 1)) / 6, y + height / 2, { steps: 3 });
  await page.mouse.up();
}

async function signUp(page, name) {
  const email = `${randomUUID()}@example.test`;
  await typeText(page, 'E-mail', email);
  await pressElement(page, 'E-mail me a code');
  await expect(getElement(page, 'Check your e-mail')).toBeVisible();
  await typeText(page, 'Six-digit code', await readLatestSignInCode(email));

  await typeText(page, 'Your name', name);
  await pressElement(page, 'Continue', 'Tennis', 'Continue');
  await chooseLevel(page, 3.5);
  await pressElement(page, 'Continue', 'Start playing');
}

test('two new accounts connect by invite link, play, confirm and read 3.65 and 3.35', async ({
  page: anaPage,
  browser,
}) => {
  await openPreview(anaPage);
  await signUp(anaPage, 'Ana Silva');
  await pressElement(anaPage, 'Add who you play with', 'My code', 'Copy link');
  const inviteUrl = await anaPage.evaluate(() => navigator.clipboard.readText());

  const benPage = await browser.newPage();
  await openPreview(benPage, inviteUrl);
  await signUp(benPage, 'Ben Costa');
  await pressElement(benPage, /^Add/);

  await pressElement(anaPage, 'Close', 'Back', 'Log activity', 'Ben Costa');
  await enterScore(anaPage, '6-4 6-3');
  await pressElement(anaPage, 'Save and send to Ben');
  await pressElement(benPage, 'Back', 'Confirm');

  await expect(getElement(anaPage, 'Rating 3.65, up 0.15')).toBeVisible();
  await expect(getElement(benPage, /^Tennis rating 3\.35/)).toBeVisible();
});
