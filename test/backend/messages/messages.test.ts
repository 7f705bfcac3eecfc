import { DAY_MS } from '@crosscourt/domain';

import { deleteMessageData } from '../../../backend/src/messages/deleteMessageData';
import {
  agreeMatch,
  createCorrespondents,
  createSessionThread,
  proposeMatch,
  readMessageTexts,
  readProposalState,
  readThread,
  sendMessage,
} from '../../support/messages';
import { getClientFirestore, isAllowed } from '../../support/rules';
import { createPlayer, createTestContext, readCollection } from '../../support/server';

function readNotifications(player) {
  return readCollection(`users/${player.id}/notifications`);
}

describe('sendMessage', () => {
  it('keeps both directions in one thread, in order', async () => {
    const { maya, diego, threadId } = await createCorrespondents();

    await sendMessage(maya, diego, 'Saturday?');
    await sendMessage(diego, maya, 'Yes');

    expect(await readMessageTexts(threadId)).toEqual(['Saturday?', 'Yes']);
  });

  it('stores and counts a repeated message once', async () => {
    const { maya, diego, threadId } = await createCorrespondents();

    await sendMessage(maya, diego, 'Hello', await sendMessage(maya, diego));

    expect(await readMessageTexts(threadId)).toEqual(['Hello']);
    expect((await readThread(threadId)).unreadCounts).toEqual({ [diego.id]: 1 });
  });

  it('refuses the id of another sender’s message', async () => {
    const { maya, diego } = await createCorrespondents();
    const messageId = await sendMessage(maya, diego);

    await expect(sendMessage(diego, maya, 'Changed', messageId)).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('refuses a player who is not a member of the thread', async () => {
    const { maya, diego, threadId } = await createCorrespondents();
    await sendMessage(maya, diego);

    await expect(sendMessage(await createPlayer(), threadId)).rejects.toMatchObject({
      code: 'not_thread_member',
    });
  });

  it.each([
    ['Write a message first.', '  '],
    ['Use at most 4,000 characters.', 'x'.repeat(4001)],
  ])('refuses invalid text with "%s"', async (userMessage, text) => {
    await expect(sendMessage(await createPlayer(), 'thread', text)).rejects.toMatchObject({
      details: { userMessage },
    });
  });

  it('applies the daily limit to new threads only', async () => {
    const { maya, diego } = await createCorrespondents();
    const usagePath = `users/${maya.id}/dailyUsage/outreach_${Math.floor(Date.now() / DAY_MS)}`;
    await createTestContext().firestore.doc(usagePath).set({ count: 99 });

    await sendMessage(maya, diego);
    await sendMessage(maya, diego);

    await expect(sendMessage(maya, await createPlayer())).rejects.toMatchObject({
      code: 'daily_limit_outreach',
    });
  });

  it('leaves one notification per thread, without the text', async () => {
    const { maya, diego } = await createCorrespondents();

    await sendMessage(maya, diego, 'First');
    await sendMessage(maya, diego, 'Second');

    expect(await readNotifications(diego)).toMatchObject([
      { kind: 'message_received', subject: '', isRead: false },
    ]);
  });
});

it('marks the notification read with its thread', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await sendMessage(maya, diego);

  await diego.runCommand('markThreadRead', { threadId });

  const { unreadMemberIds, unreadCounts } = await readThread(threadId);
  expect([unreadMemberIds, unreadCounts]).toEqual([[], {}]);
  expect(await readNotifications(diego)).toMatchObject([{ isRead: true }]);
});

describe('deleteMessage', () => {
  it('removes the text from the preview', async () => {
    const { maya, diego, threadId } = await createCorrespondents();

    await maya.runCommand('deleteMessage', { threadId, messageId: await sendMessage(maya, diego) });

    expect((await readThread(threadId)).previews[maya.id]).toMatchObject({ kind: 'deleted', text: '' });
  });

  it('keeps a message deleted when its send is repeated', async () => {
    const { maya, diego, threadId } = await createCorrespondents();
    const messageId = await sendMessage(maya, diego);
    await maya.runCommand('deleteMessage', { threadId, messageId });

    await sendMessage(maya, diego, 'Hello', messageId);

    expect(await readMessageTexts(threadId)).toEqual(['']);
  });

  it('refuses another sender’s message', async () => {
    const { maya, diego, threadId } = await createCorrespondents();
    const messageId = await sendMessage(maya, diego);

    await expect(diego.runCommand('deleteMessage', { threadId, messageId })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

describe('a player who has left a session with unread messages', () => {
  let maya, diego, threadId;

  beforeAll(async () => {
    ({ maya, diego } = await createCorrespondents());
    const session = await createSessionThread(maya, [diego]);
    threadId = session.threadId;
    await sendMessage(maya, threadId);
    await diego.runCommand('leaveSession', { sessionId: session.sessionId });
  });

  function checkReadAccess(player) {
    const threadRef = getClientFirestore(player.id).doc(`threads/${threadId}`);
    return Promise.all([isAllowed(threadRef.get()), isAllowed(threadRef.collection('messages').get())]);
  }

  it('cannot read its thread or messages, unlike a player who stayed', async () => {
    expect(await checkReadAccess(diego)).toEqual([false, false]);
    expect(await checkReadAccess(maya)).toEqual([true, true]);
  });

  it('cannot write in its thread', async () => {
    await expect(sendMessage(diego, threadId)).rejects.toMatchObject({ code: 'not_thread_member' });
  });

  it('loses the notification about its thread', async () => {
    expect(await readNotifications(diego)).toEqual([]);
  });
});

describe('deleteMessageData', () => {
  async function deleteAccountMessages(player) {
    const context = createTestContext();
    await deleteMessageData(context, player.id);
    await context.collections.users.doc(player.id).delete();
  }

  it('leaves the other member only their own messages, however often it runs', async () => {
    const { maya, diego, threadId } = await createCorrespondents();
    await sendMessage(diego, maya, 'From Diego');
    await sendMessage(maya, diego, 'From Maya');

    await deleteAccountMessages(maya);
    await deleteAccountMessages(maya);

    expect(await readMessageTexts(threadId)).toEqual(['From Diego']);
    expect(Object.keys((await readThread(threadId)).previews)).toEqual([diego.id]);
  });

  it('covers the thread of a session that the player has left', async () => {
    const { maya, diego } = await createCorrespondents();
    const { sessionId, threadId } = await createSessionThread(diego, [maya]);
    await sendMessage(maya, threadId);
    await maya.runCommand('leaveSession', { sessionId });

    await deleteAccountMessages(maya);

    expect(await readMessageTexts(threadId)).toEqual([]);
    expect((await readThread(threadId)).previews).toEqual({});
  });

  it('deletes the player’s proposals and cancels those they received', async () => {
    const { maya, diego } = await createCorrespondents();
    const proposalIds = [await proposeMatch(maya, diego), await agreeMatch(diego, maya)];

    await deleteAccountMessages(maya);

    expect(await Promise.all(proposalIds.map(readProposalState))).toEqual([null, 'cancelled']);
  });

  it('stops further messages to the deleted player', async () => {
    const { maya, diego, threadId } = await createCorrespondents();
    await sendMessage(maya, diego);

    await deleteAccountMessages(maya);

    await expect(sendMessage(diego, threadId)).rejects.toMatchObject({ code: 'player_unavailable' });
  });

  it('deletes a thread once both members are deleted', async () => {
    const { maya, diego, threadId } = await createCorrespondents();
    await sendMessage(maya, diego);

    await deleteAccountMessages(maya);
    await deleteAccountMessages(diego);

    expect(await readThread(threadId)).toBeNull();
  });
});
