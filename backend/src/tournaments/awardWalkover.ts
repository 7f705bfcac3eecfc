import { awardFixtureWalkover, type CommandInput, type Tournament } from '@crosscourt/domain';

import { getTournamentLink } from './announcements';
import { runAsOrganiser, writeDrawChanges } from './tournamentStore';
import type { CommandContext, TransactionContext } from '../core/context';
import { queryDocuments } from '../core/documents';
import { removePost } from '../feed/postStore';

/** Deletes the post that names the champion, with its comments. Reads, so it must precede other writes. */
async function deleteWinnerPost(context: TransactionContext, tournament: Tournament): Promise<void> {
  const [post] = await queryDocuments(
    context.transaction,
    context.collections.posts
      .where('event.type', '==', 'tournament_won')
      .where('links', 'array-contains', getTournamentLink(tournament)),
  );
  if (post) await removePost(context, post.id);
}

export function awardWalkover(
  commandContext: CommandContext,
  { tournamentId, fixtureId, winnerEntryId }: CommandInput<'awardWalkover'>,
): Promise<void> {
  return runAsOrganiser(commandContext, tournamentId, async (context, tournament) => {
    const updated = awardFixtureWalkover(tournament, fixtureId, winnerEntryId);

    if (tournament.championEntryId !== null && tournament.championEntryId !== updated.championEntryId) {
      await deleteWinnerPost(context, tournament);
    }
    writeDrawChanges(context, tournament, updated);
  });
}
