import { type Instant, removeDuplicates } from '../common';
import { DomainError } from '../errors';
import { SESSION_LIMITS } from './limits';
import { admitToSession } from './roster';
import { assertSessionUpcoming } from './status';
import type { OpenSession } from './types';

/** Asks the creator to admit `userId` despite the level range. The request answers their invitation, if any. */
export function addLevelRequest(session: OpenSession, userId: string, now: Instant): OpenSession {
  assertSessionUpcoming(session, now);
  if (session.requesterIds.length >= SESSION_LIMITS.requestCount) {
    throw new DomainError('session_requests_full', `session ${session.id} has too many open requests`);
  }
  return {
    ...session,
    requesterIds: removeDuplicates([...session.requesterIds, userId]),
    invitations: session.invitations.filter((invitation) => invitation.userId !== userId),
  };
}

/** Admits the requester `userId`. In a full session they join the waitlist. */
export function approveLevelRequest(session: OpenSession, userId: string, now: Instant): OpenSession {
  if (!session.requesterIds.includes(userId)) {
    throw new DomainError(
      'session_request_withdrawn',
      `user ${userId} has no request in session ${session.id}`,
    );
  }
  return admitToSession(
    { ...session, approvedIds: removeDuplicates([...session.approvedIds, userId]) },
    userId,
    now,
  );
}

export function removeLevelRequest(session: OpenSession, userId: string): OpenSession {
  return { ...session, requesterIds: session.requesterIds.filter((id) => id !== userId) };
}
