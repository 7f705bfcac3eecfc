import { getSessionThreadId, type OpenSession } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';

// STARTER
/**
 * Makes the thread of `session` follow its roster, time and place. `previous` is the session before
 * the change, or null for a new session. Does not read.
 */
export function writeSessionThread(
  { transaction, collections }: TransactionContext,
  session: OpenSession,
  _previous: OpenSession | null,
): void {
  const { id, sport, start, place, players } = session;
  const threadId = getSessionThreadId(id);
  transaction.set(
    collections.threads.doc(threadId),
    { id: threadId, memberIds: players, session: { id, sport, start, place } },
    { merge: true },
  );
}
