import { test } from '@playwright/test';

import { captureScreen, enterScore, openAsDemoPlayer, pressElement, setOffline, typeText } from '../support';

test('home and notifications', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await captureScreen(page, 'home', 'Needs your answer');
  await pressElement(page, /^Next match/);
  await captureScreen(page, 'home-next-match', 'Record score');
  await pressElement(page, 'Close');
  await pressElement(page, /^Notifications/);
  await captureScreen(page, 'notifications', 'Mark all read');
});

test('logging an activity', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Log activity', 'Lena Fischer');
  await enterScore(page, '6-4 3');
  await captureScreen(page, 'log-singles', 'Singles');
  await enterScore(page, '6 7-5');
  await captureScreen(page, 'log-complete', 'Singles');

  await pressElement(page, 'Doubles', 'Search for your partner');
  await captureScreen(page, 'log-player-picker', 'Diego Ramos');
  await typeText(page, 'Search, or name a guest', 'Sam');
  await pressElement(page, 'Add “Sam” as a guest', /^Save/);
  await captureScreen(page, 'log-doubles-error', 'Choose both opponents.');

  await pressElement(page, 'Singles', 'Duration');
  await captureScreen(page, 'log-duration', 'How long did you play?');
  await pressElement(page, '2 h', 'Start');
  await captureScreen(page, 'log-start', 'When did you start?');
  await pressElement(page, 'Done');
  await captureScreen(page, 'log-options', 'Don’t count for rating');
  await pressElement(page, 'Didn’t finish');
  await captureScreen(page, 'log-unfinished', 'Walkover');
  await pressElement(page, 'Close');
  await captureScreen(page, 'log-discard', 'Discard changes?');
});

test('logging offline', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Log activity', 'Practice');
  await setOffline(page, true);
  await pressElement(page, 'Save');
  await captureScreen(page, 'activity-waiting', 'Waiting to upload');
  await pressElement(page, /1 activity waiting to upload/);
  await captureScreen(page, 'uploads', 'Uploads');
});

test('activity detail', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/match/tennis-3');
  await captureScreen(page, 'activity-confirmed', 'CONFIRMED');
  await page.goto('/match/padel-20');
  await captureScreen(page, 'activity-doubles', 'CONFIRMED');
  await page.goto('/match/pending-priya');
  await captureScreen(page, 'activity-pending', 'PENDING');
  await pressElement(page, 'Dispute');
  await captureScreen(page, 'activity-dispute-sheet', 'Dispute score');
  await page.goto('/match/disputed-lena');
  await captureScreen(page, 'activity-disputed', 'DISPUTED');
  await pressElement(page, 'Correct score');
  await captureScreen(page, 'activity-correct', 'Correct match');
});

test('settling a dispute', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/match/ladder-dispute');
  await pressElement(page, 'Settle dispute', 'Correct');
  await captureScreen(page, 'activity-settle-dispute', 'Save corrected score');
});
