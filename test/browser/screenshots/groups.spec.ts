import { test } from '@playwright/test';

import { captureScreen, getElement, openAsDemoPlayer, pressElement, setOffline, typeText } from '../support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

/** Opens the code that `page` shows as `playerId`, in a second browser context. */
async function openShownInvite(browser, page, playerId) {
  const code = await getElement(page, /^Invite code \w/).textContent();
  const inviteePage = await browser.newPage();
  await openAsDemoPlayer(inviteePage, playerId, `/invite/${code}`);
  return inviteePage;
}

test('groups tab', async ({ page }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Groups tab');
  await captureScreen(page, 'groups', 'Tuesday Night Padel');

  await pressElement(page, 'Join with a code');
  await typeText(page, 'Invite code', 'K7WM-4XP0');
  await pressElement(page, 'Continue');
  await captureScreen(page, 'groups-wrong-code', /That code isn’t right/);

  await pressElement(page, 'Close', 'Discover');
  await captureScreen(page, 'groups-discover', 'South Beach Crew');
  await pressElement(page, 'South Beach Crew');
  await captureScreen(page, 'groups-preview', 'Join group');
  await pressElement(page, 'Back');
  await typeText(page, 'Search groups', 'squash');
  await captureScreen(page, 'groups-no-results', 'No group by that name');
  await setOffline(page, true);
  await typeText(page, 'Search groups', 'river');
  await captureScreen(page, 'groups-offline', 'You’re offline');
  await setOffline(page, false);

  await pressElement(page, 'My groups', 'New group', 'Create group');
  await captureScreen(page, 'groups-form-errors', 'Choose who can join.');
});

test('organising a group', async ({ page, browser }) => {
  await openAsDemoPlayer(page, 'maya', '/group/tuesday-padel');
  await pressElement(page, 'Members');
  await captureScreen(page, 'groups-members', LONG_NAME);
  await pressElement(page, `Manage ${LONG_NAME}`);
  await captureScreen(page, 'groups-member-menu', 'Remove from group');
  await pressElement(page, 'Remove from group');
  await captureScreen(page, 'groups-member-remove', 'Remove');

  await pressElement(page, 'Cancel', 'Group options');
  await captureScreen(page, 'groups-options', 'Leave group');
  await pressElement(page, 'Removed players');
  await captureScreen(page, 'groups-removed', 'Noah Lindqvist');
  await pressElement(page, 'Close', 'Group options', 'Leave group');
  await captureScreen(page, 'groups-leave', 'Choose an organiser');
  await pressElement(page, 'Choose an organiser', 'Kenji Sato');
  await captureScreen(page, 'groups-successor', 'Hand over and leave');
  await pressElement(page, 'Close', 'Group options', 'Edit group');
  await captureScreen(page, 'groups-form', 'Save changes');

  await pressElement(page, 'Close', 'Invite players');
  await captureScreen(page, 'groups-code', 'Share invite');
  await captureScreen(await openShownInvite(browser, page, 'ravi'), 'groups-invite', 'Join group');
});

test('contacts', async ({ page, browser }) => {
  await openAsDemoPlayer(page, 'maya');
  await pressElement(page, 'Groups tab', 'Contacts');
  await captureScreen(page, 'contacts', 'Ravi Patel');
  await pressElement(page, 'Ravi Patel');
  await captureScreen(page, 'contacts-profile-request', 'Wants to add you');
  await pressElement(page, 'Back');
  await typeText(page, 'Find a player by name', 'f');
  await captureScreen(page, 'contacts-search', 'Contact');
  await pressElement(page, 'Clear search', 'My code');
  await captureScreen(page, 'contacts-code', 'Share invite');

  const inviteePage = await openShownInvite(browser, page, 'ines');
  await captureScreen(inviteePage, 'contacts-invite', 'Add Maya?');
  await pressElement(inviteePage, 'Back', 'Groups tab', 'Contacts');
  await captureScreen(inviteePage, 'contacts-empty', 'No contacts yet');
  await inviteePage.goto('/invite/K7WM');
  await captureScreen(inviteePage, 'contacts-invite-unavailable', 'No longer available');
});
