import { getGuests, getOppositeSide, getTeam, type MatchResult, type Side } from '@crosscourt/domain';

import { useTeamName } from '../../hooks/users';

function useSideFirstNames(match: MatchResult, side: Side): string {
  return useTeamName(getTeam(match, side), {
    guests: getGuests(match, side),
    isViewerNamed: true,
    isShort: true,
  });
}

/** Returns "Maya beat Diego", whoever is viewing. */
export function useMatchTitle(match: MatchResult): string {
  const winnerName = useSideFirstNames(match, match.winner);
  const loserName = useSideFirstNames(match, getOppositeSide(match.winner));
  return `${winnerName} beat ${loserName}`;
}
