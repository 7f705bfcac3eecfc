import {
  addLevelRequest,
  approveLevelRequest,
  assertSessionCreator,
  type CommandInput,
  hasJoinedSession,
  removeLevelRequest,
} from '@crosscourt/domain';

import { assertSessionAvailable } from './assertSessionAvailable';
import { notifyAboutSession, runSessionTransaction, writeSession } from './sessionStore';
import { assertNotBlocked } from '../contacts/connections';
import type { CommandContext } from '../core/context';

export function requestToJoinSession(
  commandContext: CommandContext,
  { sessionId }: CommandInput<'requestToJoinSession'>,
): Promise<void> {
  return runSessionTransaction(commandContext, sessionId, async (context, session) => {
    const { userId, now } = context;
    if (hasJoinedSession(session, userId) || session.requesterIds.includes(userId)) return;
    await assertSessionAvailable(context, session, userId);

    writeSession(context, addLevelRequest(session, userId, now), session);
    notifyAboutSession(context, session, {
      kind: 'session_requested',
      recipientIds: [session.creatorId],
      actorId: userId,
    });
  });
}

export function approveSessionRequest(
  commandContext: CommandContext,
  { sessionId, userId: requesterId }: CommandInput<'approveSessionRequest'>,
): Promise<void> {
  return runSessionTransaction(commandContext, sessionId, async (context, session) => {
    assertSessionCreator(session, context.userId);
    if (hasJoinedSession(session, requesterId)) return;

    const updatedSession = approveLevelRequest(session, requesterId, context.now);
    await assertNotBlocked(context, requesterId, [...session.players, ...session.waitlist]);

    writeSession(context, updatedSession, session);
    notifyAboutSession(context, session, {
      kind: updatedSession.players.includes(requesterId)
        ? 'session_request_approved'
        : 'session_request_waitlisted',
      recipientIds: [requesterId],
      actorId: context.userId,
    });
  });
}

export function declineSessionRequest(
  commandContext: CommandContext,
  { sessionId, userId: requesterId }: CommandInput<'declineSessionRequest'>,
): Promise<void> {
  return runSessionTransaction(commandContext, sessionId, (context, session) => {
    assertSessionCreator(session, context.userId);
    if (!session.requesterIds.includes(requesterId)) return;

    writeSession(context, removeLevelRequest(session, requesterId), session);
    notifyAboutSession(context, session, {
      kind: 'session_request_declined',
      recipientIds: [requesterId],
      actorId: context.userId,
    });
  });
}
