import { getOtherThreadMemberIds, isProposalOpen, type Message, removeDuplicates } from '@crosscourt/domain';
import { FieldPath, FieldValue, type Query } from 'firebase-admin/firestore';

import { deleteUnreadState } from './threadStore';
import { runTransaction, type ServerContext } from '../core/context';
import { getDocument, getDocumentsById } from '../core/documents';

const MESSAGE_BATCH_SIZE = 200;

/** Covers threads that the user has left too. A preview is deleted in the same batch as its messages. */
async function deleteSentMessages({ firestore, collections }: ServerContext, userId: string): Promise<void> {
  const messagesQuery = firestore
    .collectionGroup('messages')
    .where('senderId', '==', userId)
    .limit(MESSAGE_BATCH_SIZE) as Query<Message>;

  for (let page = await messagesQuery.get(); !page.empty; page = await messagesQuery.get()) {
    const batch = firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    for (const threadId of removeDuplicates(page.docs.map((snapshot) => snapshot.data().threadId))) {
      batch.update(collections.threads.doc(threadId), new FieldPath('previews', userId), FieldValue.delete());
    }
    await batch.commit();
  }
}

/** Deletes the user's own proposals, and cancels the open ones that they received. */
async function deleteProposals({ collections }: ServerContext, userId: string): Promise<void> {
  const { docs } = await collections.proposals.where('memberIds', 'array-contains', userId).get();
  for (const snapshot of docs) {
    const proposal = snapshot.data();
    if (proposal.proposerId === userId) await snapshot.ref.delete();
    if (proposal.recipientId === userId && isProposalOpen(proposal))
      await snapshot.ref.update({ state: 'cancelled' });
  }
}

/** The other member keeps the thread with nothing unread. Once both accounts are deleted, so is the thread. */
function closeDirectThread(serverContext: ServerContext, threadId: string, userId: string): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const { transaction, collections } = context;
    const threadRef = collections.threads.doc(threadId);
    const thread = await getDocument(transaction, threadRef);
    if (!thread) return;

    const otherUsers = await getDocumentsById(
      transaction,
      collections.users,
      getOtherThreadMemberIds(thread, userId),
    );
    if (otherUsers.length === 0) {
      transaction.delete(threadRef);
      return;
    }

    // Answering a proposal leaves a preview without a message.
    transaction.update(threadRef, new FieldPath('previews', userId), FieldValue.delete());
    for (const memberId of thread.memberIds) deleteUnreadState(context, threadId, memberId);
  });
}

/** Removes the messages, previews and proposals of a deleted account. Safe to repeat. */
export async function deleteMessageData(context: ServerContext, userId: string): Promise<void> {
  await deleteSentMessages(context, userId);
  await deleteProposals(context, userId);

  const directThreads = await context.collections.threads
    .where('memberIds', 'array-contains', userId)
    .where('session', '==', null)
    .get();
  for (const { id } of directThreads.docs) await closeDirectThread(context, id, userId);
}
