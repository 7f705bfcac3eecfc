import type { SyncableActivity } from '@crosscourt/domain';
import { focusManager, onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHealthSyncContext } from './healthMutations';
import { syncHealthSources } from './syncHealthSource';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import type { UploadItem } from '../../offline/uploadItems';

/** Returns the activities that were waiting in `previousItems` and have left the queue. */
function findUploadedActivities(previousItems: UploadItem[], items: UploadItem[]): SyncableActivity[] {
  return previousItems.flatMap(({ id, operation, rejection }) => {
    if (operation.type !== 'saveActivity' || rejection || items.some((item) => item.id === id)) return [];
    return [{ id, start: operation.input.start, durationMin: operation.input.durationMin }];
  });
}

/**
 * Syncs the connected sources at launch, on return to the foreground or the network, and after an activity
 * has uploaded. A failure shows no toast: the next sync covers the same days.
 */
export function useAutomaticHealthSync(): void {
  const context = useHealthSyncContext();
  const { healthSources } = useServices();
  const { uploadQueue } = useAccount();

  const { mutate: startSync } = useMutation({
    // Mutations with the same scope run one at a time.
    scope: { id: 'automaticHealthSync' },
    mutationFn: (uploadedActivities: SyncableActivity[]) =>
      syncHealthSources(context, healthSources, uploadedActivities),
  });

  useEffect(() => {
    function syncIfActive(): void {
      if (focusManager.isFocused() && onlineManager.isOnline()) startSync([]);
    }

    syncIfActive();
    const unsubscribers = [focusManager.subscribe(syncIfActive), onlineManager.subscribe(syncIfActive)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [startSync]);

  useEffect(() => {
    let previousItems = uploadQueue.getItems();

    return uploadQueue.subscribe(() => {
      const items = uploadQueue.getItems();
      const uploadedActivities = findUploadedActivities(previousItems, items);
      previousItems = items;
      if (uploadedActivities.length > 0) startSync(uploadedActivities);
    });
  }, [uploadQueue, startSync]);
}
