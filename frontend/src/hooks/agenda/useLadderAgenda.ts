import type { Agenda } from './types';

// STARTER
export function useLadderAgenda(): Agenda {
  return { upcomingMatches: [], requests: [] };
}
