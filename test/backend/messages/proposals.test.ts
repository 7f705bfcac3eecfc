import { DAY_MS } from '@crosscourt/domain';

import {
  createAcceptedChallenge,
  createLadder,
  createLadderClub,
  readChallenge,
  sendChallenge,
} from '../../support/ladders';
import {
  agreeMatch,
  createCorrespondents,
  proposeMatch,
  readProposalState,
  readThread,
} from '../../support/messages';
import {
  createGroup,
  createPlayer,
  createPlayers,
  readDocument,
  readNotificationKinds,
} from '../../support/server';

function answerProposal(player, proposalId, answer) {
  return player.runCommand('answerProposal', { proposalId, answer });
}

it('tells the proposer of an acceptance once', async () => {
  const { maya, diego, threadId } = await createCorrespondents();
  const proposalId = await agreeMatch(maya, diego);

  await answerProposal(diego, proposalId, 'accepted');

  expect(await readNotificationKinds(maya)).toEqual(['proposal_accepted']);
  expect((await readThread(threadId)).unreadCounts[maya.id]).toBe(1);
});

it('keeps the answer when the proposal is repeated', async () => {
  const { maya, diego } = await createCorrespondents();
  const proposalId = await agreeMatch(maya, diego);

  await proposeMatch(maya, diego, { proposalId });

  expect(await readProposalState(proposalId)).toBe('accepted');
});

describe('a pending proposal', () => {
  let maya, diego, proposalId;

  beforeAll(async () => {
    ({ maya, diego } = await createCorrespondents());
    proposalId = await proposeMatch(maya, diego);
  });

  it('cannot be accepted by its proposer', async () => {
    await expect(answerProposal(maya, proposalId, 'accepted')).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('cannot be answered by a third player', async () => {
    await expect(answerProposal(await createPlayer(), proposalId, 'declined')).rejects.toMatchObject({
      code: 'not_thread_member',
    });
  });

  it('cannot be overwritten by reusing its id', async () => {
    await expect(proposeMatch(diego, maya, { proposalId })).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });

  it('cannot be accepted after its start', async () => {
    const acceptance = diego.runCommand(
      'answerProposal',
      { proposalId, answer: 'accepted' },
      { now: Date.now() + DAY_MS },
    );

    await expect(acceptance).rejects.toMatchObject({ code: 'proposal_start_passed' });
  });
});

it('refuses to accept a cancelled proposal', async () => {
  const { maya, diego } = await createCorrespondents();
  const proposalId = await proposeMatch(maya, diego);

  await answerProposal(maya, proposalId, 'cancelled');

  await expect(answerProposal(diego, proposalId, 'accepted')).rejects.toMatchObject({
    code: 'proposal_closed',
  });
});

it('replaces the agreed time of a challenge with a later agreement', async () => {
  const { ladderId, players } = await createLadderClub(2);
  const [defender, challenger] = players;
  const challengeId = await createAcceptedChallenge(ladderId, challenger, defender);

  const firstId = await agreeMatch(challenger, defender, { challengeId });
  const secondId = await agreeMatch(defender, challenger, { challengeId });

  expect(await Promise.all([firstId, secondId].map(readProposalState))).toEqual(['cancelled', 'accepted']);
});

it('shares the proposal for a doubles challenge with all four players', async () => {
  const players = await createPlayers(4);
  const [defenders, challengers] = [players.slice(0, 2), players.slice(2)];
  const groupId = await createGroup(players[0], players.slice(1));
  const ladderId = await createLadder(players[0], groupId, [defenders, challengers], { format: 'doubles' });
  const challengeId = await createAcceptedChallenge(ladderId, challengers[0], defenders);

  const proposalId = await proposeMatch(challengers[0], defenders[0], { challengeId });

  expect((await readDocument(`proposals/${proposalId}`)).memberIds).toHaveLength(4);
});

it.each([
  ['agrees a time', (defender, challenger, terms) => agreeMatch(challenger, defender, terms)],
  ['proposes a time', proposeMatch],
])('accepts a pending challenge when the challenged player %s', async (_, scheduleChallenge) => {
  const { ladderId, players } = await createLadderClub(2);
  const [defender, challenger] = players;
  const challengeId = await sendChallenge(ladderId, challenger, defender);

  await scheduleChallenge(defender, challenger, { challengeId });

  expect((await readChallenge(challengeId)).state).toBe('accepted');
});
