import { createComment, createPost } from '../../support/feed';
import {
  createAcceptedChallenge,
  createLadder,
  createLadderClub,
  readChallenge,
  sendChallenge,
} from '../../support/ladders';
import { createOpponents, logMatch, readActivity } from '../../support/matches';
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
import { createGroup, readDocument, readNotificationKinds } from '../../support/server';
import { createTournament } from '../../support/tournaments';

function blockPlayer(blocker, blocked) {
  return blocker.runCommand('blockPlayer', { userId: blocked.id });
}

describe('after Maya has blocked Diego, a member of her group and session', () => {
  let maya, diego, threadId, groupId, sessionThreadId;

  beforeAll(async () => {
    ({ maya, diego, threadId } = await createCorrespondents());
    groupId = await createGroup(maya, [diego]);
    sessionThreadId = (await createSessionThread(maya, [diego])).threadId;
    await sendMessage(diego, maya);
    await blockPlayer(maya, diego);
  });

  const routes = {
    'a message': (sender, recipient) => sendMessage(sender, recipient),
    'a message in the existing thread': (sender) => sendMessage(sender, threadId),
    'a match proposal': (sender, recipient) => proposeMatch(sender, recipient),
    'a contact request': (sender, recipient) => sender.runCommand('addContact', { userId: recipient.id }),
    'a friendly match': (sender, recipient) => logMatch(sender, recipient),
    async 'a personal invite code'(sender, recipient) {
      const code = await recipient.runCommand('getInviteCode', { groupId: null });
      return sender.runCommand('acceptInvite', { code });
    },
    async 'a session invitation'(sender, recipient) {
      const { sessionId } = await createSessionThread(sender);
      return sender.runCommand('inviteToSession', { sessionId, userId: recipient.id });
    },
    async 'a ladder challenge'(sender, recipient) {
      return sendChallenge(await createLadder(maya, groupId, [recipient, sender]), sender, recipient);
    },
    async 'a ladder partner invitation'(sender, recipient) {
      const ladderId = await createLadder(maya, groupId, [], { format: 'doubles' });
      return sender.runCommand('inviteLadderPartner', { ladderId, partnerId: recipient.id });
    },
    async 'a tournament partner invitation'(sender, recipient) {
      const tournamentId = await createTournament(maya, groupId, { matchFormat: 'doubles' });
      return sender.runCommand('inviteTournamentPartner', { tournamentId, partnerId: recipient.id });
    },
  };

  it.each(Object.entries(routes))('refuses %s in both directions', async (_, contactPlayer) => {
    await expect(contactPlayer(diego, maya)).rejects.toMatchObject({ code: 'player_unavailable' });
    await expect(contactPlayer(maya, diego)).rejects.toMatchObject({ code: 'player_unavailable' });
  });

  it.each(['joinSession', 'requestToJoinSession'])(
    'refuses his %s for her new session',
    async (commandName) => {
      const { sessionId } = await createSessionThread(maya);

      await expect(diego.runCommand(commandName, { sessionId })).rejects.toMatchObject({
        code: 'session_unavailable',
      });
    },
  );

  it('raises no unread count or notification for his message in the session’s thread', async () => {
    await sendMessage(diego, sessionThreadId);

    expect((await readThread(sessionThreadId)).unreadMemberIds).toEqual([]);
    expect(await readNotificationKinds(maya)).not.toContain('session_message_received');
  });

  it('raises no notification for his comment on her post', async () => {
    const postId = await createPost(maya, groupId);
    const kindsBefore = await readNotificationKinds(maya);

    await createComment(diego, postId);

    expect(await readNotificationKinds(maya)).toEqual(kindsBefore);
  });

  it('clears what she had not read from him', async () => {
    expect((await readThread(threadId)).unreadMemberIds).toEqual([]);
    expect(await readNotificationKinds(maya)).not.toContain('message_received');
  });
});

it('removes the contact on both sides', async () => {
  const { maya, diego } = await createOpponents();

  await blockPlayer(maya, diego);

  expect(await readDocument(`users/${maya.id}/private/connections`)).toMatchObject({
    contactIds: [],
    blockedIds: [diego.id],
  });
  expect(await readDocument(`users/${diego.id}/private/connections`)).toMatchObject({ contactIds: [] });
});

it('cancels an agreed friendly match', async () => {
  const { maya, diego } = await createCorrespondents();
  const proposalId = await agreeMatch(maya, diego);

  await blockPlayer(maya, diego);

  expect(await readProposalState(proposalId)).toBe('cancelled');
});

it('keeps an open challenge and its agreed time', async () => {
  const { ladderId, players } = await createLadderClub(2);
  const [defender, challenger] = players;
  const challengeId = await createAcceptedChallenge(ladderId, challenger, defender);
  const proposalId = await agreeMatch(challenger, defender, { challengeId });

  await blockPlayer(defender, challenger);

  expect((await readChallenge(challengeId)).state).toBe('accepted');
  expect(await readProposalState(proposalId)).toBe('accepted');
});

it('keeps a pending result', async () => {
  const { maya, diego } = await createOpponents();
  const activityId = await logMatch(diego, maya);

  await blockPlayer(maya, diego);

  expect((await readActivity(activityId)).status).toBe('pending');
});

it('does not let the blocked player lift the block', async () => {
  const { maya, diego } = await createCorrespondents();
  await blockPlayer(maya, diego);

  await diego.runCommand('unblockPlayer', { userId: maya.id });

  await expect(sendMessage(diego, maya)).rejects.toMatchObject({ code: 'player_unavailable' });
});

it('delivers messages again after an unblock', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  await blockPlayer(maya, diego);

  await maya.runCommand('unblockPlayer', { userId: diego.id });
  await sendMessage(diego, maya, 'Sorry');

  expect(await readMessageTexts(threadId)).toEqual(['Sorry']);
});
