import type { Instant } from '../common';
import type { PostContent } from './commands';
import type { Post } from './types';
import type { GroupRole } from '../groups/types';

type AuthoredContent = Pick<Post, 'authorId'>;

interface NewPost extends PostContent {
  postId: string;
  groupId: string;
}

/** A player, with their role in the group concerned; null if they are not a member. */
export interface FeedActor {
  userId: string;
  role: GroupRole | null;
}

export function buildUserPost({ postId, ...fields }: NewPost, author: FeedActor, now: Instant): Post {
  return {
    ...fields,
    id: postId,
    authorId: author.userId,
    isAuthorAdmin: author.role === 'admin',
    kind: 'user',
    event: null,
    reactionUserIds: [],
    commentCount: 0,
    createdAt: now,
  };
}

/** Returns true if `actor` may delete the post or comment. Only an admin may delete a system post. */
export function canDeleteFeedContent({ authorId }: AuthoredContent, actor: FeedActor): boolean {
  return authorId === actor.userId || actor.role === 'admin';
}

export function isAuthorBlocked({ authorId }: AuthoredContent, blockedIds: readonly string[]): boolean {
  return authorId !== null && blockedIds.includes(authorId);
}

/** Returns `reactionUserIds` with `userId` present exactly once if `hasReacted`, and absent otherwise. */
export function applyReaction(
  reactionUserIds: readonly string[],
  userId: string,
  hasReacted: boolean,
): string[] {
  const otherIds = reactionUserIds.filter((id) => id !== userId);
  return hasReacted ? [...otherIds, userId] : otherIds;
}
