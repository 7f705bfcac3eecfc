import {
  addThreadPreview,
  buildDirectThread,
  buildMessagePreview,
  DomainError,
  getDirectThreadId,
  getNextMessageTime,
  getOtherThreadMemberIds,
  type Message,
  type MessageTarget,
  type Thread,
} from '@crosscourt/domain';

import { notifyThreadMembers, type ThreadNotification } from './threadNotifications';
import { getOwnThread } from './threadStore';
import { findBlockedIds } from '../contacts/connections';
import type { Caller, TransactionContext } from '../core/context';
import { checkDailyLimit } from '../core/dailyLimits';
import { getDocument, getDocumentsById } from '../core/documents';

type SenderContext = TransactionContext & Caller;
type MessageContent = Pick<Message, 'id' | 'text' | 'links' | 'proposal'>;

async function loadTargetThread(
  context: SenderContext,
  target: MessageTarget,
): Promise<{ thread: Thread; isNew: boolean }> {
  if (target.type === 'thread') return { thread: await getOwnThread(context, target.threadId), isNew: false };

  const { transaction, collections, userId, now } = context;
  if (target.userId === userId)
    throw new DomainError('invalid_input', `user ${userId} cannot message themselves`);
  const thread = await getDocument(
    transaction,
    collections.threads.doc(getDirectThreadId(userId, target.userId)),
  );
  return { thread: thread ?? buildDirectThread(userId, target.userId, now), isNew: thread === null };
}

/** A session's thread skips members with a block. A one-to-one thread refuses a blocked or deleted player. */
async function findRecipientIds(context: SenderContext, thread: Thread): Promise<string[]> {
  const otherIds = getOtherThreadMemberIds(thread, context.userId);
  const blockedIds = await findBlockedIds(context, context.userId, otherIds);
  const recipientIds = otherIds.filter((otherId) => !blockedIds.includes(otherId));
  if (thread.session) return recipientIds;

  const recipients = await getDocumentsById(context.transaction, context.collections.users, recipientIds);
  if (recipients.length === 0) {
    throw new DomainError('player_unavailable', `the other member of thread ${thread.id} is unavailable`);
  }
  return recipientIds;
}

function getNotification(thread: Thread, message: Message): ThreadNotification {
  if (message.proposal) return { topic: 'proposal', kind: 'proposal_received' };
  return { topic: 'message', kind: thread.session ? 'session_message_received' : 'message_received' };
}

/**
 * Checks that the caller may write to `target`. Returns a function that stores a message with its preview,
 * unread counts and notifications, to be called once the transaction has finished reading.
 */
export async function prepareDelivery(
  context: SenderContext,
  target: MessageTarget,
): Promise<(content: MessageContent) => Message> {
  const { transaction, collections, userId, now } = context;
  const { thread, isNew } = await loadTargetThread(context, target);
  const recipientIds = await findRecipientIds(context, thread);
  const recordOutreach = isNew ? await checkDailyLimit(context, userId, 'outreach') : null;

  return function deliverMessage(content) {
    const message: Message = {
      ...content,
      threadId: thread.id,
      senderId: userId,
      isDeleted: false,
      createdAt: getNextMessageTime(thread, now),
    };

    recordOutreach?.();
    transaction.create(collections.getMessages(thread.id).doc(message.id), message);
    transaction.set(
      collections.threads.doc(thread.id),
      addThreadPreview(thread, buildMessagePreview(message), recipientIds),
    );
    notifyThreadMembers(context, thread, recipientIds, getNotification(thread, message));
    return message;
  };
}
