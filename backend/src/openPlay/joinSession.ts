import { setTimeout } from 'node:timers/promises';

import {
  addToSession,
  type CommandInput,
  type CommandOutput,
  DomainError,
  hasJoinedSession,
} from '@crosscourt/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import { assertSessionAvailable } from './assertSessionAvailable';
import { notifyAboutSession, writeSession } from './sessionStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getRequiredDocument } from '../core/documents';

const MAX_ATTEMPT_COUNT = 30;
const RETRY_DELAY_STEP_MS = 150;

type JoinResult = CommandOutput<'joinSession'>;

/**
 * Simultaneous transactions that each hold a read lock on the session block each other's commits. This
 * one reads the session without a lock, and commits only if its update time is unchanged.
 */
async function attemptJoin(commandContext: CommandContext, sessionId: string): Promise<JoinResult> {
  const { collections, userId, now } = commandContext;
  const snapshot = await collections.openSessions.doc(sessionId).get();
  const session = snapshot.data();
  if (!session) throw new DomainError('not_found', `session ${sessionId} does not exist`);
  if (hasJoinedSession(session, userId)) return { isWaitlisted: session.waitlist.includes(userId) };

  return runTransaction(commandContext, async (context) => {
    const { ratings } = await getRequiredDocument(context.transaction, collections.users.doc(userId));
    await assertSessionAvailable(context, session, userId);

    const updatedSession = addToSession(session, userId, ratings[session.sport]?.rating ?? null, now);
    const isWaitlisted = updatedSession.waitlist.includes(userId);

    // `set` takes no precondition, so this update carries it.
    context.transaction.update(snapshot.ref, { id: sessionId }, { lastUpdateTime: snapshot.updateTime });
    writeSession(context, updatedSession, session);
    if (!isWaitlisted) {
      notifyAboutSession(context, session, {
        kind: 'session_joined',
        recipientIds: [session.creatorId],
        actorId: userId,
      });
    }
    return { isWaitlisted };
  });
}

function isWriteConflict(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === GrpcStatus.FAILED_PRECONDITION
  );
}

export async function joinSession(
  context: CommandContext,
  { sessionId }: CommandInput<'joinSession'>,
): Promise<JoinResult> {
  for (let attemptNumber = 1; attemptNumber < MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    try {
      return await attemptJoin(context, sessionId);
    } catch (error) {
      if (!isWriteConflict(error)) throw error;
      await setTimeout(Math.random() * attemptNumber * RETRY_DELAY_STEP_MS);
    }
  }
  return attemptJoin(context, sessionId);
}
