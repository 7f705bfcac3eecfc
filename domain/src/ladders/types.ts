import type { Instant, MatchFormat, Sport } from '../common';

/** One player or a fixed pair. Its position is its index in `Ladder.entries` plus one. */
export interface LadderEntry {
  id: string;
  playerIds: string[];
  points: number;
}

/** Stored at `ladders/{id}`. */
export interface Ladder {
  id: string;
  groupId: string;
  name: string;
  sport: Sport;
  format: MatchFormat;
  range: number;
  respondDays: number;
  playDays: number;
  winPts: number;
  lossPts: number;
  active: boolean;
  entries: LadderEntry[];
  /** Every player in `entries`, for `array-contains` queries. */
  playerIds: string[];
  /** Players who have been asked to form a pair and have not answered. */
  invitedPlayerIds: string[];
  createdAt: Instant;
}

export type ChallengeState =
  'pending' | 'accepted' | 'declined' | 'expired' | 'played' | 'forfeited' | 'cancelled';

/** Stored at `challenges/{id}`. `challengerId` and `challengedId` are entry ids. */
export interface Challenge {
  id: string;
  groupId: string;
  ladderId: string;
  ladderName: string;
  sport: Sport;
  challengerId: string;
  challengedId: string;
  challengerPlayerIds: string[];
  challengedPlayerIds: string[];
  /** The players of both entries, for `array-contains` queries. */
  playerIds: string[];
  state: ChallengeState;
  createdAt: Instant;
  respondBy: Instant;
  playBy: Instant | null;
  activityId: string | null;
}
