import type { Agenda } from './types';

// STARTER
export function useSessionAgenda(): Agenda {
  return { upcomingMatches: [], requests: [] };
}
