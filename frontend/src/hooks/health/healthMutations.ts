import { formatCount, type SyncableActivity } from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';

import { updateHealthConnection } from './healthQueries';
import type { HealthSyncResult } from './syncActivities';
import { type HealthSyncContext, syncHealthSource, syncHealthSources } from './syncHealthSource';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { loadHealthConnection, NO_HEALTH_CONNECTION } from '../../device/health/connectionStorage';
import type { HealthSource } from '../../device/health/types';
import { showErrorToast, showToast } from '../../utils/feedback';
import { type Mutation, useOnlineMutation } from '../useOnlineMutation';

export function useHealthSyncContext(): HealthSyncContext {
  const { firebase } = useServices();
  const { userId, queryClient } = useAccount();
  return { firebase, userId, queryClient };
}

/** Syncs the full range. A problem with the source is stored in its connection, not thrown. */
export function useSyncHealthSource(source: HealthSource): Mutation<void, HealthSyncResult> {
  const context = useHealthSyncContext();

  return useOnlineMutation(() => syncHealthSource(context, source, { isFullSync: true }), {
    onSuccess({ syncedActivityIds: { length: activityCount }, problem }) {
      if (problem) return;
      const syncedMessage = `${formatCount(activityCount, 'activity', 'activities')} synced`;
      showToast('success', activityCount === 0 ? 'Ready for your next activity' : syncedMessage);
    },
  });
}

/** Asks for access, which needs no network. A refusal is stored in the connection. */
export function useConnectHealthSource(source: HealthSource, onConnected: () => void): Mutation<void> {
  const account = useAccount();

  async function connectSource(): Promise<void> {
    const isConnected = (await source.connect()) === 'connected';
    const connection = await loadHealthConnection(account.userId, source.id);

    await updateHealthConnection(account, source.id, {
      ...connection,
      isConnected,
      problem: isConnected ? null : 'denied',
    });
    if (isConnected) onConnected();
  }
  return useMutation<void>({ mutationFn: connectSource, onError: showErrorToast });
}

export function useDisconnectHealthSource(source: HealthSource): Mutation<void> {
  const account = useAccount();

  async function disconnectSource(): Promise<void> {
    await source.disconnect();
    await updateHealthConnection(account, source.id, NO_HEALTH_CONNECTION);
  }
  return useMutation<void>({ mutationFn: disconnectSource, onError: showErrorToast });
}

/** Syncs one activity of any age from every connected source. */
export function useSyncActivityHealth(): Mutation<SyncableActivity, string[]> {
  const context = useHealthSyncContext();
  const { healthSources } = useServices();

  return useOnlineMutation((activity) => syncHealthSources(context, healthSources, [activity]), {
    onSuccess(syncedActivityIds, activity) {
      if (syncedActivityIds.includes(activity.id)) return;
      showToast(
        'error',
        'Nothing was found for this time. Check the start time, and your access in Wearables.',
      );
    },
  });
}
