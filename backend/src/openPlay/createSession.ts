import { buildSessions, type CommandInput, DomainError } from '@crosscourt/domain';

import { writeSession } from './sessionStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocumentsById } from '../core/documents';

export async function createSession(
  commandContext: CommandContext,
  input: CommandInput<'createSession'>,
): Promise<void> {
  const { userId, now, collections } = commandContext;
  const sessions = buildSessions(input, userId, now);
  const sessionIds = sessions.map(({ id }) => id);

  await runTransaction(commandContext, async (context) => {
    const existingSessions = await getDocumentsById(
      context.transaction,
      collections.openSessions,
      sessionIds,
    );

    const isRepeat = existingSessions.some(
      ({ id, creatorId }) => id === input.sessionId && creatorId === userId,
    );
    if (isRepeat) return;
    if (existingSessions.length > 0) {
      throw new DomainError('permission_denied', `sessionId ${input.sessionId} is already in use`);
    }

    for (const session of sessions) writeSession(context, session, null);
  });
}
