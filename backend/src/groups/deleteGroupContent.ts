import type { Firestore, Query } from 'firebase-admin/firestore';

import { runTransaction, type ServerContext } from '../core/context';
import { deleteInvite } from '../invites/inviteStore';

const BATCH_SIZE = 200;

export async function deleteQueryResults(firestore: Firestore, query: Query<unknown>): Promise<void> {
  let deletedCount: number;

  do {
    const page = await query.select().limit(BATCH_SIZE).get();
    const batch = firestore.batch();
    page.docs.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
    deletedCount = page.size;
  } while (deletedCount === BATCH_SIZE);
}

/** Deletes everything that belongs to the deleted group `groupId`. Matches stay with their players. */
export async function deleteGroupContent(context: ServerContext, groupId: string): Promise<void> {
  const { groups, posts, comments, ladders, challenges, tournaments } = context.collections;

  await runTransaction(context, (transactionContext) =>
    deleteInvite(transactionContext, { type: 'group', id: groupId }),
  );
  // Posts go last, because a deadline can add one for as long as a challenge exists.
  for (const collection of [challenges, ladders, tournaments, comments, posts]) {
    await deleteQueryResults(context.firestore, collection.where('groupId', '==', groupId));
  }
  await context.firestore.recursiveDelete(groups.doc(groupId));
}
