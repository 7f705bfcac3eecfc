import type { TournamentErrorCode } from '@crosscourt/domain';

export const tournamentErrorMessages: Record<TournamentErrorCode, string> = {};
