import { test } from '@playwright/test';

import { captureScreen, getElement, openAsDemoPlayer, pressElement, setOffline, typeText } from '../support';

test('a player in a knock-out', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/tournament/new-year-cup');
  await captureScreen(page, 'tournament-draw', 'Record your semi-final');
  await getElement(page, 'Bye').hover();
  await page.mouse.wheel(235, 0);
  await captureScreen(page, 'tournament-draw-scrolled', 'Record your semi-final');
  await pressElement(page, 'Matches');
  await captureScreen(page, 'tournament-matches', 'Mine');
  await pressElement(page, 'Mine', /^Semi-final: Sofia/);
  await captureScreen(page, 'tournament-fixture', 'Agree a time');
  await pressElement(page, 'Close', 'Entrants');
  await captureScreen(page, 'tournament-entrants', 'Sofia / Jonas');
  await pressElement(page, 'More actions', 'Withdraw my entry');
  await captureScreen(page, 'tournament-withdraw', 'Stay in');
});

test('a finished round robin', async ({ page }) => {
  await openAsDemoPlayer(page, 'omar', '/tournament/club-masters');
  await captureScreen(page, 'tournament-champion', 'FINISHED');
  await captureScreen(page, 'tournament-standings', /^Most wins comes first/);
});

test('entering', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya', '/tournament/mixed-doubles');
  await pressElement(page, 'Enter with a partner', 'Diego Ramos');
  await captureScreen(page, 'tournament-partner', 'Send invitation');
  await page.goto('/tournament/riverside-open');
  await captureScreen(page, 'tournament-open', 'Enter tournament');
  await setOffline(page, true);
  await pressElement(page, 'Enter tournament');
  await captureScreen(page, 'tournament-offline', 'Enter tournament');
});

test('creating a tournament', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/group/riverside');
  await pressElement(page, 'Tournaments');
  await captureScreen(page, 'tournament-list', 'Captain’s Cup');
  await pressElement(page, 'New tournament', 'Save draft');
  await captureScreen(page, 'tournament-form-error', 'Give the tournament a name.');
  await typeText(page, 'Name', 'Club Championship');
  await captureScreen(page, 'tournament-form', 'Sport');
  await pressElement(page, 'Add players', 'Diego Ramos', 'Priya Nair', 'Enter these players');
  await captureScreen(page, 'tournament-form-entrants', 'Remove Priya Nair');
});

test('running a tournament', async ({ page }) => {
  await openAsDemoPlayer(page, 'sofia', '/tournament/beach-classic');
  await captureScreen(page, 'tournament-draft', 'Open entries');
  await page.goto('/tournament/mixed-doubles');
  await captureScreen(page, 'tournament-organiser', 'Start tournament');
  await pressElement(page, 'Maximiliana / Ravi');
  await captureScreen(page, 'tournament-entrant', 'Change seed');
  await pressElement(page, 'Close', 'Start tournament');
  await captureScreen(page, 'tournament-start', 'Make the draw');
  await pressElement(page, 'Not yet', 'More actions');
  await captureScreen(page, 'tournament-menu', 'Delete tournament');
  await pressElement(page, 'Edit tournament');
  await captureScreen(page, 'tournament-edit', 'Save changes');
  await page.goto('/tournament/new-year-cup');
  await pressElement(page, /^Semi-final: Diego/, 'Award a walkover', 'Lena / Omar');
  await captureScreen(page, 'tournament-walkover', 'Award walkover');
});
