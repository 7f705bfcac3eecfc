import { signInWithEmailAndPassword } from 'firebase/auth';

import { readLatestSignInCode } from '../../dev/mailbox';
import { findElement, pressElement, typeText, waitUntil } from '../support/app/interactions';
import { killApp, launchApp } from '../support/app/launchApp';
import { createOpponents, playMatch } from '../support/matches';
import { createEmail, createPlayer, createTestContext, readDocument, TEST_PASSWORD } from '../support/server';

const JPEG_BASE64 = '/9j/4AAQSkZJRgABAQ==';

async function requestCode(email) {
  await typeText('E-mail', email);
  await pressElement('E-mail me a code');
  await findElement('Check your e-mail');
  return readLatestSignInCode(email);
}

async function signUpWithPassword() {
  await typeText('E-mail', createEmail());
  await pressElement('Use a password', 'I’m new here');
  await typeText('Password', TEST_PASSWORD);
  await pressElement('Create account');
}

async function completeOnboarding() {
  await typeText('Your name', '  Alex   Moreau ');
  await pressElement('Continue', 'Padel', 'Continue');
  await typeText('Padel level as a number', '4,2');
  await pressElement('Continue', 'Start playing');
}

it('creates an account by e-mailed code and seeds its rating from the chosen level', async () => {
  await launchApp();

  await typeText('Six-digit code', await requestCode(createEmail()));
  await completeOnboarding();

  expect(await findElement('Padel rating 4.20 provisional')).toBeOnTheScreen();
});

it('serves the photo chosen during onboarding', async () => {
  const { services } = await launchApp({ services: { photoPicker: { pickPhoto: async () => JPEG_BASE64 } } });
  await signUpWithPassword();
  await pressElement('Profile photo');
  await findElement('Change photo');

  await completeOnboarding();

  const photoUrl = await waitUntil(
    async () => (await readDocument(`users/${services.firebase.auth.currentUser.uid}`))?.photoUrl,
  );
  expect(Buffer.from(await (await fetch(photoUrl)).arrayBuffer()).toString('base64')).toBe(JPEG_BASE64);
});

it('explains a wrong code', async () => {
  await launchApp();
  const code = await requestCode(createEmail());

  await typeText('Six-digit code', code === '000000' ? '000001' : '000000');

  expect(await findElement(/That code isn’t right/)).toBeOnTheScreen();
});

it('requests the code on Retry once the connection is back', async () => {
  const app = await launchApp({ isOnline: false });
  await typeText('E-mail', createEmail());
  await pressElement('E-mail me a code');
  await findElement('You’re offline. This needs a connection.');

  app.setOnline(true);
  await pressElement('Retry');

  expect(await findElement('Check your e-mail')).toBeOnTheScreen();
});

it('disables the password that a stranger set once the owner signs in by code', async () => {
  const email = createEmail();
  await createTestContext().auth.createUser({ email, password: 'stranger-password' });
  const { services } = await launchApp();

  await typeText('Six-digit code', await requestCode(email));
  await findElement(/we removed that password/);

  await expect(
    signInWithEmailAndPassword(services.firebase.auth, email, 'stranger-password'),
  ).rejects.toMatchObject({ code: 'auth/wrong-password' });
});

it('stays signed in after a restart', async () => {
  const player = await createPlayer('Maya Chen');
  await launchApp({ player });
  await killApp();
  await player.runCommand('addSport', { sport: 'padel', level: 2 });

  await launchApp();

  expect(await findElement('Padel rating 2.00 provisional')).toBeOnTheScreen();
});

it('opens a link after sign-up and onboarding', async () => {
  const { maya, diego } = await createOpponents();
  await launchApp({ link: { type: 'match', id: await playMatch(maya, diego) } });

  await signUpWithPassword();
  await completeOnboarding();

  expect(await findElement('Maya Chen won 6–4 6–4')).toBeOnTheScreen();
});
