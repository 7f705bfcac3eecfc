import { MINUTE_MS } from '@crosscourt/domain';

import { deleteReportData } from '../../../backend/src/moderation/deleteReportData';
import { sendPendingReports } from '../../../backend/src/moderation/reportEmails';
import { createRecordingMailer } from '../../fakes/recordingMailer';
import { createComment, createPost } from '../../support/feed';
import { createCorrespondents, sendMessage } from '../../support/messages';
import { createGroup, createId, createPlayer, createTestContext, readCollection } from '../../support/server';

/** Sends a report and returns the e-mails that it caused. */
async function sendReport(reporter, target, { mailer = createRecordingMailer(), ...fields } = {}) {
  const input = { reportId: createId(), target, reason: 'spam', details: '', ...fields };
  await reporter.runCommand('sendReport', input, { mailer, supportEmail: 'support@example.test' });
  return mailer.sentEmails;
}

function readReports(reporter) {
  return readCollection('reports', { reporterId: reporter.id });
}

describe('content that Diego wrote for Maya', () => {
  let maya, diego, outsider, targets;

  beforeAll(async () => {
    const correspondents = await createCorrespondents();
    ({ maya, diego } = correspondents);
    outsider = await createPlayer();
    const postId = await createPost(diego, await createGroup(diego, [maya]));
    await createTestContext().collections.getCoachMessages(maya.id).doc('reply').set({ role: 'assistant' });
    targets = {
      message: {
        type: 'message',
        threadId: correspondents.threadId,
        id: await sendMessage(diego, maya, 'Cheap rackets'),
      },
      post: { type: 'post', id: postId },
      comment: { type: 'comment', id: await createComment(diego, postId) },
      coach_reply: { type: 'coach_reply', id: 'reply' },
    };
  });

  it.each([
    ['message', 'not_thread_member'],
    ['post', 'not_group_member'],
    ['comment', 'not_group_member'],
    ['coach_reply', 'not_found'],
  ])('accepts a report of a %s from a reader only', async (type, expectedCode) => {
    await expect(sendReport(outsider, targets[type])).rejects.toMatchObject({ code: expectedCode });

    expect(await sendReport(maya, targets[type])).toMatchObject([{ subject: `Crosscourt report: ${type}` }]);
  });

  it('copies neither the text nor a name into the report or its e-mail', async () => {
    const emails = await sendReport(maya, targets.message);

    const records = JSON.stringify([emails, await readReports(maya)]);
    expect(records).toContain(diego.id);
    expect(records).not.toMatch(/Cheap rackets|Maya Chen|Diego Ramos/);
  });
});

it('e-mails the reporter’s words to the support address as plain text', async () => {
  const emails = await sendReport(
    await createPlayer(),
    { type: 'problem' },
    { details: '<b>Ana</b> & "Zoë"' },
  );

  expect(emails).toEqual([
    {
      to: 'support@example.test',
      subject: 'Crosscourt report: problem',
      text: expect.stringContaining('<b>Ana</b> & "Zoë"'),
    },
  ]);
});

it('sends no second e-mail for a repeated report', async () => {
  const reporter = await createPlayer();
  await sendReport(reporter, { type: 'problem' }, { reportId: 'same' });

  expect(await sendReport(reporter, { type: 'problem' }, { reportId: 'same' })).toEqual([]);
});

it('retries the e-mail of a stored report after the mail server failed', async () => {
  const reporter = await createPlayer();
  const failingMailer = { sendEmail: () => Promise.reject(new Error('SMTP connection refused')) };
  await sendReport(reporter, { type: 'problem' }, { mailer: failingMailer });
  const mailer = createRecordingMailer();

  await sendPendingReports(createTestContext({ mailer, now: Date.now() + 5 * MINUTE_MS }));

  expect(mailer.sentEmails.filter(({ text }) => text.includes(reporter.id))).toHaveLength(1);
  expect(await readReports(reporter)).toMatchObject([{ isEmailPending: false }]);
});

it('refuses the 21st report of a day', async () => {
  const reporter = await createPlayer();
  for (let count = 0; count < 20; count += 1) await sendReport(reporter, { type: 'problem' });

  await expect(sendReport(reporter, { type: 'problem' })).rejects.toMatchObject({
    code: 'daily_limit_report',
  });
});

it('deletes the reports by and about a deleted account', async () => {
  const { maya, diego } = await createCorrespondents();
  await sendReport(maya, { type: 'player', id: diego.id });
  await sendReport(diego, { type: 'player', id: maya.id });
  await sendReport(diego, { type: 'problem' });

  await deleteReportData(createTestContext(), maya.id);

  expect(await readReports(maya)).toEqual([]);
  expect(await readReports(diego)).toMatchObject([{ target: { type: 'problem' } }]);
});
