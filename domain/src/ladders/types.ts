import type { Instant, MatchFormat, Sport } from '../common';

/** One player or a fixed pair. Its position is its index in `Ladder.entries` plus one. */
export interface LadderEntry {
  /** Derived from `playerIds`, so it is the same after leaving and joining again. */
  id: string;
  playerIds: string[];
  points: number;
  /** Played challenges only; a forfeit counts in neither. */
  winCount: number;
  lossCount: number;
  /** The latest change of position caused by a challenge. `offset` is positive for a climb. */
  movement: { offset: number; movedAt: Instant } | null;
  awayUntil: Instant | null;
}

export interface LadderRules {
  range: number;
  respondDays: number;
  playDays: number;
  winPts: number;
  lossPts: number;
  /** Zero turns the rematch cooldown off. */
  cooldownDays: number;
  hasStrictForfeits: boolean;
}

export interface LadderSettings extends LadderRules {
  name: string;
  sport: Sport;
  format: MatchFormat;
}

export interface LadderInvitation {
  inviterId: string;
  inviteeId: string;
}

/** Stored at `ladders/{id}`. Holds everything that the rules and the ranking screen read. */
export interface Ladder extends LadderSettings {
  id: string;
  groupId: string;
  active: boolean;
  entries: LadderEntry[];
  /** Copies of this ladder's pending and accepted challenges. */
  openChallenges: Challenge[];
  /** Challenges that had a winner within the rematch cooldown. */
  recentMeetings: { entryIds: string[]; decidedAt: Instant }[];
  /** Unanswered requests to form a pair; at most one per inviter. */
  invitations: LadderInvitation[];
  /** Every player in `entries`, for `array-contains` queries. */
  playerIds: string[];
  /** Every invitee in `invitations`, for `array-contains` queries. */
  invitedPlayerIds: string[];
  createdAt: Instant;
}

export type ChallengeState =
  'pending' | 'accepted' | 'declined' | 'expired' | 'played' | 'forfeited' | 'cancelled';

/** Stored at `challenges/{id}`. `challengerId`, `challengedId` and `winnerId` are entry ids. */
export interface Challenge {
  id: string;
  groupId: string;
  ladderId: string;
  ladderName: string;
  sport: Sport;
  challengerId: string;
  challengedId: string;
  /** The player who sent the challenge for the challenging entry. */
  senderId: string;
  challengerPlayerIds: string[];
  challengedPlayerIds: string[];
  /** The players of both entries, for `array-contains` queries. */
  playerIds: string[];
  /** The ladder's rules when the challenge was sent. */
  rules: Pick<LadderRules, 'playDays' | 'winPts' | 'lossPts' | 'hasStrictForfeits'>;
  state: ChallengeState;
  createdAt: Instant;
  respondBy: Instant;
  playBy: Instant | null;
  closedAt: Instant | null;
  activityId: string | null;
  winnerId: string | null;
  /** The winner's games first; empty unless `state` is `played`. */
  scoreText: string;
}

/** Who acts on a ladder, and when. */
export interface LadderActor {
  userId: string;
  now: Instant;
}
