import { DomainError, type Thread } from '@crosscourt/domain';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getThreadNotificationRefs } from './threadNotifications';
import type { Caller, TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

/** Returns the thread if the caller is a member. A missing thread fails alike, so ids cannot be probed. */
export async function getOwnThread(
  { transaction, collections, userId }: TransactionContext & Caller,
  threadId: string,
): Promise<Thread> {
  const thread = await getDocument(transaction, collections.threads.doc(threadId));
  if (!thread?.memberIds.includes(userId)) {
    throw new DomainError('not_thread_member', `user ${userId} is not a member of thread ${threadId}`);
  }
  return thread;
}

/** The thread must exist. Does not read. */
export function clearUnreadCount(
  { transaction, collections }: TransactionContext,
  threadId: string,
  userId: string,
): void {
  transaction.update(
    collections.threads.doc(threadId),
    'unreadMemberIds',
    FieldValue.arrayRemove(userId),
    new FieldPath('unreadCounts', userId),
    FieldValue.delete(),
  );
}

/** Removes the unread count and the notifications of `userId` in an existing thread. Does not read. */
export function deleteUnreadState(context: TransactionContext, threadId: string, userId: string): void {
  clearUnreadCount(context, threadId, userId);
  for (const notificationRef of getThreadNotificationRefs(context, userId, threadId)) {
    context.transaction.delete(notificationRef);
  }
}
