import type { QueryClient } from '@tanstack/react-query';

/** Starts the cache key of every list of unsent messages, posts or comments. */
export const OUTBOX_KEY_PREFIX = 'outbox';

export function countUnsentItems(queryClient: QueryClient): number {
  const outboxes = queryClient.getQueriesData<{ isAcknowledged?: boolean }[]>({
    queryKey: [OUTBOX_KEY_PREFIX],
  });
  return outboxes.flatMap(([, items = []]) => items).filter((item) => !item.isAcknowledged).length;
}
