import type { MatchLineup, Side } from '@crosscourt/domain';

import { useTeamName } from '../../hooks/users';

/** Returns a short name for each side, such as "You / Kenji". A side with no players yet is "Opponent". */
export function useSideNames({ format, teamA, teamB, guestsA, guestsB }: MatchLineup): Record<Side, string> {
  const nameA = useTeamName(teamA, { guests: guestsA, isShort: true });
  const nameB = useTeamName(teamB, { guests: guestsB, isShort: true });
  return { A: nameA, B: nameB || (format === 'singles' ? 'Opponent' : 'Opponents') };
}
