import type { MatchOutcome } from '../activities/types';
import type { Instant, MatchFormat, Sport } from '../common';

export const TOURNAMENT_FORMATS = ['single_elimination', 'round_robin'] as const;
export type TournamentFormat = (typeof TOURNAMENT_FORMATS)[number];

export const TOURNAMENT_FORMAT_NAMES: Record<TournamentFormat, string> = {
  single_elimination: 'Knock-out',
  round_robin: 'Round robin',
};

export type TournamentState = 'draft' | 'open' | 'running' | 'finished';

/** One player, or a fixed pair. */
export interface TournamentEntry {
  id: string;
  playerIds: string[];
  /** Mean rating of the players when the entry was last seeded. Null if none of them has one. */
  rating: number | null;
  /** Set by a withdrawal after the start. Before the start, a withdrawal removes the entry. */
  withdrawnAt: Instant | null;
}

export interface TournamentInvitation {
  inviterId: string;
  partnerId: string;
}

/** Sides A and B are those of the fixture, whichever way round the match was logged. */
export interface FixtureResult extends MatchOutcome {
  decidedBy: 'match' | 'bye' | 'organiser' | 'withdrawal';
}

export interface Fixture {
  id: string;
  roundIndex: number;
  /** Zero-based, from the top of the round. */
  indexInRound: number;
  /** Null until the previous round has decided the entry. */
  entryAId: string | null;
  /** Also null in a bye. */
  entryBId: string | null;
  /** The match recorded for this fixture, confirmed or not. */
  activityId: string | null;
  result: FixtureResult | null;
}

export interface TournamentSettings {
  name: string;
  sport: Sport;
  /** Calendar dates in the form yyyy-MM-dd. */
  startDate: string;
  endDate: string;
  format: TournamentFormat;
  matchFormat: MatchFormat;
}

/** Stored at `tournaments/{id}`. */
export interface Tournament extends TournamentSettings {
  id: string;
  groupId: string;
  state: TournamentState;
  /** In seed order. */
  entries: TournamentEntry[];
  /** True once an organiser has moved a seed, after which ratings no longer order `entries`. */
  hasCustomSeeds: boolean;
  invitations: TournamentInvitation[];
  /** Every entered player, for `array-contains` queries. */
  entrants: string[];
  /** Players who have been asked to form a pair and have not answered. */
  invitedPlayerIds: string[];
  /** In order of round, then from top to bottom. Empty until the start. */
  fixtures: Fixture[];
  championEntryId: string | null;
}
