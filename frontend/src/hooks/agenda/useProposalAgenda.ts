import type { Agenda } from './types';

// STARTER
export function useProposalAgenda(): Agenda {
  return { upcomingMatches: [], requests: [] };
}
