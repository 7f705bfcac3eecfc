import { type Connections, DomainError, EMPTY_CONNECTIONS } from '@crosscourt/domain';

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
