import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { readLatestSignInCode } from '../../../dev/mailbox';
import { captureScreen, openPreview, pressElement, setOffline, typeText } from '../support';

test('signing in and onboarding', async ({ page }) => {
  const email = `alex.${randomUUID().slice(0, 4)}@example.test`;
  await openPreview(page);
  await captureScreen(page, 'signIn-start', 'E-mail me a code');

  await typeText(page, 'E-mail', email);
  await setOffline(page, true);
  await pressElement(page, 'E-mail me a code');
  await captureScreen(page, 'signIn-offline', 'Retry');
  await setOffline(page, false);

  await pressElement(page, 'Use a password');
  await typeText(page, 'Password', 'not-my-password');
  await pressElement(page, 'Sign in');
  await captureScreen(page, 'signIn-password', /don’t match an account/);

  await pressElement(page, 'Forgot password?');
  await typeText(page, 'Six-digit code', '000000');
  await captureScreen(page, 'signIn-code', /That code isn’t right/);
  await typeText(page, 'Six-digit code', await readLatestSignInCode(email));
  await captureScreen(page, 'signIn-new-password', 'Choose a new password');
  await pressElement(page, 'Not now');

  await typeText(page, 'Your name', 'Alex Moreau');
  await captureScreen(page, 'onboarding-1-name', 'What’s your name?');
  await pressElement(page, 'Continue', 'Tennis', 'Padel');
  await captureScreen(page, 'onboarding-2-sports', 'What do you play?');
  await pressElement(page, 'Continue');
  await captureScreen(page, 'onboarding-3-levels', 'How well do you play?');
  await pressElement(page, 'Continue');
  await captureScreen(page, 'onboarding-4-home-area', 'Where do you play?');
  await pressElement(page, 'Start playing');

  await captureScreen(page, 'home-new-player', 'Add who you play with');
  await pressElement(page, 'Notifications');
  await captureScreen(page, 'notifications-empty', 'Nothing new');
  await pressElement(page, 'Back', 'Groups tab');
  await captureScreen(page, 'groups-empty', 'Find a group');
});
