import {
  addTournamentTeams,
  type CommandInput,
  seedTournamentByRating,
  setTournamentSeed,
} from '@crosscourt/domain';

import { notifyPlayers } from './announcements';
import { loadMemberPlayers, loadPlayers } from './players';
import { runAsOrganiser, writeTournament } from './tournamentStore';
import type { CommandContext } from '../core/context';

export function addTournamentEntries(
  commandContext: CommandContext,
  { tournamentId, teams }: CommandInput<'addTournamentEntries'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, async (context, tournament) => {
    const newPlayerIds = teams.flat().filter((userId) => !tournament.entrants.includes(userId));
    const players = await loadMemberPlayers(context, tournament.groupId, newPlayerIds);

    writeTournament(context, addTournamentTeams(tournament, teams, players));
    notifyPlayers(context, tournament, newPlayerIds, 'tournament_entered', context.userId);
  });
}

export function moveTournamentSeed(
  commandContext: CommandContext,
  { tournamentId, entryId, seed }: CommandInput<'moveTournamentSeed'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, (context, tournament) =>
    writeTournament(context, setTournamentSeed(tournament, entryId, seed)),
  );
}

export function resetTournamentSeeds(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'resetTournamentSeeds'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, async (context, tournament) => {
    const players = await loadPlayers(context, tournament.entrants);
    writeTournament(context, seedTournamentByRating(tournament, players));
  });
}
