import { expect, test } from '@playwright/test';

import { captureScreen, getElement, openAsDemoPlayer, pressElement, setOffline } from '../support';

test('stats', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Stats tab');
  await captureScreen(page, 'stats', 'Tennis rating');
  await captureScreen(page, 'stats-health', 'Avg heart rate');
  await captureScreen(page, 'stats-insights', /^Toughest rival/);

  await pressElement(page, '1 year');
  await captureScreen(page, 'stats-year', 'Tennis rating');
  await getElement(page, /^Rating chart/).hover();
  await page.mouse.down();
  await captureScreen(page, 'stats-scrubbing', /^(Beat|Lost to) \w/);
  await page.mouse.up();

  await pressElement(page, 'Padel', 'All');
  await captureScreen(page, 'stats-provisional', 'Provisional');
  await pressElement(page, 'Pickleball');
  await captureScreen(page, 'stats-empty', 'Log your first activity');
});

test('stats offline', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Stats tab');
  await expect(getElement(page, 'Tennis rating')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'stats-offline', /^Offline/);
});

test('history', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Stats tab', 'History');
  await captureScreen(page, 'stats-history-calendar', 'Previous month');
  await pressElement(page, 'List');
  await captureScreen(page, 'stats-history-list', 'All sports');
  await pressElement(page, 'Pickleball');
  await captureScreen(page, 'stats-history-no-results', 'Clear filters');
});

test('wearables', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/match/tennis-3');
  await captureScreen(page, 'stats-health-card', 'Only you can see this');
  await page.goto('/match/lesson-140');
  await captureScreen(page, 'stats-health-missing', 'Connect a wearable');

  await pressElement(page, 'Connect a wearable');
  await captureScreen(page, 'stats-wearables', 'Connect: Demo watch');
  // The seed holds the same samples, so this sync changes nothing.
  await pressElement(page, 'Connect: Demo watch');
  await captureScreen(page, 'stats-wearables-connected', /^Last sync/);
  await pressElement(page, 'Connect: Demo band');
  await captureScreen(page, 'stats-wearables-unavailable', 'Private to you');
  await captureScreen(page, 'stats-wearables-denied', 'Access is turned off');
  await pressElement(page, 'Disconnect: Demo watch');
  await captureScreen(page, 'stats-wearables-disconnect', 'Disconnect Demo watch?');
});
