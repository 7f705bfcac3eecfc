import {
  applySessionDetails,
  assertSessionCreator,
  type CommandInput,
  hasSameSessionDetails,
} from '@crosscourt/domain';

import { getAffectedUserIds, notifyAboutSession, runSessionTransaction, writeSession } from './sessionStore';
import type { CommandContext } from '../core/context';

export function updateSession(
  commandContext: CommandContext,
  input: CommandInput<'updateSession'>,
): Promise<void> {
  return runSessionTransaction(commandContext, input.sessionId, async (context, session) => {
    assertSessionCreator(session, context.userId);
    const updatedSession = applySessionDetails(session, input.details, context.now);
    if (hasSameSessionDetails(updatedSession, session)) return;
    const recipientIds = await getAffectedUserIds(context, session);

    writeSession(context, updatedSession, session);
    notifyAboutSession(context, updatedSession, {
      kind: 'session_updated',
      recipientIds,
      actorId: context.userId,
    });
  });
}
