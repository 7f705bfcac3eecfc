import {
  getSessionQueryFields,
  hasSameIds,
  type NotificationKind,
  type OpenSession,
} from '@crosscourt/domain';

import { findBlockedIds } from '../contacts/connections';
import { runTransaction, type ServerContext, type TransactionContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';
import { writeSessionThread } from '../messages/sessionThreads';
import { createNotifications } from '../notifications/createNotifications';

/** Runs `operation` in a transaction that has read the session `sessionId`. */
export function runSessionTransaction<Context extends ServerContext, Result>(
  outerContext: Context,
  sessionId: string,
  operation: (context: Context & TransactionContext, session: OpenSession) => Result | Promise<Result>,
): Promise<Result> {
  return runTransaction(outerContext, async (context) => {
    const sessionRef = context.collections.openSessions.doc(sessionId);
    return operation(context, await getRequiredDocument(context.transaction, sessionRef));
  });
}

/** A repeat of the same event by the same actor replaces the earlier notification. */
export function notifyAboutSession(
  context: TransactionContext,
  session: OpenSession,
  { kind, recipientIds, actorId }: { kind: NotificationKind; recipientIds: string[]; actorId?: string },
): void {
  createNotifications(context, recipientIds, {
    id: `${kind}_${session.id}_${actorId ?? 'system'}`,
    kind,
    actorId,
    subject: session.place,
    link: { type: 'session', id: session.id },
  });
}

/**
 * Returns everyone who is told about an edit or a cancellation. A block with the creator silences this
 * only for those who have not joined, since the others still plan to come.
 */
export async function getAffectedUserIds(
  context: TransactionContext,
  session: OpenSession,
): Promise<string[]> {
  const pendingIds = [...session.requesterIds, ...session.invitations.map(({ userId }) => userId)];
  const blockedIds = await findBlockedIds(context, session.creatorId, pendingIds);
  return [
    ...session.players,
    ...session.waitlist,
    ...pendingIds.filter((userId) => !blockedIds.includes(userId)),
  ];
}

function hasSameThreadFields(first: OpenSession, second: OpenSession): boolean {
  return (
    hasSameIds(first.players, second.players) &&
    first.sport === second.sport &&
    first.start === second.start &&
    first.place === second.place
  );
}

/**
 * Stores `session`, keeps its thread in step and notifies those promoted from the waitlist.
 * `previous` is the session before the change, or null for a new session.
 */
export function writeSession(
  context: TransactionContext,
  session: OpenSession,
  previous: OpenSession | null,
): void {
  const sessionRef = context.collections.openSessions.doc(session.id);
  context.transaction.set(sessionRef, { ...session, ...getSessionQueryFields(session) });

  if (previous === null || !hasSameThreadFields(session, previous))
    writeSessionThread(context, session, previous);

  const promotedIds = session.players.filter((userId) => previous?.waitlist.includes(userId));
  notifyAboutSession(context, session, { kind: 'waitlist_promoted', recipientIds: promotedIds });
}
