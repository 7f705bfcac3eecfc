import { DomainError, type OpenSession } from '@crosscourt/domain';

import { findBlockedIds } from '../contacts/connections';
import type { TransactionContext } from '../core/context';

/**
 * Throws if there is a block between `userId` and anyone on the roster or waitlist, with whom joining
 * would make them share a court and a thread. The error does not say who.
 */
export async function assertSessionAvailable(
  context: TransactionContext,
  session: OpenSession,
  userId: string,
): Promise<void> {
  const blockedIds = await findBlockedIds(context, userId, [...session.players, ...session.waitlist]);
  if (blockedIds.length > 0) {
    throw new DomainError('session_unavailable', `session ${session.id} is unavailable to user ${userId}`);
  }
}
