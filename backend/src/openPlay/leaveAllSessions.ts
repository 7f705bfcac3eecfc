import { isSessionUpcoming, removeAccountFromSession } from '@crosscourt/domain';

import { notifyAboutSession, runSessionTransaction, writeSession } from './sessionStore';
import type { ServerContext } from '../core/context';

/** Removes a deleted account from every session, past ones included. Safe to repeat after a failure. */
export async function leaveAllSessions(serverContext: ServerContext, userId: string): Promise<void> {
  const snapshot = await serverContext.collections.openSessions
    .where('referencedUserIds', 'array-contains', userId)
    .select()
    .get();

  for (const { id: sessionId } of snapshot.docs) {
    await runSessionTransaction(serverContext, sessionId, (context, session) => {
      const updatedSession = removeAccountFromSession(session, userId, context.now);
      const { creatorId } = updatedSession;

      writeSession(context, updatedSession, session);
      if (creatorId !== session.creatorId && isSessionUpcoming(session, context.now)) {
        notifyAboutSession(context, session, { kind: 'session_transferred', recipientIds: [creatorId] });
      }
    });
  }
}
