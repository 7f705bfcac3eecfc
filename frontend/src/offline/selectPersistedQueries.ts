import type { Instant } from '@crosscourt/domain';
import type { DehydratedState } from '@tanstack/react-query';

import { OUTBOX_KEY_PREFIX } from './outboxKeys';

type CachedQuery = DehydratedState['queries'][number];

/** Android cannot read an entry over about 2 MB, and shares 6 MB between the cache and the upload queue. */
const MAX_CACHE_BYTES = 1_800_000;

const byteCounts = new WeakMap<object, number>();

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function countDataBytes(data: unknown): number {
  if (typeof data !== 'object' || data === null) return countJsonBytes(data);

  const byteCount = byteCounts.get(data) ?? countJsonBytes(data);
  byteCounts.set(data, byteCount);
  return byteCount;
}

function countQueryBytes(query: CachedQuery): number {
  return (
    countJsonBytes({ ...query, state: { ...query.state, data: null } }) + countDataBytes(query.state.data)
  );
}

/** Unsent text exists nowhere else and the app cannot start without the profile. Notes rank next. */
function getRetentionRank({ queryKey, queryHash }: CachedQuery, userId: string): number {
  if (queryKey[0] === OUTBOX_KEY_PREFIX) return 3;
  if (queryHash.includes(`"users/${userId}"`) || queryHash.includes(`"users/${userId}/private/`)) return 2;
  return queryHash.includes(`"users/${userId}/notes`) ? 1 : 0;
}

/** Returns the queries to store: those updated since `oldestTime` that fit the size bound, by rank and recency. */
export function selectPersistedQueries(
  queries: CachedQuery[],
  userId: string,
  oldestTime: Instant,
): CachedQuery[] {
  const candidates = queries
    .filter(({ state }) => state.dataUpdatedAt >= oldestTime)
    .sort(
      (first, second) =>
        getRetentionRank(second, userId) - getRetentionRank(first, userId) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );

  const selectedQueries: CachedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of candidates) {
    const byteCount = countQueryBytes(query);
    if (byteCount <= remainingBytes) {
      selectedQueries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return selectedQueries;
}
