import type { Instant, Sport } from '../common';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Both bounds are inclusive. */
export interface SessionLevelRange {
  minLevel: number;
  maxLevel: number;
}

export interface SessionInvitation {
  userId: string;
  inviterId: string;
}

/** Stored at `openSessions/{id}`, together with its `SessionQueryFields`. */
export interface OpenSession extends SessionLevelRange {
  id: string;
  creatorId: string;
  sport: Sport;
  start: Instant;
  place: string;
  /** `lat` and `lng` are null if the creator had no position, home coordinates or pin. */
  lat: number | null;
  lng: number | null;
  slots: number;
  /** In order of joining, including the creator. */
  players: string[];
  waitlist: string[];
  /** Invitations that have no answer yet. */
  invitations: SessionInvitation[];
  /** Players outside the level range whose request has no answer yet. */
  requesterIds: string[];
  /** Players whom the creator has exempted from the level range. */
  approvedIds: string[];
  /** Shared by the dates of a weekly session; null for a single session. */
  seriesId: string | null;
  isCancelled: boolean;
}

/** Derived from the session on every write, so that Firestore can query by them. */
export interface SessionQueryFields {
  geohashCells: string[];
  /** Users who have an invitation or a level request to answer. */
  responderIds: string[];
  /** Every user in the roster, waitlist, invitations, requests and approvals. */
  referencedUserIds: string[];
}
