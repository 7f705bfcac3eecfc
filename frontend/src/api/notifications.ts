import type { AppNotification } from '@crosscourt/domain';
import { doc, writeBatch } from 'firebase/firestore';

import type { FirebaseServices } from './firebaseServices';
import { fetchList } from './firestore';
import type { ListSpec } from './querySpecs';
import { awaitRequest } from './requests';

const WRITE_BATCH_SIZE = 200;

export function getNotificationsSpec(userId: string): ListSpec<AppNotification> {
  return { path: `users/${userId}/notifications`, order: [['createdAt', 'desc']], limit: 20 };
}

/** The default limit is enough for a badge that reads "9+". */
export function getUnreadNotificationsSpec(userId: string, limit = 10): ListSpec<AppNotification> {
  return { ...getNotificationsSpec(userId), filters: [['isRead', '==', false]], limit };
}

export function markNotificationsRead(
  { firestore }: FirebaseServices,
  userId: string,
  notifications: AppNotification[],
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { id } of notifications)
    batch.update(doc(firestore, getNotificationsSpec(userId).path, id), { isRead: true });
  return awaitRequest(batch.commit());
}

export async function markAllNotificationsRead(firebase: FirebaseServices, userId: string): Promise<void> {
  let page: AppNotification[];
  do {
    page = await fetchList(firebase, getUnreadNotificationsSpec(userId, WRITE_BATCH_SIZE));
    await markNotificationsRead(firebase, userId, page);
  } while (page.length === WRITE_BATCH_SIZE);
}
