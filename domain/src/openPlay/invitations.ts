import { type Instant, removeDuplicates } from '../common';
import { DomainError } from '../errors';
import { SESSION_LIMITS } from './limits';
import { assertSessionUpcoming, findSessionInvitation, hasJoinedSession } from './status';
import type { OpenSession, SessionInvitation } from './types';

/** Returns false if the invitation would change nothing. The creator's replaces that of another player. */
export function isSessionInvitationNeeded(
  session: OpenSession,
  { userId, inviterId }: SessionInvitation,
): boolean {
  if (hasJoinedSession(session, userId)) return false;

  const isNewApproval = inviterId === session.creatorId && !session.approvedIds.includes(userId);
  return isNewApproval || findSessionInvitation(session, userId) === undefined;
}

/** Any player on the roster can invite. The creator's invitation also approves the invitee's level. */
export function addSessionInvitation(
  session: OpenSession,
  invitation: SessionInvitation,
  now: Instant,
): OpenSession {
  const { userId, inviterId } = invitation;
  assertSessionUpcoming(session, now);
  if (!session.players.includes(inviterId)) {
    throw new DomainError(
      'not_session_player',
      `user ${inviterId} is not on the roster of session ${session.id}`,
    );
  }

  const otherInvitations = session.invitations.filter((other) => other.userId !== userId);
  if (otherInvitations.length >= SESSION_LIMITS.invitationCount) {
    throw new DomainError('session_invitations_full', `session ${session.id} has too many open invitations`);
  }

  const invitations = [...otherInvitations, invitation];
  if (inviterId !== session.creatorId) return { ...session, invitations };
  return {
    ...session,
    invitations,
    approvedIds: removeDuplicates([...session.approvedIds, userId]),
    requesterIds: session.requesterIds.filter((id) => id !== userId),
  };
}
