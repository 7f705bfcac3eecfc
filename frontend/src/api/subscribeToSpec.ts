import { DomainError } from '@crosscourt/domain';

import type { FirebaseServices } from './firebaseServices';
import { listenToSpec, type SnapshotObserver } from './firestore';
import type { QuerySpec } from './querySpecs';
import { REQUEST_TIMEOUT_MS } from '../utils/applyTimeout';
import { getRetryDelay } from '../utils/getRetryDelay';

/**
 * Listens to `spec`, and listens again with backoff after an error. A lost connection raises no error
 * in the SDK, so a first snapshot that does not arrive in time is reported as `unreachable`.
 */
export function subscribeToSpec(
  firebase: FirebaseServices,
  spec: QuerySpec,
  observer: SnapshotObserver,
): () => void {
  let failureCount = 0;
  let stopListening: () => void;
  let timer = setTimeout(
    () =>
      observer.onError(
        new DomainError('unreachable', `no snapshot of ${spec.path} within ${REQUEST_TIMEOUT_MS} ms`),
      ),
    REQUEST_TIMEOUT_MS,
  );

  function startListening(): void {
    stopListening = listenToSpec(firebase, spec, {
      onData(data) {
        clearTimeout(timer);
        failureCount = 0;
        observer.onData(data);
      },
      onError(error) {
        clearTimeout(timer);
        failureCount += 1;
        timer = setTimeout(startListening, getRetryDelay(failureCount));
        observer.onError(error);
      },
    });
  }

  startListening();
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
