import type { Tournament, TournamentState } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

const PUBLISHED_STATES: TournamentState[] = ['open', 'running', 'finished'];

export function getTournamentSpec(tournamentId: string): DocumentSpec<Tournament> {
  return { path: `tournaments/${tournamentId}` };
}

/** The rules refuse a member's query that could return a draft. */
export function getGroupTournamentsSpec(groupId: string, isAdmin: boolean): ListSpec<Tournament> {
  return {
    path: 'tournaments',
    filters: [
      ['groupId', '==', groupId],
      ['state', 'in', isAdmin ? ['draft', ...PUBLISHED_STATES] : PUBLISHED_STATES],
    ],
    order: [['endDate', 'desc']],
    limit: 20,
  };
}

export function getRunningTournamentsSpec(userId: string): ListSpec<Tournament> {
  return {
    path: 'tournaments',
    filters: [
      ['entrants', 'array-contains', userId],
      ['state', '==', 'running'],
    ],
    limit: 20,
  };
}

export function getTournamentInvitationsSpec(userId: string): ListSpec<Tournament> {
  return {
    path: 'tournaments',
    filters: [
      ['invitedPlayerIds', 'array-contains', userId],
      ['state', '==', 'open'],
    ],
    limit: 20,
  };
}
