import { SECOND_MS } from '@crosscourt/domain';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** Returns the exponential backoff in milliseconds after `failureCount` consecutive failures. */
export function getRetryDelay(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
