import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { getFunctionsBaseUrl, LOOPBACK_HOST } from '../../../dev/environment';
import { captureScreen, getElement, openAsDemoPlayer, pressElement, setOffline, typeText } from '../support';

/** Scrolls the virtualized feed until it has rendered an element named `name`. */
async function scrollFeedTo(page, name) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getElement(page, name)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

test('group feed', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await captureScreen(page, 'feed-home', /Mill Park Pickle/);
  await page.goto('/group/riverside');
  await captureScreen(page, 'feed', 'Pinned announcement');
  await scrollFeedTo(page, 'Entries opened for Riverside Open.');
  await captureScreen(page, 'feed-tournament', 'Entries opened for Riverside Open.');
  await scrollFeedTo(page, /^Best tennis/);
  await captureScreen(page, 'feed-match', /^Best tennis/);
  await scrollFeedTo(page, /^▲ \d$/);
  await captureScreen(page, 'feed-ranking', 'Ranking updated');
  await scrollFeedTo(page, /^Ravi talked/);
  await captureScreen(page, 'feed-five-sets', /12–10$/);
  await scrollFeedTo(page, 'Tournament won');
  await captureScreen(page, 'feed-champion', 'Tournament won');
});

test('a post and its comments', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/post/welcome-ravi');
  await captureScreen(page, 'feed-post-links', /^Tennis ladder/);
  await page.goto('/post/cup-supporters');
  await pressElement(page, 'Post options');
  await captureScreen(page, 'feed-post-menu', 'Delete post');
  await page.goto('/post/court-closure');
  await captureScreen(page, 'feed-post', /^Will the floodlights/);

  await page.route('**/runCommand', (route) => route.abort());
  await typeText(page, 'Add a comment', 'Court 3 is free all evening too.');
  await pressElement(page, 'Send');
  await captureScreen(page, 'feed-comment-not-sent', 'Not sent');
});

test('writing a post', async ({ page }) => {
  await openAsDemoPlayer(page, 'jonas', '/group/glasshouse');
  await captureScreen(page, 'feed-empty', 'No posts yet');
  await pressElement(page, 'New post', 'Post');
  await captureScreen(page, 'feed-composer-error', 'Write something or attach a link.');
  await typeText(page, 'Your post', 'Club night moves to Thursday this week.');
  await page.route('**/runCommand', (route) => route.abort());
  await pressElement(page, 'Post');
  await captureScreen(page, 'feed-not-sent', 'Not sent');
});

test('attaching links', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/group/riverside');
  await pressElement(page, 'New post');
  await typeText(page, 'Your post', 'Who else is entering? I need someone to practise with.');
  await pressElement(page, 'Attach a tournament');
  await captureScreen(page, 'feed-attach-tournament', 'Riverside Open');
  await pressElement(page, 'Riverside Open');
  await captureScreen(page, 'feed-composer', 'Remove tournament');
  await pressElement(page, 'Attach a match');
  await captureScreen(page, 'feed-attach-match', 'Attach a match');
});

test('links that cannot be opened', async ({ page }) => {
  await openAsDemoPlayer(page, 'zoe', '/post/mill-park-nets');
  await captureScreen(page, 'links-members-only', /^Join Mill Park/);
  await page.goto('/group/tuesday-padel');
  await captureScreen(page, 'links-invite-only', 'Members only');
  await page.goto('/post/padel-vacancy');
  await captureScreen(page, 'links-members-only-card', 'Members only');
  await page.goto('/post/deleted');
  await captureScreen(page, 'links-deleted', 'No longer available');
  await setOffline(page, true);
  await captureScreen(page, 'links-offline', 'You’re offline');
});

test('link page', async ({ page, request }) => {
  const response = await request.get(`${getFunctionsBaseUrl(LOOPBACK_HOST)}/link/invite/K7WM4XPA`);
  // Chromium has no app for the scheme that the page redirects to.
  await page.setContent((await response.text()).replace(/<meta http-equiv.*/, ''));
  await captureScreen(page, 'links-page', 'K7WM-4XPA');
});

test('share card', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/match/padel-6');
  await pressElement(page, 'Share card');
  await captureScreen(page, 'share-card-doubles-loss', 'Share image');
  await page.goto('/match/tennis-3');
  await pressElement(page, 'Share card');
  await captureScreen(page, 'share-card', 'Share image');

  const [download] = await Promise.all([page.waitForEvent('download'), pressElement(page, 'Share image')]);
  await download.saveAs('screenshots/share-card-image.png');
  const png = await readFile('screenshots/share-card-image.png');
  expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
    width: 1080,
    height: 1350,
  });

  await pressElement(page, 'Send or post');
  await captureScreen(page, 'share-sheet', 'Send in a message');
  await pressElement(page, 'Send in a message');
  await captureScreen(page, 'share-recipients', 'Diego Ramos');
  await pressElement(page, 'Close', 'Send or post', 'Post to a group');
  await captureScreen(page, 'share-groups', 'Riverside Racket Club');
});

test('share card of five sets', async ({ page }) => {
  await openAsDemoPlayer(page, 'max', '/match/five-setter');
  await pressElement(page, 'Share card');
  await captureScreen(page, 'share-card-five-sets', 'Share image');
});

test('share card of a walkover against guests', async ({ page }) => {
  await openAsDemoPlayer(page, 'ana', '/match/guest-walkover');
  await pressElement(page, 'Share card');
  await captureScreen(page, 'share-card-walkover', 'Share image');
});
