import { DomainError, splitIntoChunks } from '@crosscourt/domain';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 400;

export async function getDocument<Data>(
  transaction: Transaction,
  ref: DocumentReference<Data>,
): Promise<Data | null> {
  const snapshot = await transaction.get(ref);
  return snapshot.data() ?? null;
}

export async function getRequiredDocument<Data>(
  transaction: Transaction,
  ref: DocumentReference<Data>,
): Promise<Data> {
  const data = await getDocument(transaction, ref);
  if (data === null) throw new DomainError('not_found', `document ${ref.path} does not exist`);
  return data;
}

/** Reads the documents with the given `ids` in one request, omitting those that do not exist. */
export async function getDocumentsById<Data>(
  transaction: Transaction,
  collection: CollectionReference<Data>,
  ids: readonly string[],
): Promise<Data[]> {
  if (ids.length === 0) return [];
  const snapshots = await transaction.getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

export async function queryDocuments<Data>(transaction: Transaction, query: Query<Data>): Promise<Data[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map((document) => document.data());
}

/** Deletes any number of documents, in batches and outside a transaction. */
export async function deleteDocuments(
  firestore: Firestore,
  refs: readonly DocumentReference<unknown>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(refs, DELETE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const ref of chunk) batch.delete(ref);
    await batch.commit();
  }
}
