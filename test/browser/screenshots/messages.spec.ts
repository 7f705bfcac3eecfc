import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@crosscourt/domain';
import { test } from '@playwright/test';

import { captureScreen, openAsDemoPlayer, pressElement, setOffline, typeText } from '../support';

/** Keeps commands from reaching the server, so that the demo threads stay as they were seeded. */
function rejectCommands(page) {
  return page.route('**/runCommand', (route) => route.abort());
}

test('threads', async ({ page }) => {
  await rejectCommands(page);
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, /^Messages/);
  await captureScreen(page, 'messages-list', /^Lena Fischer/);
  await pressElement(page, /^Lena Fischer/);
  await captureScreen(page, 'messages-proposal-pending', 'Decline');
  await pressElement(page, 'Back', /^Diego Ramos/);
  await captureScreen(page, 'messages-proposal-accepted', 'Add to calendar');
  await pressElement(page, 'Propose match');
  await captureScreen(page, 'messages-propose-challenge', 'Send to Diego');
  await pressElement(page, 'Close', 'Back', /Kenji: I’ll bring one/);
  await captureScreen(page, 'messages-session', 'Kenji Sato');
  await pressElement(page, 'Propose match');
  await captureScreen(page, 'messages-propose-opponent', 'Priya Nair');
});

test('writing', async ({ page }) => {
  await rejectCommands(page);
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, /^Messages/, 'New message', 'Jonas Weber');
  await captureScreen(page, 'messages-new', 'Say hello');
  await pressElement(page, 'Propose match', 'Send to Jonas');
  await captureScreen(page, 'messages-propose-error', 'Say where you’ll play.');
  await pressElement(page, 'Close', 'Back', /^Maximiliana/);
  await pressElement(page, /Brilliant, thank you/);
  await captureScreen(page, 'messages-menu', 'Report message');
  await pressElement(page, 'Close');
  await setOffline(page, true);
  await typeText(page, 'Message', 'She plays on Sundays.');
  await captureScreen(page, 'messages-offline', 'Send');
  await setOffline(page, false);
  await pressElement(page, 'Send');
  await captureScreen(page, 'messages-failed', 'Not sent');
  await page.goto(`/thread/${randomUUID()}`);
  await captureScreen(page, 'messages-not-member', 'You’re not in this chat');
});

test('a match whose time has come', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/thread/direct_diego_maya');
  await page.clock.setSystemTime(Date.now() + 5 * HOUR_MS);
  await page.goto('/thread/direct_diego_maya');
  await captureScreen(page, 'messages-proposal-score', 'Record score');
});

test('profiles', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/profile/diego');
  await captureScreen(page, 'players-profile', 'Ratings');
  await captureScreen(page, 'players-profile-record', /Won \d+, lost \d+/);
  await captureScreen(page, 'players-profile-end', 'Matches together');
  await page.goto('/profile/max');
  await captureScreen(page, 'players-profile-long-name', 'Ratings');
  await page.goto('/profile/ana');
  await captureScreen(page, 'players-profile-stranger', 'Ratings');
  await pressElement(page, 'Player options', 'Block Ana');
  await captureScreen(page, 'players-block', 'Block Ana?');
  await pressElement(page, 'Cancel', 'Player options', 'Report Ana', 'Spam or a scam');
  await captureScreen(page, 'players-report', 'Send report');
  await page.goto('/profile/maya');
  await captureScreen(page, 'players-profile-own', 'Edit profile');
  await page.goto(`/profile/${randomUUID()}`);
  await captureScreen(page, 'players-profile-deleted', 'No longer available');
});

test('finding players', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, /^Messages/, 'Find players');
  await captureScreen(page, 'players-find', 'Zoë Adams');
  await pressElement(page, 'My level');
  await captureScreen(page, 'players-find-level', 'Tom Becker');
  await pressElement(page, /^Level \d/);
  await captureScreen(page, 'players-find-range', 'Show players');
  await pressElement(page, 'Show players');
  await typeText(page, 'Search by name', 'Quentin');
  await captureScreen(page, 'players-find-empty', 'No players found');
});

test('blocked players', async ({ page }) => {
  await openAsDemoPlayer(page, 'ben', '/thread/direct_ben_max');
  await captureScreen(page, 'messages-blocked', /Hardly used/);
  await pressElement(page, 'Back', 'Profile and settings', 'Blocked players');
  await captureScreen(page, 'players-blocked-list', 'Unblock Maximiliana');
  await pressElement(page, /^Maximiliana/);
  await captureScreen(page, 'players-profile-blocked', 'You’ve blocked Maximiliana');
});
