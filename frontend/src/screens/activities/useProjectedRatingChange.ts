import {
  calculateMatchRatingChanges,
  getPlayerIds,
  getUnratedReason,
  type MatchLineup,
  type MatchResult,
  type RatingChange,
  type Sport,
  validateLineup,
} from '@crosscourt/domain';

import { useUserId } from '../../context/AccountContext';
import { useUsers } from '../../hooks/users';

type ProjectedMatch = MatchLineup & Pick<MatchResult, 'winner' | 'completion' | 'isExcludedFromRating'>;

/** Returns how `match` would change the viewer's rating if it were confirmed now, or null if it would not. */
export function useProjectedRatingChange(match: ProjectedMatch, sport: Sport): RatingChange | null {
  const viewerId = useUserId();
  const users = useUsers(getPlayerIds(match)).flatMap((user) => user ?? []);

  if (validateLineup(match) !== null || getUnratedReason(match) !== null) return null;
  return calculateMatchRatingChanges(match, users, sport)[viewerId] ?? null;
}
