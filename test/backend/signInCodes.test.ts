import { HOUR_MS, MINUTE_MS } from '@crosscourt/domain';

import { requestSignInCode } from '../../backend/src/auth/requestSignInCode';
import { getSignInCodeRef } from '../../backend/src/auth/signInCodes';
import { verifySignInCode } from '../../backend/src/auth/verifySignInCode';
import { createRecordingMailer } from '../fakes/recordingMailer';
import { createEmail, createId, createPlayer, createTestContext } from '../support/server';

async function requestCode(email, now = Date.now()) {
  const mailer = createRecordingMailer();
  await requestSignInCode(createTestContext({ mailer, now }), { email }, createId());
  return mailer.sentEmails[0].subject.slice(0, 6);
}

/** Resolves to the error code, or to 'accepted'. */
function submitCode(email, code) {
  return verifySignInCode(createTestContext(), { email, code }).then(
    () => 'accepted',
    (error) => error.code,
  );
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

it('accepts an address and a code as people paste them', async () => {
  const email = createEmail();
  const code = await requestCode(` ${email.toUpperCase()} `);

  expect(await submitCode(email, ` ${code.slice(0, 3)}-${code.slice(3)} `)).toBe('accepted');
});

it('stores no field that equals the code', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const record = (await getSignInCodeRef(createTestContext(), email).get()).data();

  expect(Object.values(record).map(String)).not.toContain(code);
});

it('accepts a code once', async () => {
  const email = createEmail();
  const code = await requestCode(email);

  expect([await submitCode(email, code), await submitCode(email, code)]).toEqual([
    'accepted',
    'code_expired',
  ]);
});

it('refuses a code after ten minutes', async () => {
  const email = createEmail();
  const code = await requestCode(email, Date.now() - 10 * MINUTE_MS);

  expect(await submitCode(email, code)).toBe('code_expired');
});

it.each([
  [4, 'accepted'],
  [5, 'code_locked'],
])('answers the right code after %i wrong tries with %s', async (wrongTryCount, expectedResult) => {
  const email = createEmail();
  const code = await requestCode(email);
  for (let index = 0; index < wrongTryCount; index++) await submitCode(email, getWrongCode(code));

  expect(await submitCode(email, code)).toBe(expectedResult);
});

it('refuses a second code within a minute', async () => {
  const email = createEmail();
  await requestCode(email);

  await expect(requestCode(email)).rejects.toMatchObject({ code: 'code_resend_too_soon' });
});

it.each([
  ['sixth code in an hour', 5, 2 * MINUTE_MS],
  ['eleventh code in a day', 10, 2 * HOUR_MS],
])('refuses the %s', async (_, earlierCount, intervalMs) => {
  const email = createEmail();
  for (let index = earlierCount; index > 0; index--)
    await requestCode(email, Date.now() - index * intervalMs);

  await expect(requestCode(email)).rejects.toMatchObject({ code: 'too_many_codes' });
});

it('allows an immediate retry after the e-mail could not be sent', async () => {
  const email = createEmail();
  const mailer = { sendEmail: () => Promise.reject(new Error('connection refused')) };
  await expect(requestSignInCode(createTestContext({ mailer }), { email }, createId())).rejects.toMatchObject(
    { code: 'email_not_sent' },
  );

  expect(await requestCode(email)).toMatch(/^\d{6}$/);
});

it('refuses earlier ID tokens once the owner of an unverified address signs in by code', async () => {
  const stranger = await createPlayer();
  await createTestContext().auth.updateUser(stranger.id, { emailVerified: false });
  const authTimeSeconds = Math.floor(Date.now() / 1000) - 1;

  await submitCode(stranger.email, await requestCode(stranger.email));

  await expect(
    stranger.runCommand('addSport', { sport: 'padel', level: 2 }, { authTimeSeconds }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
