import type { Instant } from '../common';
import { DomainError } from '../errors';
import { SESSION_LIMITS } from './limits';
import {
  assertSessionUpcoming,
  countOpenSlots,
  hasJoinedSession,
  isLevelAccepted,
  isSessionUpcoming,
} from './status';
import type { OpenSession } from './types';

/** Removes `userId` from the roster, the waitlist, the invitations and the requests. */
function removeUser(session: OpenSession, userId: string): OpenSession {
  return {
    ...session,
    players: session.players.filter((id) => id !== userId),
    waitlist: session.waitlist.filter((id) => id !== userId),
    requesterIds: session.requesterIds.filter((id) => id !== userId),
    invitations: session.invitations.filter((invitation) => invitation.userId !== userId),
  };
}

/** Fills the open slots from the waitlist, in order. Promotion stops at the start time. */
export function promoteFromWaitlist(session: OpenSession, now: Instant): OpenSession {
  if (!isSessionUpcoming(session, now)) return session;

  const openSlotCount = countOpenSlots(session);
  return {
    ...session,
    players: [...session.players, ...session.waitlist.slice(0, openSlotCount)],
    waitlist: session.waitlist.slice(openSlotCount),
  };
}

/** Gives `userId` an open slot, or else the last position on the waitlist. Does not check their level. */
export function admitToSession(session: OpenSession, userId: string, now: Instant): OpenSession {
  if (hasJoinedSession(session, userId)) return session;
  assertSessionUpcoming(session, now);
  if (session.waitlist.length >= SESSION_LIMITS.waitlistLength) {
    throw new DomainError('session_waitlist_full', `waitlist of session ${session.id} is full`);
  }
  return promoteFromWaitlist(
    { ...removeUser(session, userId), waitlist: [...session.waitlist, userId] },
    now,
  );
}

/** Admits `userId` if `rating` is within the level range or the creator has approved them. */
export function addToSession(
  session: OpenSession,
  userId: string,
  rating: number | null,
  now: Instant,
): OpenSession {
  if (rating === null)
    throw new DomainError('level_required', `user ${userId} has no ${session.sport} rating`);
  if (!isLevelAccepted(session, userId, rating)) {
    throw new DomainError(
      'session_level_out_of_range',
      `rating ${rating} is outside ${session.minLevel} to ${session.maxLevel}`,
    );
  }
  return admitToSession(session, userId, now);
}

/** Gives up the slot, waitlist position, request or invitation of `userId`, and promotes the next in line. */
export function removeFromSession(session: OpenSession, userId: string, now: Instant): OpenSession {
  if (session.creatorId === userId) {
    throw new DomainError(
      'session_creator_cannot_leave',
      `user ${userId} is the creator of session ${session.id}`,
    );
  }
  return promoteFromWaitlist(removeUser(session, userId), now);
}

/**
 * Removes a deleted account. A session that it created passes to the player who joined first, or is
 * cancelled if no player remains.
 */
export function removeAccountFromSession(session: OpenSession, userId: string, now: Instant): OpenSession {
  const remainder = promoteFromWaitlist(removeUser(session, userId), now);
  const [firstPlayerId] = remainder.players;

  return {
    ...remainder,
    creatorId: session.creatorId === userId && firstPlayerId ? firstPlayerId : session.creatorId,
    isCancelled: session.isCancelled || firstPlayerId === undefined,
    approvedIds: remainder.approvedIds.filter((id) => id !== userId),
    invitations: remainder.invitations.filter(({ inviterId }) => inviterId !== userId),
  };
}
