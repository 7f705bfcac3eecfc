import type { Tournament, TournamentFormat } from './types';
import { LIMITS } from '../common';
import { DomainError } from '../errors';

export const MIN_TOURNAMENT_ENTRY_COUNT = 2;

export const TOURNAMENT_ENTRY_LIMITS: Record<TournamentFormat, number> = {
  single_elimination: LIMITS.eliminationEntryCount,
  round_robin: LIMITS.roundRobinEntryCount,
};

export function hasTournamentStarted({ state }: Tournament): boolean {
  return state === 'running' || state === 'finished';
}

/** Returns true once anyone has entered or asked a partner, which fixes the sport and the team size. */
export function hasTournamentPlayers({ entries, invitations }: Tournament): boolean {
  return entries.length > 0 || invitations.length > 0;
}

export function assertTournamentNotStarted(tournament: Tournament): void {
  if (hasTournamentStarted(tournament)) {
    throw new DomainError(
      'tournament_already_started',
      `tournament ${tournament.id} has state ${tournament.state}`,
    );
  }
}

export function assertTournamentOpen({ id, state }: Tournament): void {
  if (state !== 'open') throw new DomainError('tournament_not_open', `tournament ${id} has state ${state}`);
}

export function assertTournamentCapacity(format: TournamentFormat, entryCount: number): void {
  if (entryCount > TOURNAMENT_ENTRY_LIMITS[format]) {
    throw new DomainError(
      `tournament_full_${format}`,
      `entryCount ${entryCount} exceeds the ${format} limit`,
    );
  }
}
