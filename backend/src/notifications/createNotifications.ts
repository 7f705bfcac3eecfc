import {
  type AppLink,
  getNotificationDefinition,
  type NotificationKind,
  removeDuplicates,
} from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';

interface NotificationContent {
  kind: NotificationKind;
  link: AppLink | null;
  actorId?: string | null;
  subject?: string;
  /** Replaces the recipient's earlier notification with this id, for events that come in bursts. */
  id?: string;
}

/** Notifies each of `recipientIds` except the actor, in the transaction of the event. */
export function createNotifications(
  { transaction, collections, now }: TransactionContext,
  recipientIds: readonly string[],
  { kind, link, actorId = null, subject = '', id }: NotificationContent,
): void {
  for (const recipientId of removeDuplicates(recipientIds).filter((userId) => userId !== actorId)) {
    const notifications = collections.getNotifications(recipientId);
    const notificationRef = id === undefined ? notifications.doc() : notifications.doc(id);

    transaction.set(notificationRef, {
      id: notificationRef.id,
      kind,
      actorId,
      subject,
      link,
      isRead: false,
      isEmailPending: getNotificationDefinition(kind).isEmailed ?? false,
      createdAt: now,
    });
  }
}
