import {
  type Activity,
  DomainError,
  getYearSummaryId,
  isMatchActivity,
  type MatchActivity,
  summarizeActivity,
} from '@crosscourt/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { TransactionContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';

export async function getRequiredMatch(
  { transaction, collections }: TransactionContext,
  activityId: string,
): Promise<MatchActivity> {
  const activity = await getRequiredDocument(transaction, collections.activities.doc(activityId));
  if (!isMatchActivity(activity)) throw new DomainError('not_found', `activity ${activityId} is not a match`);
  return activity;
}

/** Writes `activity` together with each participant's summary of it. */
export function writeActivity({ transaction, collections }: TransactionContext, activity: Activity): void {
  transaction.set(collections.activities.doc(activity.id), activity);

  const yearId = getYearSummaryId(activity.start);
  for (const userId of activity.participantIds) {
    transaction.set(
      collections.getActivitySummaries(userId).doc(yearId),
      { id: yearId, activities: { [activity.id]: summarizeActivity(activity, userId) } },
      { merge: true },
    );
  }
}

/**
 * Reads the health samples that `userIds` attached to `activity`. Returns a function that deletes those
 * samples and the summaries of `activity`, to be called once the transaction has finished reading.
 */
export async function preparePersonalDataRemoval(
  { transaction, collections }: TransactionContext,
  activity: Activity,
  userIds: readonly string[],
): Promise<() => void> {
  const sampleSnapshots = await Promise.all(
    userIds.map((userId) =>
      transaction.get(collections.getHealthSamples(userId).where('activityId', '==', activity.id).select()),
    ),
  );

  return () => {
    for (const document of sampleSnapshots.flatMap((snapshot) => snapshot.docs))
      transaction.delete(document.ref);

    const removedEntry = { [activity.id]: FieldValue.delete() };
    for (const userId of userIds) {
      const summaryRef = collections.getActivitySummaries(userId).doc(getYearSummaryId(activity.start));
      transaction.set(summaryRef, { activities: removedEntry, health: removedEntry }, { merge: true });
    }
  };
}
