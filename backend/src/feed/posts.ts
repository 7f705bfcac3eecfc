import { applyReaction, buildUserPost, type CommandInput } from '@crosscourt/domain';

import { assertAuthor, assertCanDelete, getRequiredPost, removePost } from './postStore';
import { replaceAnnouncement } from './replaceAnnouncement';
import { type CommandContext, runTransaction } from '../core/context';
import { getDocument } from '../core/documents';
import { assertGroupAdmin, assertGroupMember } from '../groups/memberships';

export async function createPost(
  commandContext: CommandContext,
  input: CommandInput<'createPost'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId, now } = context;
    const postRef = collections.posts.doc(input.postId);
    const membership = await assertGroupMember(context, input.groupId, userId);

    const existingPost = await getDocument(transaction, postRef);
    if (existingPost) return assertAuthor(existingPost, userId);

    const post = buildUserPost(input, membership, now);
    if (post.isPinned) {
      await assertGroupAdmin(context, post.groupId, userId);
      await replaceAnnouncement(context, post, userId);
    }
    transaction.create(postRef, post);
  });
}

export async function deletePost(
  commandContext: CommandContext,
  { postId }: CommandInput<'deletePost'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const post = await getDocument(context.transaction, context.collections.posts.doc(postId));
    if (!post) return;

    await assertCanDelete(context, post, context.userId);
    await removePost(context, postId);
  });
}

export async function setPostPinned(
  commandContext: CommandContext,
  { postId, isPinned }: CommandInput<'setPostPinned'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId } = context;
    const post = await getRequiredPost(context, postId);
    await assertGroupAdmin(context, post.groupId, userId);
    if (post.isPinned === isPinned) return;

    if (isPinned) await replaceAnnouncement(context, post, userId);
    transaction.update(collections.posts.doc(postId), { isPinned });
  });
}

export async function setPostReaction(
  commandContext: CommandContext,
  { postId, hasReacted }: CommandInput<'setPostReaction'>,
): Promise<void> {
  await runTransaction(commandContext, async (context) => {
    const { transaction, collections, userId } = context;
    const post = await getRequiredPost(context, postId);
    await assertGroupMember(context, post.groupId, userId);

    const reactionUserIds = applyReaction(post.reactionUserIds, userId, hasReacted);
    transaction.update(collections.posts.doc(postId), { reactionUserIds });
  });
}
