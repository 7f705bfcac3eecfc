import {
  type AppNotification,
  DAY_MS,
  DEFAULT_SETTINGS,
  DELETED_PLAYER_NAME,
  formatLinkUrl,
  formatNotificationText,
  getNotificationDefinition,
} from '@crosscourt/domain';
import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { runTransaction, type ServerContext } from '../core/context';
import { getDocument } from '../core/documents';
import { processInPages } from '../core/processInPages';

const MAX_EMAIL_AGE_MS = DAY_MS;
const EMAIL_FOOTER = 'You can turn these e-mails off in Crosscourt, under Settings.';

/** Returns the notification if this run is the one that cleared its `isEmailPending` flag. */
function claimNotification(
  serverContext: ServerContext,
  notificationRef: DocumentReference<AppNotification>,
): Promise<AppNotification | null> {
  return runTransaction(serverContext, async ({ transaction }) => {
    const notification = await getDocument(transaction, notificationRef);
    if (!notification?.isEmailPending) return null;

    transaction.update(notificationRef, { isEmailPending: false });
    return notification;
  });
}

/** Returns the verified address of `userId`, or null if there is none or their settings exclude this e-mail. */
async function findRecipientAddress(
  context: ServerContext,
  userId: string,
  { kind }: AppNotification,
): Promise<string | null> {
  const settingsSnapshot = await context.collections.getSettingsRef(userId).get();
  const { isEmailEnabled, mutedCategories } = { ...DEFAULT_SETTINGS, ...settingsSnapshot.data() };
  if (!isEmailEnabled || mutedCategories.includes(getNotificationDefinition(kind).category)) return null;

  const {
    users: [authUser],
  } = await context.auth.getUsers([{ uid: userId }]);
  return authUser?.emailVerified ? (authUser.email ?? null) : null;
}

async function sendNotificationEmail(
  context: ServerContext,
  userId: string,
  notification: AppNotification,
): Promise<void> {
  const address = await findRecipientAddress(context, userId, notification);
  if (address === null) return;

  const { actorId, link } = notification;
  const actor = actorId === null ? undefined : (await context.collections.users.doc(actorId).get()).data();
  const text = formatNotificationText(notification, actor?.name ?? DELETED_PLAYER_NAME);
  const linkLines = link
    ? [`Open in Crosscourt: ${formatLinkUrl(link, `${context.functionsBaseUrl}/link`)}`]
    : [];

  await context.mailer.sendEmail({
    to: address,
    subject: text,
    text: [text, ...linkLines, EMAIL_FOOTER].join('\n\n'),
  });
}

/** E-mails the notifications that have a deadline and are still unread. A failed send is retried for a day. */
export async function sendPendingEmails(context: ServerContext): Promise<void> {
  const pendingQuery = context.firestore
    .collectionGroup('notifications')
    .where('isEmailPending', '==', true) as Query<AppNotification>;

  await processInPages(pendingQuery, async ({ ref }) => {
    const notification = await claimNotification(context, ref);
    const userId = ref.parent.parent?.id;
    if (
      !notification ||
      !userId ||
      notification.isRead ||
      notification.createdAt < context.now - MAX_EMAIL_AGE_MS
    )
      return;

    try {
      await sendNotificationEmail(context, userId, notification);
    } catch (error) {
      await ref.update({ isEmailPending: true });
      throw error;
    }
  });
}
