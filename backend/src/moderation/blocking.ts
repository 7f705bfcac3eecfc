import { type CommandInput, DomainError, getDirectThreadId } from '@crosscourt/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { removeConnection } from '../contacts/connections';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument, getRequiredDocument } from '../core/documents';
import { cancelProposals, findProposalIdsCancelledByBlock } from '../messages/proposalStore';
import { deleteUnreadState } from '../messages/threadStore';

export async function blockPlayer(
  commandContext: CommandContext,
  { userId: blockedId }: CommandInput<'blockPlayer'>,
): Promise<void> {
  const { collections, userId } = commandContext;
  if (blockedId === userId) throw new DomainError('invalid_input', `user ${userId} cannot block themselves`);
  const threadId = getDirectThreadId(userId, blockedId);

  await runTransaction(commandContext, async (context) => {
    const { transaction } = context;
    await getRequiredDocument(transaction, collections.users.doc(blockedId));
    const thread = await getDocument(transaction, collections.threads.doc(threadId));
    if (thread) {
      cancelProposals(context, await findProposalIdsCancelledByBlock(context, threadId));
      deleteUnreadState(context, threadId, userId);
    }

    removeConnection(context, userId, blockedId);
    transaction.set(
      collections.getConnectionsRef(userId),
      { blockedIds: FieldValue.arrayUnion(blockedId) },
      { merge: true },
    );
  });
}

export async function unblockPlayer(
  { collections, userId }: CommandContext,
  { userId: blockedId }: CommandInput<'unblockPlayer'>,
): Promise<void> {
  await collections
    .getConnectionsRef(userId)
    .set({ blockedIds: FieldValue.arrayRemove(blockedId) }, { merge: true });
}
