import { DomainError, SECOND_MS } from '@crosscourt/domain';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects with `unreachable` if `promise` has not settled in time. The operation itself is not cancelled. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DomainError('unreachable', `no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
