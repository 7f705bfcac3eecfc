import { type CommandInput, type CommandOutput, DomainError, getDirectThreadId } from '@crosscourt/domain';

import { prepareDelivery } from './prepareDelivery';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';

export function sendMessage(
  commandContext: CommandContext,
  { messageId, target, text, links }: CommandInput<'sendMessage'>,
): Promise<CommandOutput<'sendMessage'>> {
  return runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId } = context;
    const threadId = target.type === 'thread' ? target.threadId : getDirectThreadId(userId, target.userId);

    const storedMessage = await getDocument(transaction, collections.getMessages(threadId).doc(messageId));
    if (storedMessage?.senderId === userId) return { createdAt: storedMessage.createdAt };

    const deliverMessage = await prepareDelivery(context, target);
    if (storedMessage) throw new DomainError('permission_denied', `message ${messageId} has another sender`);

    const { createdAt } = deliverMessage({ id: messageId, text, links, proposal: null });
    return { createdAt };
  });
}
