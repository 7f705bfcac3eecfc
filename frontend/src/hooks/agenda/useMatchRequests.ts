import {
  canConfirmMatch,
  formatScore,
  getPlayerSide,
  getUnratedReason,
  type MatchActivity,
} from '@crosscourt/domain';

import { getUnconfirmedMatchesSpec } from '../../api/activities';
import { useUserId } from '../../context/AccountContext';
import { joinDetails } from '../../utils/joinDetails';
import { useLiveList } from '../useLiveQuery';
import type { PendingRequest } from './types';

function buildMatchRequest(
  { id, ownerId, sport, status, deadline, revision, match }: MatchActivity,
  userId: string,
): PendingRequest {
  const side = getPlayerSide(match, userId) ?? 'B';

  return {
    id: `match/${id}`,
    actorId: ownerId,
    predicate: 'logged a match',
    detail: joinDetails(
      status === 'disputed' && 'Disputed',
      `You ${match.winner === side ? 'won' : 'lost'} ${formatScore(match, side)}`,
      match.isExcludedFromRating && 'Not for rating',
    ),
    deadline,
    link: { type: 'match', id },
    action: {
      label: 'Confirm',
      command: { name: 'confirmMatch', input: { activityId: id, revision } },
      successMessage: 'Match confirmed',
      ratedSport: getUnratedReason(match) === null ? sport : undefined,
    },
  };
}

/** Returns the matches that the viewer can confirm. */
export function useMatchRequests(): PendingRequest[] {
  const userId = useUserId();
  const { data: matches = [] } = useLiveList(getUnconfirmedMatchesSpec(userId));

  return matches
    .filter((activity) => canConfirmMatch(activity, userId))
    .map((activity) => buildMatchRequest(activity, userId));
}
