import type { CommandInput } from '@crosscourt/domain';

import { assertAuthor, assertCanDelete, getRequiredPost, removeComment } from './postStore';
import { findBlockedIds } from '../contacts/connections';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';
import { assertGroupMember } from '../groups/memberships';
import { createNotifications } from '../notifications/createNotifications';

export async function createComment(
  commandContext: CommandContext,
  { commentId, postId, text }: CommandInput<'createComment'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const commentRef = collections.comments.doc(commentId);
    const { groupId, authorId: postAuthorId, commentCount } = await getRequiredPost(context, postId);
    await assertGroupMember(context, groupId, userId);

    const existingComment = await getDocument(transaction, commentRef);
    if (existingComment) return assertAuthor(existingComment, userId);

    const recipientIds = postAuthorId === null ? [] : [postAuthorId];
    const blockedIds = await findBlockedIds(context, userId, recipientIds);

    transaction.create(commentRef, {
      id: commentId,
      groupId,
      postId,
      authorId: userId,
      text,
      createdAt: now,
    });
    transaction.update(collections.posts.doc(postId), { commentCount: commentCount + 1 });
    if (blockedIds.length === 0) {
      createNotifications(context, recipientIds, {
        id: `comment_${postId}`,
        kind: 'post_commented',
        actorId: userId,
        link: { type: 'post', id: postId },
      });
    }
  });
}

export async function deleteComment(
  commandContext: CommandContext,
  { commentId }: CommandInput<'deleteComment'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const comment = await getDocument(context.transaction, context.collections.comments.doc(commentId));
    if (!comment) return;

    await assertCanDelete(context, comment, context.userId);
    await removeComment(context, comment);
  });
}
