import { sendPendingEmails } from '../../backend/src/notifications/sendPendingEmails';
import { createRecordingMailer } from '../fakes/recordingMailer';
import { logMatch } from '../support/matches';
import { connectPlayers, createPlayer, createTestContext } from '../support/server';

/** Returns a player who has one score to confirm. */
async function createNotifiedPlayer(senderName = 'Maya Chen') {
  const [sender, recipient] = await Promise.all([createPlayer(senderName), createPlayer()]);
  await connectPlayers(sender, recipient);
  await logMatch(sender, recipient);
  return recipient;
}

async function deliverEmails(recipient) {
  const mailer = createRecordingMailer();
  await sendPendingEmails(createTestContext({ mailer }));
  return mailer.sentEmails.filter((email) => email.to === recipient.email);
}

it('keeps a name with markup as plain text', async () => {
  const recipient = await createNotifiedPlayer('<b>Ana</b> & "Zoë"');

  expect(await deliverEmails(recipient)).toEqual([
    {
      to: recipient.email,
      subject: '<b>Ana</b> & "Zoë" logged a match with you. Confirm or dispute it within 72 hours.',
      text: expect.stringContaining('<b>Ana</b> & "Zoë" logged a match'),
    },
  ]);
});

it('sends each e-mail once', async () => {
  const recipient = await createNotifiedPlayer();
  await deliverEmails(recipient);

  expect(await deliverEmails(recipient)).toEqual([]);
});

it('sends nothing to an unverified address', async () => {
  const recipient = await createNotifiedPlayer();
  await createTestContext().auth.updateUser(recipient.id, { emailVerified: false });

  expect(await deliverEmails(recipient)).toEqual([]);
});

it.each([{ isEmailEnabled: false }, { mutedCategories: ['matches'] }])(
  'sends nothing with the settings %j',
  async (settings) => {
    const recipient = await createNotifiedPlayer();
    await createTestContext().collections.getSettingsRef(recipient.id).set(settings);

    expect(await deliverEmails(recipient)).toEqual([]);
  },
);

it('sends an e-mail in the next run after the mail server failed', async () => {
  const recipient = await createNotifiedPlayer();
  await sendPendingEmails(
    createTestContext({ mailer: { sendEmail: () => Promise.reject(new Error('connection refused')) } }),
  );

  expect(await deliverEmails(recipient)).toHaveLength(1);
});
