import type { DomainError } from '@crosscourt/domain';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type SnapshotMetadata,
  startAfter,
  where,
} from 'firebase/firestore';

import type { FirebaseServices } from './firebaseServices';
import { type DocumentSpec, isListSpec, type ListSpec, type QuerySpec } from './querySpecs';
import { awaitRequest, convertFirebaseError } from './requests';

export interface SnapshotObserver {
  /** Receives a list, a document, or null for a document that does not exist. */
  onData: (data: unknown) => void;
  onError: (error: DomainError) => void;
}

function buildQuery(firestore: Firestore, spec: ListSpec<unknown>): Query {
  return query(
    collection(firestore, spec.path),
    ...(spec.filters ?? []).map((filter) => where(...filter)),
    ...(spec.order ?? []).map((order) => orderBy(...order)),
    ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
    limit(spec.limit),
  );
}

export async function fetchDocument<Data>(
  { firestore }: FirebaseServices,
  spec: DocumentSpec<Data>,
): Promise<Data | null> {
  const snapshot = await awaitRequest(getDocFromServer(doc(firestore, spec.path)));
  return (snapshot.data() as Data | undefined) ?? null;
}

export async function fetchList<Item>(
  { firestore }: FirebaseServices,
  spec: ListSpec<Item>,
): Promise<Item[]> {
  const snapshot = await awaitRequest(getDocsFromServer(buildQuery(firestore, spec)));
  return snapshot.docs.map((document) => document.data() as Item);
}

/** Listens to `spec` until the returned function is called or an error ends the listener. */
export function listenToSpec(
  { firestore }: FirebaseServices,
  spec: QuerySpec,
  observer: SnapshotObserver,
): () => void {
  // Offline, the SDK answers from its memory cache with empty or partial results.
  function handleSnapshot({ fromCache }: SnapshotMetadata, data: unknown): void {
    if (!fromCache) observer.onData(data);
  }
  function handleError(error: unknown): void {
    observer.onError(convertFirebaseError(error));
  }

  const options = { includeMetadataChanges: true };
  if (isListSpec(spec)) {
    return onSnapshot(
      buildQuery(firestore, spec),
      options,
      ({ metadata, docs }) =>
        handleSnapshot(
          metadata,
          docs.map((document) => document.data()),
        ),
      handleError,
    );
  }
  return onSnapshot(
    doc(firestore, spec.path),
    options,
    (snapshot) => handleSnapshot(snapshot.metadata, snapshot.data() ?? null),
    handleError,
  );
}

/** Skips the SDK's reconnection backoff, which otherwise lasts up to a minute. */
export async function reconnectFirestore({ firestore }: FirebaseServices): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
