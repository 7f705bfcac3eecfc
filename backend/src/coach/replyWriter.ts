import { type CoachReply, DomainError } from '@crosscourt/domain';

import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';

export type ReplyWriter = (changes: Partial<CoachReply>) => Promise<void>;

/**
 * Returns a function that updates `reply`. It throws `not_found`, and writes nothing, once the reply has
 * been deleted with its account or replaced by a later attempt.
 */
export function createReplyWriter(context: CommandContext, reply: CoachReply): ReplyWriter {
  const replyRef = context.collections.getCoachMessages(reply.userId).doc(reply.id);
  const startTime = performance.now();

  return (changes) =>
    runTransaction(context, async ({ transaction, now }) => {
      const storedReply = await getDocument(transaction, replyRef);
      if (storedReply?.role !== 'assistant' || storedReply.attemptNumber !== reply.attemptNumber) {
        throw new DomainError(
          'not_found',
          `attempt ${reply.attemptNumber} of ${replyRef.path} no longer exists`,
        );
      }
      const updatedAt = now + Math.ceil(performance.now() - startTime);
      transaction.update(replyRef, { ...changes, updatedAt });
    });
}
