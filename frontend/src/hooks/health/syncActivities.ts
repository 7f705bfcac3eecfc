import {
  buildSourceRecordings,
  DAY_MS,
  getHealthWindow,
  type HealthWindow,
  type SourceRecording,
  type SyncableActivity,
} from '@crosscourt/domain';

import { runCommand } from '../../api/commands';
import type { FirebaseServices } from '../../api/firebaseServices';
import type { HealthSyncProblem } from '../../device/health/connectionStorage';
import { HealthAccessError } from '../../device/health/HealthAccessError';
import type { HealthSource } from '../../device/health/types';
import { applyTimeout } from '../../utils/applyTimeout';
import { getErrorCode } from '../../utils/errorMessages';

export interface HealthSyncResult {
  syncedActivityIds: string[];
  problem: HealthSyncProblem | null;
}

interface ReadResult {
  recordings: SourceRecording[];
  problem: HealthSyncProblem | null;
}

/** Never rejects, so that one unreadable window does not stop the others. */
async function readRecordings(source: HealthSource, window: HealthWindow): Promise<ReadResult> {
  try {
    const samples = await applyTimeout(source.readSamples(window.start, window.end));
    const recordings = buildSourceRecordings(samples, window);
    return { recordings, problem: recordings.length === 0 ? 'no_samples' : null };
  } catch (error) {
    return { recordings: [], problem: error instanceof HealthAccessError ? 'denied' : 'read_failed' };
  }
}

async function uploadRecordings(
  firebase: FirebaseServices,
  { id: activityId, start, durationMin }: SyncableActivity,
  recordings: SourceRecording[],
): Promise<void> {
  try {
    await runCommand(firebase, 'saveHealthRecordings', { activityId, start, durationMin, recordings });
  } catch (error) {
    const isActivityDeleted = getErrorCode(error) === 'not_found';
    if (!isActivityDeleted) throw error;
  }
}

/** Uploads one activity at a time, because the commands all write the same year summary. */
export async function syncActivities(
  firebase: FirebaseServices,
  source: HealthSource,
  activities: SyncableActivity[],
): Promise<HealthSyncResult> {
  const syncedActivityIds: string[] = [];
  let hasFailedRead = false;

  for (const activity of activities) {
    const { recordings, problem } = await readRecordings(source, getHealthWindow(activity));
    if (problem === 'denied') return { syncedActivityIds, problem };
    if (problem === 'read_failed') hasFailedRead = true;
    if (recordings.length === 0) continue;

    await uploadRecordings(firebase, activity, recordings);
    syncedActivityIds.push(activity.id);
  }

  if (hasFailedRead) return { syncedActivityIds, problem: 'read_failed' };
  if (syncedActivityIds.length > 0) return { syncedActivityIds, problem: null };
  if (activities.length > 0) return { syncedActivityIds, problem: 'no_samples' };

  // HealthKit reports denied access as empty data, so with no activity the last day serves as a test.
  const now = Date.now();
  const { problem } = await readRecordings(source, { start: now - DAY_MS, end: now });
  return { syncedActivityIds, problem };
}
