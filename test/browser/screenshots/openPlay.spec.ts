import { test } from '@playwright/test';

import { captureScreen, getElement, openAsDemoPlayer, pressElement, setOffline } from '../support';

test('browsing open play', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Play tab');
  await captureScreen(page, 'play-list', /^Mill Park courts ·/);
  await pressElement(page, 'Map', 'Glasshouse Club, 2 sessions');
  await captureScreen(page, 'play-map', '1 of 2 here');
  await pressElement(page, 'List', 'Date: Next 30 days');
  await captureScreen(page, 'play-date-filter', 'This weekend');
  await pressElement(page, 'Today', 'Sport: All sports', 'Beach tennis');
  await captureScreen(page, 'play-empty', 'No sessions found');
  await pressElement(page, 'Level: Any level', 'Choose a range');
  await captureScreen(page, 'play-level-filter', 'Show sessions');
  await pressElement(page, 'Show sessions');
  await setOffline(page, true);
  await pressElement(page, 'Date: Today', 'Any date');
  await captureScreen(page, 'play-offline', 'You’re offline');
});

test('a session as a player', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/session/sunday-doubles');
  await captureScreen(page, 'play-session-joined', 'YOU’RE IN');
  await captureScreen(page, 'play-session-actions', /^Pin at/);
  await page.goto('/session/after-work-padel');
  await captureScreen(page, 'play-session-invited', 'Decline');
  await page.goto('/session/advanced-padel');
  await captureScreen(page, 'play-session-level', 'Ask to join');
  await page.goto('/session/advanced-padel-week2');
  await captureScreen(page, 'play-session-cancelled', 'CANCELLED');
  await page.goto('/session/missing');
  await captureScreen(page, 'play-session-missing', 'No longer available');
  await page.goto('/profile/max');
  await pressElement(page, 'Invite to play');
  await captureScreen(page, 'play-invite-sheet', /^Riverside, court 4 ·/);
});

test('a session from the waitlist', async ({ page }) => {
  await openAsDemoPlayer(page, 'ines', '/session/full-padel');
  await captureScreen(page, 'play-session-waitlist', 'You’re 2nd on the waitlist');
});

test('hosting a session', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/session/advanced-padel');
  await captureScreen(page, 'play-session-host', 'Asking to join');
  await pressElement(page, 'Manage session', 'Cancel session');
  await captureScreen(page, 'play-session-cancel', 'Only this date');
  await pressElement(page, 'Keep it', 'Manage session', 'Edit session');
  await captureScreen(page, 'play-form-edit', 'Save changes');
  await pressElement(page, 'Close', 'Back', 'Play tab', 'Create session');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pressElement(page, 'Create session');
  await captureScreen(page, 'play-form-error', 'Say where you’re playing.');
  await pressElement(page, 'Use Oak Common');
  await getElement(page, 'Drawn map').click({ position: { x: 110, y: 110 } });
  await captureScreen(page, 'play-form-levels', /^Players outside this range/);
});
