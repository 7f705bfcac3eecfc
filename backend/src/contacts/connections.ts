import { type Connections, DomainError, EMPTY_CONNECTIONS } from '@crosscourt/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

export async function getConnections(
  { transaction, collections }: TransactionContext,
  userId: string,
): Promise<Connections> {
  return { ...EMPTY_CONNECTIONS, ...(await getDocument(transaction, collections.getConnectionsRef(userId))) };
}

/** Returns those of `otherIds` who have blocked `userId` or whom `userId` has blocked. */
export async function findBlockedIds(
  context: TransactionContext,
  userId: string,
  otherIds: readonly string[],
): Promise<string[]> {
  const [ownConnections, otherConnections] = await Promise.all([
    getConnections(context, userId),
    Promise.all(otherIds.map((otherId) => getConnections(context, otherId))),
  ]);

  return otherIds.filter(
    (otherId, index) =>
      ownConnections.blockedIds.includes(otherId) || otherConnections[index]?.blockedIds.includes(userId),
  );
}

/** Throws if there is a block, in either direction, between `userId` and any of `otherIds`. */
export async function assertNotBlocked(
  context: TransactionContext,
  userId: string,
  otherIds: readonly string[],
): Promise<void> {
  const blockedIds = await findBlockedIds(context, userId, otherIds);
  if (blockedIds.length > 0) {
    throw new DomainError('player_unavailable', `a named player is unavailable to user ${userId}`);
  }
}

const CONNECTION_FIELDS = ['contactIds', 'incomingRequestIds', 'outgoingRequestIds'] as const;

/** Puts `otherId` in `targetField` of the connections of `ownerId`, and takes it out of the other fields. */
function writeConnection(
  { transaction, collections }: TransactionContext,
  ownerId: string,
  otherId: string,
  targetField: (typeof CONNECTION_FIELDS)[number] | null,
): void {
  const changes = CONNECTION_FIELDS.map(
    (field) =>
      [
        field,
        field === targetField ? FieldValue.arrayUnion(otherId) : FieldValue.arrayRemove(otherId),
      ] as const,
  );
  transaction.set(collections.getConnectionsRef(ownerId), Object.fromEntries(changes), { merge: true });
}

export function createContactRequest(
  context: TransactionContext,
  senderId: string,
  recipientId: string,
): void {
  writeConnection(context, senderId, recipientId, 'outgoingRequestIds');
  writeConnection(context, recipientId, senderId, 'incomingRequestIds');
}

/** Makes two players contacts, and clears any request between them. */
export function createContact(context: TransactionContext, firstId: string, secondId: string): void {
  writeConnection(context, firstId, secondId, 'contactIds');
  writeConnection(context, secondId, firstId, 'contactIds');
}

/** Clears the contact and any request between two players, on both sides. It only writes. */
export function removeConnection(context: TransactionContext, firstId: string, secondId: string): void {
  writeConnection(context, firstId, secondId, null);
  writeConnection(context, secondId, firstId, null);
}
