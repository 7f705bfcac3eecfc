import { DISPUTE_VOID_DELAY_MS } from '@crosscourt/domain';

import { runTransaction, type ServerContext } from '../core/context';
import { deleteDocuments } from '../core/documents';
import { deleteInvite } from '../invites/inviteStore';

/** With no admin left to settle them, disputed ladder matches become void like any other. */
async function scheduleDisputeExpiry({ collections, now }: ServerContext, groupId: string): Promise<void> {
  const { docs } = await collections.activities
    .where('groupId', '==', groupId)
    .where('status', '==', 'disputed')
    .get();

  for (const { ref, updateTime } of docs.filter((document) => document.data().deadline === null)) {
    await ref.update({ deadline: now + DISPUTE_VOID_DELAY_MS }, { lastUpdateTime: updateTime });
  }
}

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
  await scheduleDisputeExpiry(context, groupId);
  await context.firestore.recursiveDelete(groups.doc(groupId));
}
