import {
  type CommandInput,
  findPlayerTournamentEntry,
  getTournamentTeam,
  type Tournament,
  withdrawTournamentPlayer,
} from '@crosscourt/domain';

import { notifyPlayers } from './announcements';
import { runAsMember, runAsOrganiser, writeDrawChanges } from './tournamentStore';
import type { CommandContext, TransactionContext } from '../core/context';

/** Withdraws `playerId` and any partner, at the request of `actorId`. */
export function writeWithdrawal(
  context: TransactionContext,
  tournament: Tournament,
  playerId: string,
  actorId: string,
): void {
  if (tournament.state === 'finished') return;
  const team = findPlayerTournamentEntry(tournament, playerId)?.playerIds ?? [];

  writeDrawChanges(context, tournament, withdrawTournamentPlayer(tournament, playerId, context.now));
  notifyPlayers(context, tournament, team, 'tournament_withdrawn', actorId);
}

export function withdrawFromTournament(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'withdrawFromTournament'>,
): Promise<void> {
  return runAsMember(commandContext, tournamentId, (context, tournament) =>
    writeWithdrawal(context, tournament, context.userId, context.userId),
  );
}

export function removeTournamentEntry(
  commandContext: CommandContext,
  { tournamentId, entryId }: CommandInput<'removeTournamentEntry'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, (context, tournament) => {
    const [playerId] = getTournamentTeam(tournament, entryId);
    if (playerId !== undefined) writeWithdrawal(context, tournament, playerId, context.userId);
  });
}
