import { type Instant, selectActivitiesToSync, type SyncableActivity } from '@crosscourt/domain';
import type { QueryClient } from '@tanstack/react-query';

import { updateHealthConnection } from './healthQueries';
import { type HealthSyncResult, syncActivities } from './syncActivities';
import type { FirebaseServices } from '../../api/firebaseServices';
import { fetchSyncCandidates } from '../../api/health';
import {
  type HealthConnection,
  type HealthSyncProblem,
  loadHealthConnection,
} from '../../device/health/connectionStorage';
import type { HealthSource } from '../../device/health/types';

export interface HealthSyncContext {
  firebase: FirebaseServices;
  queryClient: QueryClient;
  userId: string;
}

interface HealthSyncOptions {
  /** Reads the whole range again, not only the days around and after the last sync. */
  isFullSync?: boolean;
  /** Synced whatever their age. */
  requiredActivities?: SyncableActivity[];
}

function applySyncProblem(
  connection: HealthConnection,
  problem: HealthSyncProblem | null,
  now: Instant,
): HealthConnection {
  if (problem === null) return { ...connection, problem, lastSyncedAt: now, lastSuccessAt: now };
  return problem === 'no_samples'
    ? { ...connection, problem, lastSyncedAt: now }
    : { ...connection, problem };
}

/** Attaches the samples of `source` to the player's activities. Reads nothing unless the source is connected. */
export async function syncHealthSource(
  context: HealthSyncContext,
  source: HealthSource,
  { isFullSync = false, requiredActivities = [] }: HealthSyncOptions,
): Promise<HealthSyncResult> {
  const { firebase, userId } = context;
  const connection = await loadHealthConnection(userId, source.id);
  const skippedResult = { syncedActivityIds: [], problem: connection.problem };
  if (!connection.isConnected) return skippedResult;

  const now = Date.now();
  const candidates = await fetchSyncCandidates(firebase, userId);
  const otherCandidates = candidates.filter(
    ({ id }) => !requiredActivities.some((activity) => activity.id === id),
  );
  const activities = [
    ...requiredActivities,
    ...selectActivitiesToSync(otherCandidates, isFullSync ? null : connection.lastSuccessAt, now),
  ];
  if (activities.length === 0 && !isFullSync && !connection.problem) return skippedResult;

  const result = await syncActivities(firebase, source, activities);

  // The player can disconnect while a sync is running.
  const currentConnection = await loadHealthConnection(userId, source.id);
  if (currentConnection.isConnected) {
    await updateHealthConnection(
      context,
      source.id,
      applySyncProblem(currentConnection, result.problem, now),
    );
  }
  return result;
}

/** Syncs each connected source, and returns the ids of the activities that received samples. */
export async function syncHealthSources(
  context: HealthSyncContext,
  sources: HealthSource[],
  requiredActivities: SyncableActivity[],
): Promise<string[]> {
  const syncedActivityIds: string[] = [];
  for (const source of sources) {
    const result = await syncHealthSource(context, source, { requiredActivities });
    syncedActivityIds.push(...result.syncedActivityIds);
  }
  return syncedActivityIds;
}
