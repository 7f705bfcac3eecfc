import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { logError } from './logging';

const PAGE_SIZE = 100;

/**
 * Calls `processDocument` for each result of `query`, in order. A failure is logged and does not stop
 * the remaining documents. `processDocument` must re-read its document in a transaction, because
 * scheduled runs can overlap.
 */
export async function processInPages<Data>(
  query: Query<Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  let lastSnapshot: QueryDocumentSnapshot<Data> | undefined;

  do {
    const page = await (lastSnapshot ? query.startAfter(lastSnapshot) : query).limit(PAGE_SIZE).get();
    for (const snapshot of page.docs) {
      await processDocument(snapshot).catch((error: unknown) =>
        logError('document processing failed', error, { path: snapshot.ref.path }),
      );
    }
    lastSnapshot = page.docs[PAGE_SIZE - 1];
  } while (lastSnapshot);
}
