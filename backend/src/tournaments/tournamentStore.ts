import type { Tournament } from '@crosscourt/domain';

import { announceDrawChanges } from './announcements';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';
import { assertGroupAdmin, assertGroupMember } from '../groups/memberships';

export type TournamentCommandContext = CommandContext & TransactionContext;

type TournamentOperation = (
  context: TournamentCommandContext,
  tournament: Tournament,
) => Promise<void> | void;

function getRequiredTournament(context: TransactionContext, tournamentId: string): Promise<Tournament> {
  return getRequiredDocument(context.transaction, context.collections.tournaments.doc(tournamentId));
}

/** Runs `operation` in a transaction, provided that the caller is an admin of the tournament's group. */
export function runAsOrganiser(
  commandContext: CommandContext,
  tournamentId: string,
  operation: TournamentOperation,
): Promise<void> {
  return runTransaction(commandContext, async (context) => {
    const tournament = await getRequiredTournament(context, tournamentId);
    await assertGroupAdmin(context, tournament.groupId, context.userId);
    await operation(context, tournament);
  });
}

/** Runs `operation` in a transaction, provided that the caller is a member of the tournament's group. */
export function runAsMember(
  commandContext: CommandContext,
  tournamentId: string,
  operation: TournamentOperation,
): Promise<void> {
  return runTransaction(commandContext, async (context) => {
    const tournament = await getRequiredTournament(context, tournamentId);
    await assertGroupMember(context, tournament.groupId, context.userId);
    await operation(context, tournament);
  });
}

export function writeTournament(
  { transaction, collections }: TransactionContext,
  tournament: Tournament,
): void {
  transaction.set(collections.tournaments.doc(tournament.id), tournament);
}

/** Writes `updated`, with the notifications and the post for what changed in its draw since `previous`. */
export function writeDrawChanges(
  context: TransactionContext,
  previous: Tournament,
  updated: Tournament,
): void {
  writeTournament(context, updated);
  announceDrawChanges(context, previous, updated);
}
