import type { Instant, Sport } from '../common';

/** Stored at `threads/{id}`. */
export interface Thread {
  id: string;
  memberIds: string[];
  /** Members with unread messages; always a subset of `memberIds`. */
  unreadMemberIds: string[];
  /** The open-play session whose roster this thread follows; null for a one-to-one thread. */
  session: { id: string; sport: Sport; start: Instant; place: string } | null;
}

/** Stored at `threads/{threadId}/messages/{id}`. */
export interface Message {
  id: string;
  threadId: string;
  senderId: string;
  text: string;
  createdAt: Instant;
}

/** Stored at `proposals/{id}`. */
export interface Proposal {
  id: string;
  threadId: string;
  memberIds: string[];
  sport: Sport;
  start: Instant;
  place: string;
  challengeId: string | null;
  state: 'pending' | 'accepted' | 'declined' | 'cancelled';
  /** The match logged for this proposal. `saveActivity` sets it, and deleting or voiding the match clears it. */
  activityId: string | null;
}

export function getSessionThreadId(sessionId: string): string {
  return `session_${sessionId}`;
}
