import { isActivityOverdue, isMatchActivity, isUnconfirmed } from '@crosscourt/domain';

import { finalizeMatch } from './finalizeMatch';
import { voidMatch } from './voidMatch';
import { runTransaction, type ServerContext } from '../core/context';
import { deleteDocuments, getDocument } from '../core/documents';

function settleUnconfirmedMatch(
  serverContext: ServerContext,
  activityId: string,
  userId: string,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const activity = await getDocument(context.transaction, context.collections.activities.doc(activityId));
    if (!activity || !isMatchActivity(activity) || !isUnconfirmed(activity)) return;

    const hasConfirmedItself = activity.status === 'pending' && isActivityOverdue(activity, context.now);
    if (hasConfirmedItself) await finalizeMatch(context, activity, { type: 'deadline', userId: null });
    else await voidMatch(context, activity, userId);
  });
}

/** Voids the unconfirmed matches of `userId`, and deletes the activities that name nobody else. Safe to repeat. */
export async function deleteActivityData(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await context.collections.activities
    .where('participantIds', 'array-contains', userId)
    .get();

  for (const { id } of docs.filter((document) => isUnconfirmed(document.data()))) {
    await settleUnconfirmedMatch(context, id, userId);
  }

  const soloActivities = docs.filter((document) => document.data().participantIds.length === 1);
  await deleteDocuments(
    context.firestore,
    soloActivities.map(({ ref }) => ref),
  );
}
