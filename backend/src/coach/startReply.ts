import {
  type AskCoachInput,
  canStartCoachReply,
  type CoachQuestion,
  type CoachReply,
  createCoachQuestion,
  createCoachReply,
  DomainError,
  getCoachReplyId,
  isFreeCoachRetry,
} from '@crosscourt/domain';

import { getAccountStates } from '../core/accountState';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getDocument } from '../core/documents';

type CallerTransaction = CommandContext & TransactionContext;

export interface ReplyAttempt {
  question: CoachQuestion;
  reply: CoachReply;
}

async function assertConsent(context: CallerTransaction): Promise<void> {
  const { transaction, collections, userId } = context;
  const [accountState, settings] = await Promise.all([
    getDocument(transaction, getAccountStates(context).doc(userId)),
    getDocument(transaction, collections.getSettingsRef(userId)),
  ]);

  // Checked again inside the transaction, so that no message is created after a deletion has started.
  if (accountState?.isDeleted) throw new DomainError('unauthenticated', `user ${userId} is deleted`);
  if (!settings?.hasCoachConsent) {
    throw new DomainError('coach_consent_required', `hasCoachConsent of user ${userId} is not true`);
  }
}

async function assertOpponent(
  { transaction, collections, userId }: CallerTransaction,
  opponentId: string,
): Promise<void> {
  if (opponentId === userId || !(await getDocument(transaction, collections.users.doc(opponentId)))) {
    throw new DomainError('player_unavailable', `opponentId ${opponentId} is not another existing user`);
  }
}

/** Stores the question with an empty reply. Returns null if the reply is complete or still being written. */
export function startReply(
  commandContext: CommandContext,
  input: AskCoachInput,
): Promise<ReplyAttempt | null> {
  return runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const questionRef = collections.getCoachMessages(userId).doc(input.id);
    const replyRef = collections.getCoachMessages(userId).doc(getCoachReplyId(input.id));

    await assertConsent(context);
    const question = (await getDocument(transaction, questionRef)) ?? createCoachQuestion(input, userId, now);
    const previousReply = await getDocument(transaction, replyRef);
    if (question.role === 'assistant' || previousReply?.role === 'user') {
      throw new DomainError('invalid_input', `id ${input.id} collides with a message of another turn`);
    }
    if (!canStartCoachReply(previousReply, now)) return null;
    if (question.opponentId !== null) await assertOpponent(context, question.opponentId);

    const reply = createCoachReply(question, previousReply, now);
    if (!isFreeCoachRetry(reply)) {
      const recordUsage = await checkDailyLimit(context, userId, 'coach_question');
      recordUsage();
    }
    transaction.set(questionRef, question);
    transaction.set(replyRef, reply);
    return { question, reply };
  });
}
