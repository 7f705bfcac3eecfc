import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test } from './players';
import { TEST_PASSWORD } from '../../support/server';
import { getElement, openPreview, pressElement, signInWithPassword, typeText } from '../support';

test('an organiser takes a new club from its invite to the first ladder challenge', async ({
  page: organiserPage,
  players,
  browser,
}) => {
  await pressElement(organiserPage, 'Groups tab', 'New group');
  await typeText(organiserPage, 'Group name', `Hillside ${randomUUID().slice(0, 8)}`);
  await pressElement(organiserPage, 'Invite-only', 'Create group', 'Invite players');
  const inviteCode = await getElement(organiserPage, /^Invite code \w/).textContent();

  const memberPage = await browser.newPage();
  await openPreview(memberPage, `/invite/${inviteCode}`);
  await signInWithPassword(memberPage, players.diego.email, TEST_PASSWORD);
  await pressElement(memberPage, 'Join group', 'Ladders');

  await pressElement(organiserPage, 'Close', 'Ladders', 'New ladder');
  await typeText(organiserPage, 'Name', 'Spring ladder');
  await pressElement(organiserPage, 'Create ladder', 'Add players', 'Maya Chen', 'Add to ladder');
  await pressElement(memberPage, 'Spring ladder');
  await expect(getElement(memberPage, 'Maya Chen')).toBeVisible();
  await pressElement(memberPage, 'Join ladder', 'Challenge Maya Chen', 'Send challenge');

  await expect(getElement(organiserPage, 'Diego challenged you')).toBeVisible();
});
