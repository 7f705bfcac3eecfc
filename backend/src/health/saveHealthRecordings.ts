import { createHash } from 'node:crypto';

import {
  type CommandInput,
  DomainError,
  getYearSummaryId,
  MAX_RECORDING_COUNT_PER_ACTIVITY,
  summarizeHealth,
} from '@crosscourt/domain';

import { type CommandContext, runTransaction } from '../core/context';
import { getRequiredDocument, queryDocuments } from '../core/documents';

/** `source` can contain characters that a document id cannot, so the id holds its hash. */
function getRecordingId(activityId: string, source: string): string {
  return `${activityId}_${createHash('sha256').update(source).digest('base64url')}`;
}

/** Replaces the caller's recordings of one activity from the given sources, and keeps those of other sources. */
export async function saveHealthRecordings(
  context: CommandContext,
  { activityId, start, durationMin, recordings }: CommandInput<'saveHealthRecordings'>,
): Promise<void> {
  await runTransaction(context, async ({ transaction, collections, userId }) => {
    const activity = await getRequiredDocument(transaction, collections.activities.doc(activityId));
    if (!activity.participantIds.includes(userId)) {
      throw new DomainError(
        'permission_denied',
        `user ${userId} did not take part in activity ${activityId}`,
      );
    }

    const isWindowOutdated = activity.start !== start || activity.durationMin !== durationMin;
    if (isWindowOutdated) return;

    const healthSamples = collections.getHealthSamples(userId);
    const storedRecordings = await queryDocuments(
      transaction,
      healthSamples.where('activityId', '==', activityId),
    );
    const recordingsBySource = new Map(
      [...storedRecordings, ...recordings].map((recording) => [recording.source, recording]),
    );
    if (recordingsBySource.size > MAX_RECORDING_COUNT_PER_ACTIVITY) {
      throw new DomainError(
        'invalid_input',
        `activity ${activityId} has ${recordingsBySource.size} sources`,
        {
          userMessage: `An activity can hold health data from at most ${MAX_RECORDING_COUNT_PER_ACTIVITY} devices.`,
        },
      );
    }

    for (const recording of recordings) {
      const id = getRecordingId(activityId, recording.source);
      transaction.set(healthSamples.doc(id), { ...recording, id, userId, activityId });
    }
    transaction.set(
      collections.getActivitySummaries(userId).doc(getYearSummaryId(start)),
      { health: { [activityId]: summarizeHealth([...recordingsBySource.values()]) } },
      { merge: true },
    );
  });
}
