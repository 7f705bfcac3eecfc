import type { Instant } from '../common';
import { DomainError } from '../errors';
import { MAX_RATING, MIN_RATING } from '../ratings';
import type { OpenSession, SessionInvitation, SessionLevelRange } from './types';

export type SessionPhase = 'upcoming' | 'started' | 'cancelled';

/** How a user stands towards a session. Each of the last three names the way in that is open to them. */
export type SessionStanding =
  'creator' | 'player' | 'waitlisted' | 'requested' | 'can_join' | 'can_join_waitlist' | 'can_request';

export function getSessionPhase(session: OpenSession, now: Instant): SessionPhase {
  if (session.isCancelled) return 'cancelled';
  return now < session.start ? 'upcoming' : 'started';
}

export function isSessionUpcoming(session: OpenSession, now: Instant): boolean {
  return getSessionPhase(session, now) === 'upcoming';
}

export function countOpenSlots({ slots, players }: OpenSession): number {
  return slots - players.length;
}

/** Returns true if `userId` is on the roster or the waitlist. */
export function hasJoinedSession({ players, waitlist }: OpenSession, userId: string): boolean {
  return players.includes(userId) || waitlist.includes(userId);
}

export function findSessionInvitation(session: OpenSession, userId: string): SessionInvitation | undefined {
  return session.invitations.find((invitation) => invitation.userId === userId);
}

export function isWholeLevelScale({ minLevel, maxLevel }: SessionLevelRange): boolean {
  return minLevel === MIN_RATING && maxLevel === MAX_RATING;
}

export function isWithinSessionLevels({ minLevel, maxLevel }: SessionLevelRange, rating: number): boolean {
  return minLevel <= rating && rating <= maxLevel;
}

export function isLevelAccepted(session: OpenSession, userId: string, rating: number): boolean {
  return isWithinSessionLevels(session, rating) || session.approvedIds.includes(userId);
}

/** A null `rating` counts as accepted, because the user is asked for a level on joining. */
export function getSessionStanding(
  session: OpenSession,
  userId: string,
  rating: number | null,
): SessionStanding {
  if (session.creatorId === userId) return 'creator';
  if (session.players.includes(userId)) return 'player';
  if (session.waitlist.includes(userId)) return 'waitlisted';
  if (rating !== null && !isLevelAccepted(session, userId, rating)) {
    return session.requesterIds.includes(userId) ? 'requested' : 'can_request';
  }
  return countOpenSlots(session) > 0 ? 'can_join' : 'can_join_waitlist';
}

export function assertSessionUpcoming(session: OpenSession, now: Instant): void {
  const phase = getSessionPhase(session, now);
  if (phase !== 'upcoming')
    throw new DomainError(`session_${phase}`, `session ${session.id} has phase ${phase}`);
}

export function assertSessionCreator(session: OpenSession, userId: string): void {
  if (session.creatorId !== userId) {
    throw new DomainError(
      'not_session_creator',
      `user ${userId} is not the creator of session ${session.id}`,
    );
  }
}
