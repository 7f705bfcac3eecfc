import { test } from '@playwright/test';

import { captureScreen, openAsDemoPlayer, pressElement, setOffline } from '../support';

test('ladder as a player', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/ladder/winter-ladder');
  await captureScreen(page, 'ladder-ranking', 'You can challenge 5th to 7th');
  await pressElement(page, 'Challenges');
  await captureScreen(page, 'ladder-challenges', 'Lena beat Omar');
  await pressElement(page, 'Rules');
  await captureScreen(page, 'ladder-rules', 'Climbing');
  await pressElement(page, 'Ranking', 'Ladder options', 'Away mode');
  await captureScreen(page, 'ladder-away', 'How long are you away?');
  await pressElement(page, 'Close', 'Challenge Diego Ramos');
  await captureScreen(page, 'ladder-send-challenge', 'Challenge for 6th');
  await setOffline(page, true);
  await pressElement(page, 'Send challenge');
  await captureScreen(page, 'ladder-offline', 'Challenge for 6th');
});

test('own challenges', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/ladder/padel-pairs');
  await captureScreen(page, 'ladder-doubles', 'Tom / Priya challenged you');
  await page.goto('/ladder/box-league');
  await captureScreen(page, 'ladder-accepted', 'Your match against Diego');
  await pressElement(page, 'Challenges');
  await captureScreen(page, 'ladder-own-challenge', 'Your challenge');
});

test('joining a ladder', async ({ page }) => {
  await openAsDemoPlayer(page, 'zoe', '/ladder/winter-ladder');
  await captureScreen(page, 'ladder-join', 'Join ladder');
  await page.goto('/ladder/padel-pairs');
  await captureScreen(page, 'ladder-pair-invitation', 'Your pair would start 7th');
});

test('bottom of a ladder', async ({ page }) => {
  await openAsDemoPlayer(page, 'noah', '/ladder/winter-ladder');
  await captureScreen(page, 'ladder-unavailable', 'You can challenge 12th to 14th');
});

test('ladder as an organiser', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/ladder/winter-ladder');
  await captureScreen(page, 'ladder-organiser', 'Review disputes');
  await pressElement(page, 'Review disputes');
  await captureScreen(page, 'ladder-disputes', 'Disputes to settle');
  await pressElement(page, 'Ravi vs Ana');
  await captureScreen(page, 'ladder-challenge-sheet', 'Open challenge');
  await pressElement(page, 'Extend deadline');
  await captureScreen(page, 'ladder-extend', 'Extend the deadline');
  await pressElement(page, 'Close', 'Ladder options');
  await captureScreen(page, 'ladder-menu', 'Manage players');
  await pressElement(page, 'Manage players', 'Move Lena Fischer up');
  await captureScreen(page, 'ladder-entries', 'Save order');
  await pressElement(page, 'Undo moves', 'Add players');
  await captureScreen(page, 'ladder-add-players', 'Select all');
});

test('ladder form', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/group/riverside');
  await pressElement(page, 'Ladders');
  await captureScreen(page, 'ladder-list', 'Winter ladder');
  await pressElement(page, 'New ladder');
  await captureScreen(page, 'ladder-form', 'Sport and format');
  await pressElement(
    page,
    'Decrease For a win',
    'Decrease For a win',
    'Increase For a loss',
    'Create ladder',
  );
  await captureScreen(page, 'ladder-form-error', 'Strict forfeits');
});

test('empty, closed and deleted ladders', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/ladder/pickleball-ladder');
  await captureScreen(page, 'ladder-empty', 'Add players');
  await pressElement(page, 'Challenges');
  await captureScreen(page, 'ladder-no-challenges', 'No challenges yet');
  await page.goto('/ladder/last-season');
  await captureScreen(page, 'ladder-closed', 'Closed. These are the final standings.');
  await page.goto('/ladder/missing');
  await captureScreen(page, 'ladder-missing', 'No longer available');
});
