import { buildThread, getSessionThreadId, type OpenSession } from '@crosscourt/domain';

import { deleteUnreadState } from './threadStore';
import type { TransactionContext } from '../core/context';

/**
 * Makes the thread of `session` follow its roster, time and place. `previous` is the session before
 * the change, or null for a new session. Does not read.
 */
export function writeSessionThread(
  context: TransactionContext,
  session: OpenSession,
  previous: OpenSession | null,
): void {
  const { transaction, collections, now } = context;
  const { id, sport, start, place, players } = session;
  const threadRef = collections.threads.doc(getSessionThreadId(id));
  const fields = { id: threadRef.id, memberIds: players, session: { id, sport, start, place } };

  if (previous === null) {
    // `create` fails if the thread exists, so reusing a deleted session's id cannot expose its messages.
    transaction.create(threadRef, buildThread(fields, now));
    return;
  }

  transaction.update(threadRef, fields);
  // The security rules also grant reads to `unreadMemberIds`.
  const departedIds = previous.players.filter((userId) => !players.includes(userId));
  for (const userId of departedIds) deleteUnreadState(context, threadRef.id, userId);
}
