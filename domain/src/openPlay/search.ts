import { type Instant, removeDuplicates, type Sport } from '../common';
import type { User } from '../users';
import {
  getContainingCells,
  getSessionCoordinates,
  getSessionDistanceKm,
  type SearchArea,
} from './geography';
import { isSessionUpcoming, isWithinSessionLevels } from './status';
import type { OpenSession, SessionLevelRange, SessionQueryFields } from './types';

/** `own` keeps the sessions whose range holds the viewer's rating. A range keeps those that overlap it. */
export type SessionLevelFilter = 'any' | 'own' | SessionLevelRange;

interface SessionCriteria {
  sport: Sport | null;
  area: SearchArea | null;
  level: SessionLevelFilter;
  viewerRatings: User['ratings'];
  blockedIds: readonly string[];
}

export function getSessionQueryFields(session: OpenSession): SessionQueryFields {
  const { creatorId, players, waitlist, invitations, requesterIds, approvedIds, isCancelled } = session;
  const coordinates = getSessionCoordinates(session);
  const inviteeIds = invitations.map(({ userId }) => userId);
  const inviterIds = invitations.map(({ inviterId }) => inviterId);
  const responderIds = requesterIds.length > 0 ? [...inviteeIds, creatorId] : inviteeIds;

  return {
    geohashCells: coordinates && !isCancelled ? getContainingCells(coordinates) : [],
    responderIds: isCancelled ? [] : responderIds,
    referencedUserIds: removeDuplicates(
      [players, waitlist, inviteeIds, inviterIds, requesterIds, approvedIds].flat(),
    ),
  };
}

function isInArea(session: OpenSession, { center, radiusKm }: SearchArea): boolean {
  const distanceKm = getSessionDistanceKm(session, center);
  return distanceKm !== null && distanceKm <= radiusKm;
}

function hasMatchingLevel(session: OpenSession, { level, viewerRatings }: SessionCriteria): boolean {
  if (level === 'any') return true;
  if (level !== 'own') return session.minLevel <= level.maxLevel && level.minLevel <= session.maxLevel;

  const sportRating = viewerRatings[session.sport];
  return sportRating !== undefined && isWithinSessionLevels(session, sportRating.rating);
}

/** Returns the upcoming sessions that meet `criteria`, in their original order. */
export function filterSessions(
  sessions: readonly OpenSession[],
  criteria: SessionCriteria,
  now: Instant,
): OpenSession[] {
  const { sport, area, blockedIds } = criteria;

  return sessions.filter(
    (session) =>
      isSessionUpcoming(session, now) &&
      !blockedIds.includes(session.creatorId) &&
      (sport === null || session.sport === sport) &&
      (area === null || isInArea(session, area)) &&
      hasMatchingLevel(session, criteria),
  );
}
