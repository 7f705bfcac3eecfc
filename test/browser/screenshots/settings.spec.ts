import { test } from '@playwright/test';

import { captureScreen, openAsDemoPlayer, pressElement } from '../support';

test('settings', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Profile and settings');
  await captureScreen(page, 'settings', 'View your profile');
  await captureScreen(page, 'settings-end', /^Crosscourt \d/);

  await pressElement(page, 'Edit profile');
  await captureScreen(page, 'settings-profile', 'Home position set');
  await pressElement(page, 'Close', 'Sports and levels');
  await captureScreen(page, 'settings-sports', 'Levels');
  await pressElement(page, 'Close', 'Notifications');
  await captureScreen(page, 'settings-notifications', 'Alerts and reminders');
  await pressElement(page, 'Back', 'Privacy notice');
  await captureScreen(page, 'settings-privacy', 'What other players see');
  await pressElement(page, 'Back', 'Sign out');
  await captureScreen(page, 'settings-sign-out', 'Sign out?');
  await pressElement(page, 'Cancel', 'Delete account');
  await captureScreen(page, 'settings-delete', 'Delete your account?');
  await pressElement(page, 'Delete my account');
  await captureScreen(page, 'settings-identity', 'Confirm it’s you');
});
