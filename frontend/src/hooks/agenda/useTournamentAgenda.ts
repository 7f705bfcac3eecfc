import type { Agenda } from './types';

// STARTER
export function useTournamentAgenda(): Agenda {
  return { upcomingMatches: [], requests: [] };
}
