import { applyReaction } from '@crosscourt/domain';
import type { Query } from 'firebase-admin/firestore';

import { removeComment, removePost } from './postStore';
import { runTransaction, type ServerContext, type TransactionContext } from '../core/context';
import { queryDocuments } from '../core/documents';

/**
 * Calls `removeResult` for each result of `query`, one transaction at a time. It must take the document
 * out of the query's results. A failure rejects, so that the caller can resume later.
 */
async function removeQueryResults<Data>(
  serverContext: ServerContext,
  query: Query<Data>,
  removeResult: (context: TransactionContext, data: Data) => unknown,
): Promise<void> {
  let hasResult: boolean;
  do {
    hasResult = await runTransaction(serverContext, async (context) => {
      const [data] = await queryDocuments(context.transaction, query.limit(1));
      if (data !== undefined) await removeResult(context, data);
      return data !== undefined;
    });
  } while (hasResult);
}

/** Deletes the posts of `userId` with their comments, then the user's comments and reactions. Safe to repeat. */
export async function deleteFeedContent(serverContext: ServerContext, userId: string): Promise<void> {
  const { posts, comments } = serverContext.collections;

  await removeQueryResults(serverContext, posts.where('authorId', '==', userId), (context, post) =>
    removePost(context, post.id),
  );
  await removeQueryResults(serverContext, comments.where('authorId', '==', userId), removeComment);
  await removeQueryResults(
    serverContext,
    posts.where('reactionUserIds', 'array-contains', userId),
    ({ transaction }, post) =>
      transaction.update(posts.doc(post.id), {
        reactionUserIds: applyReaction(post.reactionUserIds, userId, false),
      }),
  );
}
