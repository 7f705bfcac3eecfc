import { runTransaction, type ServerContext } from '../core/context';
import { deleteDocuments } from '../core/documents';
import { deleteInvite } from '../invites/inviteStore';

/** Deletes everything that belongs to the deleted group `groupId`. Matches stay with their players. */
export async function deleteGroupContent(context: ServerContext, groupId: string): Promise<void> {
  const { groups, posts, comments, ladders, challenges, tournaments } = context.collections;

  await runTransaction(context, (transactionContext) =>
    deleteInvite(transactionContext, { type: 'group', id: groupId }),
  );
  // Posts go last, because a deadline can add one for as long as a challenge exists.
  for (const collection of [challenges, ladders, tournaments, comments, posts]) {
    const { docs } = await collection.where('groupId', '==', groupId).select().get();
    await deleteDocuments(
      context.firestore,
      docs.map(({ ref }) => ref),
    );
  }
  await context.firestore.recursiveDelete(groups.doc(groupId));
}
