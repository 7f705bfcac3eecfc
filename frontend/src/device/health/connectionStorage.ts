import type { Instant } from '@crosscourt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

export type HealthSyncProblem = 'denied' | 'no_samples' | 'read_failed';

/** One account's connection to one source. Permissions belong to a phone, so it is stored there. */
export interface HealthConnection {
  isConnected: boolean;
  /** When the source last answered every read, even if with no samples. Shown to the player. */
  lastSyncedAt: Instant | null;
  /** When a sync last ended without a problem. An automatic sync continues from this instant. */
  lastSuccessAt: Instant | null;
  /** What went wrong in the latest attempt to connect or sync. */
  problem: HealthSyncProblem | null;
}

export const NO_HEALTH_CONNECTION: HealthConnection = {
  isConnected: false,
  lastSyncedAt: null,
  lastSuccessAt: null,
  problem: null,
};

function getStorageKey(userId: string, sourceId: string): string {
  return `healthConnections/${userId}/${sourceId}`;
}

export async function loadHealthConnection(userId: string, sourceId: string): Promise<HealthConnection> {
  const json = await AsyncStorage.getItem(getStorageKey(userId, sourceId));
  return json === null ? NO_HEALTH_CONNECTION : (JSON.parse(json) as HealthConnection);
}

export function storeHealthConnection(
  userId: string,
  sourceId: string,
  connection: HealthConnection,
): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId, sourceId), JSON.stringify(connection));
}
