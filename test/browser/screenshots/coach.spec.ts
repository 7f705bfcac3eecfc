import { test } from '@playwright/test';

import { captureScreen, openAsDemoPlayer, pressElement, setOffline, typeText } from '../support';

test('coach chat', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Coach tab');
  await captureScreen(page, 'coach-plan', 'From 2 notes and 20 activities');
  await pressElement(page, 'Report this reply');
  await captureScreen(page, 'coach-report', 'Send report');
  await pressElement(page, 'Close');
  await captureScreen(page, 'coach-history', 'What does the coach see?');
  await pressElement(page, 'What does the coach see?');
  await captureScreen(page, 'coach-disclosure', 'Stop sharing');
  await pressElement(page, 'Close', 'Plan against …');
  await captureScreen(page, 'coach-opponent-picker', 'Priya Nair');

  // The call is left unanswered, so the demo data does not change.
  await page.route('**/askCoach', () => {});
  await pressElement(page, 'Maximiliana Featherstonehaugh-Villanueva');
  await captureScreen(page, 'coach-typing', 'Coach is typing…');
  await setOffline(page, true);
  await captureScreen(page, 'coach-offline', 'Retry');
});

test('coach and notebook of a new player', async ({ page }) => {
  await openAsDemoPlayer(page, 'noah');
  await pressElement(page, 'Coach tab');
  await captureScreen(page, 'coach-empty', 'Meet your AI coach');
  await pressElement(page, 'Review my last 10 matches');
  await captureScreen(page, 'coach-consent', 'Agree and continue');
  await pressElement(page, 'Not now', 'Notebook');
  await captureScreen(page, 'notes-empty', 'Start your notebook');
  await pressElement(page, 'New note', 'Save note');
  await captureScreen(page, 'notes-editor-new', 'Write something to save this note.');

  await setOffline(page, true);
  await typeText(page, 'Note', 'Split-step before every return.');
  await pressElement(page, '#footwork', 'Save note');
  await captureScreen(page, 'notes-offline', 'Waiting to upload');
  await pressElement(page, 'Chat');
  await captureScreen(page, 'coach-empty-offline', 'Coach needs a connection');
});

test('notebook', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Coach tab', 'Notebook');
  await captureScreen(page, 'notes-list', 'Backhand breaks down');
  await typeText(page, 'Search notes', 'slice');
  await captureScreen(page, 'notes-search', 'Left-hander who loves the net');
  await pressElement(page, 'General');
  await captureScreen(page, 'notes-no-results', 'No notes found');

  await pressElement(page, 'Opponents', 'Left-hander who loves the net', 'Link an activity');
  await captureScreen(page, 'notes-activity-picker', 'Pending');
  await pressElement(page, 'Pending');
  await captureScreen(page, 'notes-editor', 'Unlink activity');
  await pressElement(page, 'Delete note');
  await captureScreen(page, 'notes-delete', 'Delete this note?');
});

test('notes on other screens', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/match/tennis-3');
  await captureScreen(page, 'notes-reminder', 'Plan against Diego');
  await captureScreen(page, 'notes-on-activity', '#mental');
  await page.goto('/match/padel-6');
  await captureScreen(page, 'notes-reminder-doubles', 'Plan against Priya');
  await page.goto('/profile/diego');
  await captureScreen(page, 'notes-on-profile', '#return');
});

test('reminder on Home', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await captureScreen(page, 'notes-reminder-home', 'Coach reminder:');

  await page.route('**/askCoach', (route) => route.abort());
  await pressElement(page, 'Coach reminder:', /^Plan against Diego/);
  await captureScreen(page, 'coach-unreachable', 'Retry');
});
