import { awardFixtureWalkover, type CommandInput, type Tournament } from '@crosscourt/domain';

import { getTournamentLink } from './announcements';
import { runAsOrganiser, writeDrawChanges } from './tournamentStore';
import type { CommandContext, TransactionContext } from '../core/context';

/** Deletes the post that names the champion, with its comments. Reads, so it must precede other writes. */
async function deleteWinnerPost(
  { transaction, collections }: TransactionContext,
  tournament: Tournament,
): Promise<void> {
  const postQuery = collections.posts
    .where('event.type', '==', 'tournament_won')
    .where('links', 'array-contains', getTournamentLink(tournament));
  const [post] = (await transaction.get(postQuery.limit(1))).docs;
  if (!post) return;

  const comments = await transaction.get(collections.comments.where('postId', '==', post.id).select());
  for (const { ref } of [post, ...comments.docs]) transaction.delete(ref);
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
