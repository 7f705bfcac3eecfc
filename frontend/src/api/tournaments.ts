import type { Tournament } from '@crosscourt/domain';

import type { DocumentSpec } from './querySpecs';

export function getTournamentSpec(tournamentId: string): DocumentSpec<Tournament> {
  return { path: `tournaments/${tournamentId}` };
}
