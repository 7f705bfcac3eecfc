import type { Sport } from '../common';
import { calculateRatingChanges, type RatedPlayer, type RatingChange } from '../ratings';
import { getOppositeSide, getPlayerIds, getTeam, type MatchTeams } from './lineup';
import type { Side } from './types';
import type { User } from '../users/types';

function getRatedPlayers(userIds: string[], users: readonly User[], sport: Sport): RatedPlayer[] {
  return userIds.flatMap((userId) => {
    const sportRating = users.find((user) => user.id === userId)?.ratings[sport];
    return sportRating ? [{ userId, ...sportRating }] : [];
  });
}

/** Returns the rating changes of a match by user id, or none if a player has no rating in `sport`. */
export function calculateMatchRatingChanges(
  match: MatchTeams & { winner: Side },
  users: readonly User[],
  sport: Sport,
): Record<string, RatingChange> {
  const winners = getRatedPlayers(getTeam(match, match.winner), users, sport);
  const losers = getRatedPlayers(getTeam(match, getOppositeSide(match.winner)), users, sport);

  const isEveryPlayerRated = winners.length + losers.length === getPlayerIds(match).length;
  return isEveryPlayerRated ? calculateRatingChanges(winners, losers) : {};
}
