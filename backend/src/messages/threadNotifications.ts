import type { AppNotification, NotificationKind, Thread } from '@crosscourt/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Caller, ServerContext, TransactionContext } from '../core/context';
import { createNotifications } from '../notifications/createNotifications';

/** A member has at most one notification per topic and thread. A later one replaces it. */
const TOPICS = ['message', 'proposal'] as const;

export interface ThreadNotification {
  topic: (typeof TOPICS)[number];
  kind: NotificationKind;
}

function getNotificationId(topic: ThreadNotification['topic'], threadId: string): string {
  return `${topic}_${threadId}`;
}

export function getThreadNotificationRefs(
  { collections }: ServerContext,
  userId: string,
  threadId: string,
): DocumentReference<AppNotification>[] {
  return TOPICS.map((topic) => collections.getNotifications(userId).doc(getNotificationId(topic, threadId)));
}

export function notifyThreadMembers(
  context: TransactionContext & Caller,
  thread: Thread,
  recipientIds: readonly string[],
  { topic, kind }: ThreadNotification,
): void {
  createNotifications(context, recipientIds, {
    id: getNotificationId(topic, thread.id),
    kind,
    actorId: context.userId,
    subject: thread.session?.place,
    link: { type: 'thread', id: thread.id },
  });
}
