import { type CommandInput, isSessionUpcoming, removeFromSession } from '@crosscourt/domain';

import { notifyAboutSession, runSessionTransaction, writeSession } from './sessionStore';
import { findBlockedIds } from '../contacts/connections';
import type { CommandContext } from '../core/context';

export function leaveSession(
  commandContext: CommandContext,
  input: CommandInput<'leaveSession'>,
): Promise<void> {
  return runSessionTransaction(commandContext, input.sessionId, async (context, session) => {
    const { userId, now } = context;
    const blockedIds = await findBlockedIds(context, userId, [session.creatorId]);

    writeSession(context, removeFromSession(session, userId, now), session);

    if (session.players.includes(userId) && isSessionUpcoming(session, now) && blockedIds.length === 0) {
      notifyAboutSession(context, session, {
        kind: 'session_left',
        recipientIds: [session.creatorId],
        actorId: userId,
      });
    }
  });
}
