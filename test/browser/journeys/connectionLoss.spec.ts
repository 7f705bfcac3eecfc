import { expect } from '@playwright/test';

import { cutConnectionDuring, test } from './players';
import { logMatch, playMatch } from '../../support/matches';
import { createTestContext, readCollection } from '../../support/server';
import { enterScore, getElement, pressElement, setOffline, typeText } from '../support';

test('a save whose reply is lost arrives once', async ({ page, players: { maya } }) => {
  await cutConnectionDuring(page, 'saveActivity');
  await pressElement(page, 'Log activity', 'Diego Ramos');
  await enterScore(page, '6-4 6-3');
  await typeText(page, 'Private notes', 'Lob him');
  await pressElement(page, 'Save and send to Diego');
  await expect(getElement(page, /^Offline · .* waiting to upload/)).toBeVisible();

  await setOffline(page, false);

  await expect(getElement(page, 'Waiting for Diego to confirm')).toBeVisible();
  expect(await readCollection('activities', { ownerId: maya.id })).toMatchObject([{ revision: 1 }]);
  await expect.poll(() => readCollection(`users/${maya.id}/notes`)).toMatchObject([{ body: 'Lob him' }]);
});

test('a confirmation whose reply is lost counts once', async ({ page, players: { maya, diego } }) => {
  await logMatch(diego, maya);
  await cutConnectionDuring(page, 'confirmMatch');
  await pressElement(page, 'Confirm');
  await expect(getElement(page, /^Can’t reach Crosscourt/)).toBeVisible();

  await setOffline(page, false);

  await expect(getElement(page, /^Tennis rating 3\.35/)).toBeVisible();
});

test('a message whose reply is lost appears once', async ({ page, players: { diego } }) => {
  await page.goto(`/profile/${diego.id}`);
  await cutConnectionDuring(page, 'sendMessage');
  await pressElement(page, 'Message');
  await expect(getElement(page, 'Say hello')).toBeVisible();
  await typeText(page, 'Message', 'Sunday at ten?');
  await pressElement(page, 'Send');
  await page.waitForEvent('requestfailed', (request) => request.url().endsWith('runCommand'));

  await setOffline(page, false);

  await expect(getElement(page, /Not sent|Sending/)).toBeHidden();
  await expect(page.getByText('Sunday at ten?')).toHaveCount(1);
});

test('a coach reply that is cut off keeps its question and completes', async ({
  page,
  players: { maya },
}) => {
  await createTestContext().collections.getSettingsRef(maya.id).set({ hasCoachConsent: true });
  await cutConnectionDuring(page, 'askCoach');
  await pressElement(page, 'Coach tab');
  await typeText(page, 'Ask your coach', 'How do I lob?');
  await pressElement(page, 'Send');
  await expect(getElement(page, 'Coach needs a connection')).toBeVisible();

  await setOffline(page, false);

  await expect(getElement(page, 'Save as note')).toBeVisible();
  await expect(page.getByText('How do I lob?', { exact: true })).toHaveCount(1);
});

test('a reload with no connection shows the saved data and keeps the queue', async ({
  page,
  players: { maya, diego },
}) => {
  const activityId = await playMatch(maya, diego);
  await expect(getElement(page, 'vs Diego Ramos')).toBeVisible();
  await page.waitForFunction(
    (texts) => texts.every((text) => JSON.stringify(localStorage).includes(text)),
    ['Diego Ramos', activityId, '3.65'],
  );
  // The preview itself is served from localhost, so only the emulators become unreachable.
  await page.route('http://127.0.0.1:*/**', (route) => route.abort());
  await pressElement(page, 'Log activity', 'Practice', 'Save');
  await expect(getElement(page, 'Waiting to upload')).toBeVisible();

  await page.reload();

  await expect(getElement(page, 'Offline · 1 activity waiting to upload')).toBeVisible();
  await expect(getElement(page, /^Tennis rating 3\.65/)).toBeVisible();
  await pressElement(page, 'vs Diego Ramos');
  await expect(getElement(page, 'Maya Chen won 6–4 6–4')).toBeVisible();
});
