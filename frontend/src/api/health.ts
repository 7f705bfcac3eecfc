import {
  type ActivitySummary,
  type HealthRecording,
  MAX_RECORDING_COUNT_PER_ACTIVITY,
} from '@crosscourt/domain';

import { getYearSummariesSpec } from './activities';
import type { FirebaseServices } from './firebaseServices';
import { fetchList } from './firestore';
import type { ListSpec } from './querySpecs';

/** The range of a sync can span New Year. */
const SYNCED_YEAR_COUNT = 2;

export function getHealthRecordingsSpec(userId: string, activityId: string): ListSpec<HealthRecording> {
  return {
    path: `users/${userId}/healthSamples`,
    filters: [['activityId', '==', activityId]],
    limit: MAX_RECORDING_COUNT_PER_ACTIVITY,
  };
}

export async function fetchSyncCandidates(
  firebase: FirebaseServices,
  userId: string,
): Promise<ActivitySummary[]> {
  const years = await fetchList(firebase, { ...getYearSummariesSpec(userId), limit: SYNCED_YEAR_COUNT });
  return years.flatMap(({ activities = {} }) => Object.values(activities));
}
