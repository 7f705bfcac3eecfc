import { hasSameIds } from '../common';
import type { Activity, MatchActivity, MatchLineup, MatchResult, Side } from './types';

export type MatchTeams = Pick<MatchLineup, 'teamA' | 'teamB'>;

export function isMatchActivity(activity: Activity): activity is MatchActivity {
  return activity.match !== null;
}

export function getOppositeSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getTeam(teams: MatchTeams, side: Side): string[] {
  return side === 'A' ? teams.teamA : teams.teamB;
}

export function getGuests(lineup: MatchLineup, side: Side): string[] {
  return side === 'A' ? lineup.guestsA : lineup.guestsB;
}

export function getPlayerIds(teams: MatchTeams): string[] {
  return [...teams.teamA, ...teams.teamB];
}

export function getPlayerSide(teams: MatchTeams, userId: string): Side | null {
  if (teams.teamA.includes(userId)) return 'A';
  return teams.teamB.includes(userId) ? 'B' : null;
}

/** Returns the registered opponents of `userId`, or an empty list if that user did not play. */
export function getOpponentIds(teams: MatchTeams, userId: string): string[] {
  const side = getPlayerSide(teams, userId);
  return side ? getTeam(teams, getOppositeSide(side)) : [];
}

/** Returns true if the same two teams meet, whichever side each is on. */
export function hasSameTeams(first: MatchTeams, second: MatchTeams): boolean {
  return (
    (hasSameIds(first.teamA, second.teamA) && hasSameIds(first.teamB, second.teamB)) ||
    (hasSameIds(first.teamA, second.teamB) && hasSameIds(first.teamB, second.teamA))
  );
}

/** Returns true if the format is the same and each side has the same registered players. */
export function hasSameLineup(first: MatchLineup, second: MatchLineup): boolean {
  return (
    first.format === second.format &&
    hasSameIds(first.teamA, second.teamA) &&
    hasSameIds(first.teamB, second.teamB)
  );
}

export function hasGuests({ guestsA, guestsB }: Pick<MatchLineup, 'guestsA' | 'guestsB'>): boolean {
  return guestsA.length + guestsB.length > 0;
}

export type UnratedReason = 'guest' | 'unfinished' | 'excluded';

/** Returns why a match cannot change ratings, or null if it can. */
export function getUnratedReason(
  match: Pick<MatchResult, 'guestsA' | 'guestsB' | 'completion' | 'isExcludedFromRating'>,
): UnratedReason | null {
  if (hasGuests(match)) return 'guest';
  if (match.completion !== 'completed') return 'unfinished';
  return match.isExcludedFromRating ? 'excluded' : null;
}

/** Returns the registered opponent of `userId` if the match is singles. */
export function getSinglesOpponentId(lineup: MatchLineup | null, userId: string): string | undefined {
  return lineup?.format === 'singles' ? getOpponentIds(lineup, userId)[0] : undefined;
}
