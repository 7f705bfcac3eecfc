import type { CoachMatchup } from './types';
import type { ActivitySummary } from '../activities';
import { sortByKey, type Sport } from '../common';
import { calculateExpectedScore } from '../ratings';
import { calculateHeadToHead, selectPlayedMatches } from '../stats';
import type { User } from '../users';

export type CoachPlayer = Pick<User, 'id' | 'name' | 'sports' | 'ratings'>;

interface MatchupSources {
  player: CoachPlayer;
  opponent: CoachPlayer;
  summaries: readonly ActivitySummary[];
}

/** Returns the sport of the latest meeting, or else the first of the player's that the opponent also plays. */
function inferSport({ player, opponent, summaries }: MatchupSources): Sport {
  const meetings = selectPlayedMatches(summaries).filter(({ match }) =>
    match.opponentIds.includes(opponent.id),
  );
  const latestMeeting = sortByKey(meetings, ({ start }) => start).at(-1);
  const sharedSport = player.sports.find((sport) => opponent.sports.includes(sport));

  return latestMeeting?.sport ?? sharedSport ?? player.sports[0] ?? 'tennis';
}

export function buildCoachMatchup(sources: MatchupSources, chosenSport: Sport | null): CoachMatchup {
  const { player, opponent, summaries } = sources;
  const sport = chosenSport ?? inferSport(sources);
  const rating = player.ratings[sport]?.rating ?? null;
  const opponentRating = opponent.ratings[sport]?.rating ?? null;
  const sportSummaries = summaries.filter((summary) => summary.sport === sport);

  return {
    sport,
    opponentRating,
    headToHead: calculateHeadToHead(sportSummaries, opponent.id),
    winChancePercent:
      rating === null || opponentRating === null
        ? null
        : Math.round(100 * calculateExpectedScore(rating, opponentRating)),
  };
}
