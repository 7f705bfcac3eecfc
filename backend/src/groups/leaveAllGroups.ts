import type { Membership } from '@crosscourt/domain';

import { completeDeparture } from './departures';
import { getGroupDepartures, REMOVED_MEMBERS_COLLECTION_NAME } from './groupStore';
import { resignMembership } from './leaveGroup';
import { runTransaction, type ServerContext, type TransactionContext } from '../core/context';
import { deleteDocuments, queryDocuments } from '../core/documents';

/** Returns the user id of the other member with the earliest `joinedAt`, or null if there is none. */
async function findSuccessorId(
  { transaction, collections }: TransactionContext,
  { groupId, userId }: Membership,
): Promise<string | null> {
  const earliestMemberships = await queryDocuments(
    transaction,
    collections.memberships.where('groupId', '==', groupId).orderBy('joinedAt').limit(2),
  );
  return earliestMemberships.find((membership) => membership.userId !== userId)?.userId ?? null;
}

/** Takes a deleted account out of every group and every list of removed members. Safe to repeat. */
export async function leaveAllGroups(serverContext: ServerContext, userId: string): Promise<void> {
  const { firestore, collections } = serverContext;

  const memberships = await collections.memberships.where('userId', '==', userId).get();
  for (const membership of memberships.docs.map((snapshot) => snapshot.data())) {
    await runTransaction(serverContext, async (context) =>
      resignMembership(context, membership, await findSuccessorId(context, membership)),
    );
  }

  // This also finds the departures that an interrupted earlier run started.
  const departures = await getGroupDepartures(serverContext).where('userId', '==', userId).get();
  for (const departure of departures.docs) await completeDeparture(serverContext, departure.id);

  const removals = await firestore
    .collectionGroup(REMOVED_MEMBERS_COLLECTION_NAME)
    .where('id', '==', userId)
    .get();
  await deleteDocuments(
    firestore,
    removals.docs.map(({ ref }) => ref),
  );
}
