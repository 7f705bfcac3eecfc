import AsyncStorage from '@react-native-async-storage/async-storage';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { readLatestSignInCode } from '../../dev/mailbox';
import { changeValue, findElement, pressElement, typeText, waitUntil } from '../support/app/interactions';
import { launchApp } from '../support/app/launchApp';
import { buildPractice } from '../support/matches';
import { createPlayer, createTestContext, readDocument, TEST_PASSWORD } from '../support/server';

async function openSettings(player) {
  const app = await launchApp({ player });
  await pressElement('Profile and settings');
  return app;
}

async function readStorageKeys(player) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(player.id));
}

it('renames the player', async () => {
  await openSettings(await createPlayer('Maya Chen'));

  await pressElement('Edit profile');
  await typeText('Your name', 'Zoë Chen');
  await pressElement('Save');

  expect(await findElement('Zoë Chen')).toBeOnTheScreen();
});

it('names the limit and keeps a name that is too long', async () => {
  await openSettings(await createPlayer());

  await pressElement('Edit profile');
  await typeText('Your name', 'x'.repeat(121));
  await pressElement('Save');

  await findElement('Use at most 120 characters.');
  expect(await findElement('Your name')).toHaveDisplayValue('x'.repeat(121));
});

it('mutes one kind of notification', async () => {
  const player = await createPlayer();
  await openSettings(player);

  await pressElement('Notifications');
  await changeValue('Ladders', false);

  expect(await waitUntil(() => readDocument(`users/${player.id}/private/settings`))).toEqual({
    mutedCategories: ['ladders'],
  });
});

it('keeps the password when the address is verified from Settings', async () => {
  const player = await createPlayer();
  await createTestContext().auth.updateUser(player.id, { emailVerified: false });
  const { services } = await openSettings(player);

  await pressElement('Verify', 'E-mail me a code');
  await findElement('Six-digit code');
  await typeText('Six-digit code', await readLatestSignInCode(player.email));
  await findElement('Verified');

  const { user } = await signInWithEmailAndPassword(services.firebase.auth, player.email, TEST_PASSWORD);
  expect(user.emailVerified).toBe(true);
});

it('changes the password', async () => {
  const player = await createPlayer();
  const { services } = await openSettings(player);

  await pressElement('Set or change password');
  await typeText('Current password', TEST_PASSWORD);
  await pressElement('Continue');
  await typeText('New password', 'another-password');
  await pressElement('Save password');
  await findElement('Password saved');

  const { user } = await signInWithEmailAndPassword(services.firebase.auth, player.email, 'another-password');
  expect(user.uid).toBe(player.id);
});

it('shares the data of the player as one JSON file', async () => {
  const player = await createPlayer('Maya Chen');
  await player.runCommand('saveActivity', buildPractice({ durationMin: 45 }));
  const { services } = await openSettings(player);

  await pressElement('Export');

  const [, json] = await waitUntil(() => services.sharing.shareJsonFile.mock.calls[0]);
  expect(JSON.parse(json)).toMatchObject({
    email: player.email,
    profile: [{ name: 'Maya Chen' }],
    activities: [{ durationMin: 45 }],
  });
});

it('warns on sign-out about an activity that is waiting to upload', async () => {
  const app = await launchApp({ player: await createPlayer() });
  app.setOnline(false);
  await pressElement('Log activity', 'Practice', 'Save', 'Back');

  await pressElement('Profile and settings', 'Sign out');

  expect(await findElement(/You have 1 change waiting to upload/)).toBeOnTheScreen();
});

it('clears the cache on sign-out', async () => {
  const player = await createPlayer();
  await openSettings(player);
  await waitUntil(async () => (await readStorageKeys(player)).length > 0);

  await pressElement('Sign out', 'Sign out');
  await findElement('E-mail me a code');

  expect(await waitUntil(async () => (await readStorageKeys(player)).length === 0)).toBe(true);
});

it('deletes the account and its data on the phone', async () => {
  const player = await createPlayer();
  const { services } = await openSettings(player);

  await pressElement('Delete account', 'Delete my account');
  await typeText('Current password', TEST_PASSWORD);
  await pressElement('Delete for good');
  await findElement('Your account has been deleted');

  expect(await readDocument(`users/${player.id}`)).toBeNull();
  expect(await readStorageKeys(player)).toEqual([]);
  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});
