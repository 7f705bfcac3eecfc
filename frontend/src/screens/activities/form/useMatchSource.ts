import { getMatchSourceKey, hasSameTeams, isCompetitionSource, type MatchSource } from '@crosscourt/domain';
import { isSameDay } from 'date-fns/isSameDay';

import type { ActivityFormValues } from './formValues';
import type { MatchPrefill, UpcomingMatch } from '../../../hooks/agenda/types';
import { useAgenda } from '../../../hooks/agenda/useAgenda';

interface MatchSourceChoice {
  source: MatchSource | null;
  /** The open challenge or fixture between the chosen players, which the form preselects. */
  competition: UpcomingMatch | undefined;
}

/** Decides what the match in the form is the result of. `origin` is what the form was opened with. */
export function useMatchSource(
  { sport, lineup, start, isFriendly }: ActivityFormValues,
  origin: MatchPrefill | undefined,
): MatchSourceChoice {
  function isSameMatch(match: MatchPrefill): boolean {
    return match.sport === sport && hasSameTeams(match, lineup);
  }

  const candidates = useAgenda().upcomingMatches.filter(
    (match) => match.teamB.length > 0 && isSameMatch(match),
  );
  const originSource =
    origin && (isSameMatch(origin) || !isCompetitionSource(origin.source)) ? origin.source : null;

  const competitions = candidates.filter((match) => isCompetitionSource(match.source));
  const competition =
    originSource && isCompetitionSource(originSource)
      ? competitions.find((match) => getMatchSourceKey(match.source) === getMatchSourceKey(originSource))
      : competitions[0];
  if (competition && !isFriendly) return { source: competition.source, competition };

  const proposal = candidates.find(
    (match) => match.source.type === 'proposal' && isSameDay(match.start ?? 0, start),
  );
  const isOriginDeclined = isFriendly && isCompetitionSource(originSource);
  return { source: (isOriginDeclined ? null : originSource) ?? proposal?.source ?? null, competition };
}
