import type { Instant } from '../common';
import type { RatingChange } from '../ratings';
import { getGuests, getOppositeSide, getPlayerSide, getTeam } from './lineup';
import { orientSets } from './score';
import type { Activity, MatchResult, SetScore } from './types';

/** A match from one participant's point of view. */
export interface MatchSummary extends Pick<MatchResult, 'format' | 'completion' | 'confirmedAt'> {
  partnerId: string | null;
  opponentIds: string[];
  opponentGuests: string[];
  /** Field `a` holds the participant's own games. */
  sets: SetScore[];
  isWin: boolean;
  ratingChange: RatingChange | null;
}

export interface ActivitySummary extends Pick<
  Activity,
  'id' | 'sport' | 'type' | 'start' | 'durationMin' | 'status'
> {
  match: MatchSummary | null;
}

export interface HealthSummary {
  averageHeartRate: number | null;
  calories: number | null;
}

/** Stored at `users/{userId}/activitySummaries/{UTC year}`. Both maps are keyed by activity id. */
export interface YearSummary {
  id: string;
  activities?: Record<string, ActivitySummary>;
  health?: Record<string, HealthSummary>;
}

export function getYearSummaryId(start: Instant): string {
  return String(new Date(start).getUTCFullYear());
}

function summarizeMatch(match: MatchResult, userId: string): MatchSummary {
  const side = getPlayerSide(match, userId) ?? 'A';

  return {
    format: match.format,
    completion: match.completion,
    confirmedAt: match.confirmedAt,
    partnerId: getTeam(match, side).find((playerId) => playerId !== userId) ?? null,
    opponentIds: getTeam(match, getOppositeSide(side)),
    opponentGuests: getGuests(match, getOppositeSide(side)),
    sets: orientSets(match.sets, side),
    isWin: match.winner === side,
    ratingChange: match.ratingChanges[userId] ?? null,
  };
}

/** Summarizes `activity` from the point of view of `userId`, or of side A if that user did not play. */
export function summarizeActivity(activity: Activity, userId: string): ActivitySummary {
  const { id, sport, type, start, durationMin, status, match } = activity;
  return { id, sport, type, start, durationMin, status, match: match && summarizeMatch(match, userId) };
}
