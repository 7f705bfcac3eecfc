import { SPORT_NAMES } from '@crosscourt/domain';

import type { UpcomingMatch } from '../../hooks/agenda/types';
import { useNow } from '../../hooks/useNow';
import { useTeamName } from '../../hooks/users';
import { formatDate, formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

/** Returns "vs Diego Ramos" and "Today, 12:30 · Riverside, court 4". */
export function useUpcomingMatchText({ sport, teamB, start, place, playBy }: UpcomingMatch): {
  title: string;
  schedule: string;
} {
  const now = useNow();
  const opponentName = useTeamName(teamB);

  const unscheduledText = playBy === null ? 'No time agreed yet' : `Play by ${formatDate(playBy)}`;
  return {
    title: teamB.length > 0 ? `vs ${opponentName}` : `${SPORT_NAMES[sport]} session`,
    schedule: joinDetails(start === null ? unscheduledText : formatDayAndTime(start, now), place),
  };
}
