import type { Tournament } from '@crosscourt/domain';

// STARTER
export function TournamentCard(_props: { tournament: Tournament }): null {
  return null;
}
