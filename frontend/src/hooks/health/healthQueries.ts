import { calculateHealthMetrics, type HealthMetrics } from '@crosscourt/domain';
import { type QueryClient, useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getHealthRecordingsSpec } from '../../api/health';
import { useUserId } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import {
  type HealthConnection,
  loadHealthConnection,
  storeHealthConnection,
} from '../../device/health/connectionStorage';
import type { HealthAvailability, HealthSource } from '../../device/health/types';
import { type QueryState, useLiveList } from '../useLiveQuery';

/** State of the phone needs no network, and can change while the app is in the background. */
const DEVICE_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0 } as const;

function getConnectionQueryOptions(userId: string, sourceId: string): UseQueryOptions<HealthConnection> {
  return {
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['healthConnection', sourceId],
    queryFn: () => loadHealthConnection(userId, sourceId),
  };
}

/** Stores `connection`, and updates the screens that show it. */
export async function updateHealthConnection(
  { userId, queryClient }: { userId: string; queryClient: QueryClient },
  sourceId: string,
  connection: HealthConnection,
): Promise<void> {
  await storeHealthConnection(userId, sourceId, connection);
  await queryClient.invalidateQueries({ queryKey: getConnectionQueryOptions(userId, sourceId).queryKey });
}

export function useHealthConnection(source: HealthSource): HealthConnection | undefined {
  return useQuery(getConnectionQueryOptions(useUserId(), source.id)).data;
}

export function useHasHealthConnection(): boolean {
  const userId = useUserId();
  const { healthSources } = useServices();
  const results = useQueries({
    queries: healthSources.map(({ id }) => getConnectionQueryOptions(userId, id)),
  });
  return results.some(({ data }) => data?.isConnected);
}

export function useHealthAvailability(source: HealthSource): HealthAvailability | undefined {
  const { data, isError } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['healthAvailability', source.id],
    queryFn: () => source.getAvailability(),
  });
  return isError ? 'unavailable' : data;
}

/** Follows the viewer's health figures for an activity. `data` is null if it has no samples. */
export function useHealthMetrics(activityId: string): QueryState<HealthMetrics | null> {
  const { data: recordings, error, refetch } = useLiveList(getHealthRecordingsSpec(useUserId(), activityId));

  const data = useMemo(() => {
    if (recordings === undefined) return undefined;
    return recordings.length === 0 ? null : calculateHealthMetrics(recordings);
  }, [recordings]);
  return { data, error, refetch };
}
