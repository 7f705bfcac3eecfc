import {
  assertProposalPlayable,
  type CommandInput,
  DomainError,
  getDirectThreadId,
  type Proposal,
} from '@crosscourt/domain';

import { prepareDelivery } from './prepareDelivery';
import { getScheduledChallenge } from './proposalStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';
import { prepareChallengeAcceptance } from '../ladders/prepareChallengeAcceptance';

export async function proposeMatch(
  commandContext: CommandContext,
  { proposalId, userId: recipientId, challengeId, ...terms }: CommandInput<'proposeMatch'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const proposalRef = collections.proposals.doc(proposalId);
    const storedProposal = await getDocument(transaction, proposalRef);
    if (storedProposal?.proposerId === userId) return;
    if (storedProposal)
      throw new DomainError('permission_denied', `proposal ${proposalId} has another proposer`);

    const deliverMessage = await prepareDelivery(context, { type: 'player', userId: recipientId });
    const challenge = await getScheduledChallenge(context, challengeId);
    const proposal: Proposal = {
      ...terms,
      id: proposalId,
      threadId: getDirectThreadId(userId, recipientId),
      proposerId: userId,
      recipientId,
      memberIds: challenge?.playerIds ?? [userId, recipientId],
      challengeId,
      state: 'pending',
      activityId: null,
    };
    assertProposalPlayable(proposal, challenge, now);
    const acceptChallenge = await prepareChallengeAcceptance(context, challenge);

    acceptChallenge();
    transaction.create(proposalRef, proposal);
    deliverMessage({ id: proposalId, text: '', links: [], proposal: terms });
  });
}
