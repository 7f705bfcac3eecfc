import {
  type Fixture,
  getFixtureTeams,
  sortByKey,
  type Tournament,
  type TournamentState,
} from '@crosscourt/domain';

import type { UpcomingMatch } from './agenda/types';
import { useGroupRole } from './groups';
import { type ListState, type QueryState, useLiveDocument, useLiveList } from './useLiveQuery';
import { getGroupTournamentsSpec, getTournamentSpec } from '../api/tournaments';

const LIST_ORDER: TournamentState[] = ['running', 'open', 'draft', 'finished'];

export function useTournament(tournamentId: string): QueryState<Tournament | null> {
  return useLiveDocument(getTournamentSpec(tournamentId));
}

export function useIsOrganiser(groupId: string): boolean {
  return useGroupRole(groupId) === 'admin';
}

/** Returns the group's tournaments, running ones first. Only an organiser gets the drafts. */
export function useGroupTournaments(groupId: string): ListState<Tournament> {
  const query = useLiveList(getGroupTournamentsSpec(groupId, useIsOrganiser(groupId)));
  return { ...query, data: query.data && sortByKey(query.data, ({ state }) => LIST_ORDER.indexOf(state)) };
}

/** Returns what Log activity needs for `fixture`, with `userId` in `teamA` if they play in it. */
export function buildFixturePrefill(
  tournament: Tournament,
  fixture: Fixture,
  userId: string,
): Pick<UpcomingMatch, 'sport' | 'teamA' | 'teamB' | 'source'> {
  const { teamA, teamB } = getFixtureTeams(tournament, fixture);

  return {
    sport: tournament.sport,
    ...(teamB.includes(userId) ? { teamA: teamB, teamB: teamA } : { teamA, teamB }),
    source: { type: 'fixture', tournamentId: tournament.id, fixtureId: fixture.id },
  };
}
