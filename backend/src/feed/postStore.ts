import { canDeleteFeedContent, DomainError, type Post, type PostComment } from '@crosscourt/domain';

import type { TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';
import { getMembership } from '../groups/memberships';

export async function getRequiredPost(
  { transaction, collections }: TransactionContext,
  postId: string,
): Promise<Post> {
  const post = await getDocument(transaction, collections.posts.doc(postId));
  if (!post) throw new DomainError('post_deleted', `post ${postId} does not exist`);
  return post;
}

/** Throws unless `userId` wrote `content`, so that a reused id never passes as a repeated command. */
export function assertAuthor(content: Post | PostComment, userId: string): void {
  if (content.authorId !== userId) {
    throw new DomainError(
      'permission_denied',
      `id ${content.id} is in use by an author other than ${userId}`,
    );
  }
}

export async function assertCanDelete(
  context: TransactionContext,
  content: Post | PostComment,
  userId: string,
): Promise<void> {
  const membership = await getMembership(context, content.groupId, userId);
  if (!canDeleteFeedContent(content, { userId, role: membership?.role ?? null })) {
    throw new DomainError(
      'not_author_or_admin',
      `user ${userId} is neither the author of ${content.id} nor an admin of group ${content.groupId}`,
    );
  }
}

/** Deletes the post and its comments. Must be the transaction's last read. */
export async function removePost(
  { transaction, collections }: TransactionContext,
  postId: string,
): Promise<void> {
  const comments = await transaction.get(collections.comments.where('postId', '==', postId).select());

  for (const { ref } of comments.docs) transaction.delete(ref);
  transaction.delete(collections.posts.doc(postId));
}

/** Deletes a comment that this transaction has read, and corrects the count of its post. */
export async function removeComment(
  { transaction, collections }: TransactionContext,
  comment: PostComment,
): Promise<void> {
  const postRef = collections.posts.doc(comment.postId);
  const post = await getDocument(transaction, postRef);

  transaction.delete(collections.comments.doc(comment.id));
  if (post) transaction.update(postRef, { commentCount: post.commentCount - 1 });
}
