import { buildMessagePreview, type CommandInput, DomainError, type Message } from '@crosscourt/domain';

import { getOwnThread } from './threadStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getRequiredDocument } from '../core/documents';

export async function deleteMessage(
  commandContext: CommandContext,
  { threadId, messageId }: CommandInput<'deleteMessage'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId } = context;
    const thread = await getOwnThread(context, threadId);
    const messageRef = collections.getMessages(threadId).doc(messageId);
    const message = await getRequiredDocument(transaction, messageRef);
    // A proposal is cancelled instead, which tells the other player.
    if (message.senderId !== userId || message.proposal) {
      throw new DomainError('permission_denied', `user ${userId} cannot delete message ${messageId}`);
    }

    const deletedMessage: Message = { ...message, text: '', links: [], isDeleted: true };
    transaction.set(messageRef, deletedMessage);
    if (thread.previews[userId]?.messageId === messageId) {
      const previews = { ...thread.previews, [userId]: buildMessagePreview(deletedMessage) };
      transaction.update(collections.threads.doc(threadId), { previews });
    }
  });
}
