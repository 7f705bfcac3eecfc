import { DomainError } from '@crosscourt/domain';
import type { CollectionReference, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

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
