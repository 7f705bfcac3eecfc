import type { Instant, MatchFormat, Sport } from '../common';
import type { RatingChange } from '../ratings';

export const ACTIVITY_TYPES = ['match', 'practice', 'lesson', 'rally'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const ACTIVITY_TYPE_NAMES: Record<ActivityType, string> = {
  match: 'Match',
  practice: 'Practice',
  lesson: 'Lesson',
  rally: 'Rally',
};

/** `draft` exists only on the phone, while the activity is in the upload queue. */
export type ActivityStatus = 'draft' | 'pending' | 'confirmed' | 'disputed' | 'void';

export type Side = 'A' | 'B';

export interface SetScore {
  a: number;
  b: number;
}

export const MATCH_COMPLETIONS = ['completed', 'retired', 'walkover'] as const;
export type MatchCompletion = (typeof MATCH_COMPLETIONS)[number];

/** The arrangement that a match is the result of. */
export type MatchSource =
  | { type: 'challenge'; challengeId: string }
  | { type: 'fixture'; tournamentId: string; fixtureId: string }
  | { type: 'session'; sessionId: string }
  | { type: 'proposal'; proposalId: string };

/** Registered players by user id, and guests by typed name. */
export interface MatchLineup {
  format: MatchFormat;
  teamA: string[];
  teamB: string[];
  guestsA: string[];
  guestsB: string[];
}

export interface MatchOutcome {
  sets: SetScore[];
  completion: MatchCompletion;
  winner: Side;
}

export interface LadderChange {
  positionBefore: number;
  positionAfter: number;
  points: number;
}

export interface MatchResult extends MatchLineup, MatchOutcome {
  /** True if the creator chose "Don't count for rating". */
  isExcludedFromRating: boolean;
  /** Players who confirmed; empty if the deadline or an admin did. */
  confirmations: string[];
  confirmedAt: Instant | null;
  dispute: { userId: string; reason: string } | null;
  /** Keyed by user id. Empty until confirmation, and for an unrated match. */
  ratingChanges: Record<string, RatingChange>;
  /** Keyed by user id. Empty unless the match settled a challenge. */
  ladderChanges: Record<string, LadderChange>;
}

/** Stored at `activities/{id}`. */
export interface Activity {
  id: string;
  ownerId: string;
  /** Registered players who took part. Excludes an organiser who only recorded the result. */
  participantIds: string[];
  sport: Sport;
  type: ActivityType;
  start: Instant;
  durationMin: number;
  location: string;
  status: ActivityStatus;
  /** When a pending match confirms itself, or a disputed match becomes void. */
  deadline: Instant | null;
  match: MatchResult | null;
  source: MatchSource | null;
  groupId: string | null;
  ladderId: string | null;
  tournamentId: string | null;
  /** Name of the ladder or tournament when the result was recorded. */
  competitionName: string | null;
  /** Incremented by every edit. A confirmation names the revision it saw. */
  revision: number;
  /** The phone's time of the latest edit. An upload that is not newer is a repeat and is ignored. */
  editedAt: Instant;
}

export interface MatchActivity extends Activity {
  match: MatchResult;
}
