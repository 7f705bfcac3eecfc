import { type Challenge, isProposalCancelledByBlock } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { getDocument, queryDocuments } from '../core/documents';

export async function getScheduledChallenge(
  { transaction, collections }: TransactionContext,
  challengeId: string | null,
): Promise<Challenge | null> {
  return challengeId === null ? null : getDocument(transaction, collections.challenges.doc(challengeId));
}

/** Returns the ids of the proposals in a one-to-one thread that a block between its members cancels. */
export async function findProposalIdsCancelledByBlock(
  { transaction, collections }: TransactionContext,
  threadId: string,
): Promise<string[]> {
  const proposals = await queryDocuments(
    transaction,
    collections.proposals.where('threadId', '==', threadId).where('activityId', '==', null),
  );
  return proposals.filter(isProposalCancelledByBlock).map(({ id }) => id);
}

/** Cancels proposals without a notification. */
export function cancelProposals(
  { transaction, collections }: TransactionContext,
  proposalIds: string[],
): void {
  for (const id of proposalIds) transaction.update(collections.proposals.doc(id), { state: 'cancelled' });
}
