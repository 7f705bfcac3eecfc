import {
  assertSessionCreator,
  assertSessionUpcoming,
  type CommandInput,
  type OpenSession,
} from '@crosscourt/domain';

import { getAffectedUserIds, notifyAboutSession, runSessionTransaction, writeSession } from './sessionStore';
import type { CommandContext, TransactionContext } from '../core/context';
import { queryDocuments } from '../core/documents';

/** Returns the later dates of the series that are not cancelled and have the same creator. */
async function getLaterSessions(
  { transaction, collections }: TransactionContext,
  { seriesId, start, creatorId }: OpenSession,
): Promise<OpenSession[]> {
  if (seriesId === null) return [];
  const series = await queryDocuments(
    transaction,
    collections.openSessions.where('seriesId', '==', seriesId),
  );
  return series.filter((other) => other.start > start && other.creatorId === creatorId && !other.isCancelled);
}

export function cancelSession(
  commandContext: CommandContext,
  input: CommandInput<'cancelSession'>,
): Promise<void> {
  return runSessionTransaction(commandContext, input.sessionId, async (context, firstSession) => {
    assertSessionCreator(firstSession, context.userId);
    if (firstSession.isCancelled) return;
    assertSessionUpcoming(firstSession, context.now);
    const laterSessions =
      input.scope === 'this_and_later' ? await getLaterSessions(context, firstSession) : [];

    const cancellations = await Promise.all(
      [firstSession, ...laterSessions].map(async (session) => ({
        session,
        recipientIds: await getAffectedUserIds(context, session),
      })),
    );

    for (const { session, recipientIds } of cancellations) {
      writeSession(context, { ...session, isCancelled: true }, session);
      notifyAboutSession(context, session, {
        kind: 'session_cancelled',
        recipientIds,
        actorId: context.userId,
      });
    }
  });
}
