import {
  addTournamentTeams,
  applyTournamentSettings,
  buildDraftTournament,
  type CommandInput,
  createTournamentDraw,
  hasTournamentStarted,
  type Tournament,
} from '@crosscourt/domain';

import { announceOpening, notifyPlayers } from './announcements';
import { loadMemberPlayers, loadPlayers } from './players';
import { runAsOrganiser, writeTournament } from './tournamentStore';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';
import { assertGroupAdmin } from '../groups/memberships';

export function createTournament(
  commandContext: CommandContext,
  { tournamentId, groupId, settings, teams, state }: CommandInput<'createTournament'>,
): Promise<void> {
  return runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId } = context;
    const existingTournament = await getDocument(transaction, collections.tournaments.doc(tournamentId));
    await assertGroupAdmin(context, existingTournament?.groupId ?? groupId, userId);
    if (existingTournament) return;

    const players = await loadMemberPlayers(context, groupId, teams.flat());
    const draft = addTournamentTeams(buildDraftTournament(tournamentId, groupId, settings), teams, players);
    const tournament = { ...draft, state };

    writeTournament(context, tournament);
    if (state === 'open') announceOpening(context, tournament, userId);
  });
}

export function updateTournament(
  commandContext: CommandContext,
  { tournamentId, settings }: CommandInput<'updateTournament'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, (context, tournament) =>
    writeTournament(context, applyTournamentSettings(tournament, settings)),
  );
}

export function openTournament(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'openTournament'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, (context, tournament) => {
    if (tournament.state !== 'draft') return;

    const openedTournament: Tournament = { ...tournament, state: 'open' };
    writeTournament(context, openedTournament);
    announceOpening(context, openedTournament, context.userId);
  });
}

export function startTournament(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'startTournament'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, async (context, tournament) => {
    if (hasTournamentStarted(tournament)) return;
    const players = await loadPlayers(context, tournament.entrants);

    writeTournament(context, createTournamentDraw(tournament, players));
    notifyPlayers(context, tournament, tournament.entrants, 'tournament_started', context.userId);
  });
}

/** Its matches and posts stay: the matches as ordinary ones, and the posts with a link that has no target. */
export function deleteTournament(
  commandContext: CommandContext,
  { tournamentId }: CommandInput<'deleteTournament'>,
): Promise<void> {
  return runTransaction(commandContext, async (context) => {
    const tournamentRef = context.collections.tournaments.doc(tournamentId);
    const tournament = await getDocument(context.transaction, tournamentRef);
    if (!tournament) return;
    await assertGroupAdmin(context, tournament.groupId, context.userId);

    context.transaction.delete(tournamentRef);
    if (tournament.state !== 'finished') {
      notifyPlayers(context, tournament, tournament.entrants, 'tournament_cancelled', context.userId);
    }
  });
}
