import {
  addThreadPreview,
  assertProposalPlayable,
  type CommandInput,
  DomainError,
  getAllowedProposalAnswers,
  getNextMessageTime,
  getOtherThreadMemberIds,
  isProposalOpen,
  type MessagePreview,
  type Proposal,
} from '@crosscourt/domain';

import { cancelProposals, getScheduledChallenge } from './proposalStore';
import { notifyThreadMembers } from './threadNotifications';
import { getOwnThread } from './threadStore';
import { findBlockedIds } from '../contacts/connections';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getRequiredDocument, queryDocuments } from '../core/documents';
import { prepareChallengeAcceptance } from '../ladders/prepareChallengeAcceptance';

/**
 * Checks that `proposal` can be accepted. Returns a function that accepts its challenge and cancels any
 * time agreed for it earlier, to be called once the transaction has finished reading.
 */
async function prepareAcceptance(
  context: CommandContext & TransactionContext,
  proposal: Proposal,
): Promise<() => void> {
  const challenge = await getScheduledChallenge(context, proposal.challengeId);
  assertProposalPlayable(proposal, challenge, context.now);
  if (challenge === null) return () => undefined;

  const acceptChallenge = await prepareChallengeAcceptance(context, challenge);
  const replacedProposals = await queryDocuments(
    context.transaction,
    context.collections.proposals.where('challengeId', '==', challenge.id).where('state', '==', 'accepted'),
  );
  const replacedIds = replacedProposals.filter(isProposalOpen).map(({ id }) => id);

  return () => {
    acceptChallenge();
    cancelProposals(context, replacedIds);
  };
}

export async function answerProposal(
  commandContext: CommandContext,
  { proposalId, answer }: CommandInput<'answerProposal'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const proposalRef = collections.proposals.doc(proposalId);
    const proposal = await getRequiredDocument(transaction, proposalRef);
    const thread = await getOwnThread(context, proposal.threadId);
    if (proposal.state === answer) return;
    if (!getAllowedProposalAnswers(proposal, userId).includes(answer)) {
      const code = proposal.state === 'pending' ? 'permission_denied' : 'proposal_closed';
      throw new DomainError(
        code,
        `user ${userId} cannot set ${proposal.state} proposal ${proposalId} to ${answer}`,
      );
    }

    const applyAcceptance = answer === 'accepted' ? await prepareAcceptance(context, proposal) : null;
    const otherIds = getOtherThreadMemberIds(thread, userId);
    const blockedIds = await findBlockedIds(context, userId, otherIds);

    transaction.update(proposalRef, { state: answer });
    applyAcceptance?.();
    if (blockedIds.length > 0) return;

    const preview: MessagePreview = {
      messageId: proposalId,
      senderId: userId,
      kind: answer,
      text: '',
      createdAt: getNextMessageTime(thread, now),
    };
    transaction.set(collections.threads.doc(thread.id), addThreadPreview(thread, preview, otherIds));
    notifyThreadMembers(context, thread, otherIds, { topic: 'proposal', kind: `proposal_${answer}` });
  });
}
