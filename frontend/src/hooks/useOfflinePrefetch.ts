import { removeDuplicates, SECOND_MS } from '@crosscourt/domain';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { FORM_HISTORY_LENGTH } from './activities';
import { useIsOnline } from './useNetwork';
import { getUserQueryOptions, useConnections } from './users';
import { getRecentActivitiesSpec } from '../api/activities';
import type { FirebaseServices } from '../api/firebaseServices';
import { fetchList } from '../api/firestore';
import { getQueryKey } from '../api/querySpecs';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { prefetchNotes } from '../offline/notesCache';

/** Keeps the prefetch from competing with the first screen for the connection. */
const PREFETCH_DELAY_MS = 5 * SECOND_MS;

async function prefetchPlayers(
  firebase: FirebaseServices,
  queryClient: QueryClient,
  userId: string,
  contactIds: string[],
): Promise<void> {
  const spec = getRecentActivitiesSpec(userId, FORM_HISTORY_LENGTH);
  const activities = await queryClient.ensureQueryData({
    queryKey: getQueryKey(spec),
    queryFn: () => fetchList(firebase, spec),
  });

  const playerIds = removeDuplicates([
    ...activities.flatMap((activity) => activity.participantIds),
    ...contactIds,
  ]);
  await Promise.all(
    playerIds.map((playerId) => queryClient.ensureQueryData(getUserQueryOptions(firebase, playerId))),
  );
}

/** Loads what Log activity and the notebook need on a court with no signal, if it is not cached yet. */
export function useOfflinePrefetch(): void {
  const { firebase } = useServices();
  const { userId, queryClient } = useAccount();
  const { contactIds } = useConnections();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;

    const timer = setTimeout(() => {
      void Promise.allSettled([
        prefetchPlayers(firebase, queryClient, userId, contactIds),
        prefetchNotes(firebase, queryClient, userId),
      ]);
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [firebase, queryClient, userId, contactIds, isOnline]);
}
