import type { Tournament } from '@crosscourt/domain';

import { announceDrawChanges } from './announcements';
import { type CommandContext, runTransaction, type TransactionContext } from '../core/context';
import { getRequiredDocument } from '../core/documents';
import { assertGroupAdmin, assertGroupMember } from '../groups/memberships';

export type TournamentCommandContext = CommandContext & TransactionContext;

/** Loads the tournament in a transaction, checks the caller's role in its group and runs `operation`. */
type TournamentCommandRunner = (
  commandContext: CommandContext,
  tournamentId: string,
  operation: (context: TournamentCommandContext, tournament: Tournament) => Promise<void> | void,
) => Promise<void>;

function createCommandRunner(
  assertRole: (context: TransactionContext, groupId: string, userId: string) => Promise<unknown>,
): TournamentCommandRunner {
  return (commandContext, tournamentId, operation) =>
    runTransaction(commandContext, async (context) => {
      const tournamentRef = context.collections.tournaments.doc(tournamentId);
      const tournament = await getRequiredDocument(context.transaction, tournamentRef);
      await assertRole(context, tournament.groupId, context.userId);
      await operation(context, tournament);
    });
}

export const runAsOrganiser = createCommandRunner(assertGroupAdmin);
export const runAsMember = createCommandRunner(assertGroupMember);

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
