import type { MatchActivity, Post, PostComment } from '@crosscourt/domain';

import type { DocumentSpec, ListSpec } from './querySpecs';

/**
 * A post in the feed costs up to 7 reads: itself, its author, a linked match and four players. With the
 * pinned post, the first page therefore stays within 50 documents.
 */
const FEED_PAGE_SIZE = 5;

export function getPostSpec(postId: string): DocumentSpec<Post> {
  return { path: `posts/${postId}` };
}

export function getGroupPostsSpec(groupId: string, limit = FEED_PAGE_SIZE): ListSpec<Post> {
  return { path: 'posts', filters: [['groupId', '==', groupId]], order: [['createdAt', 'desc']], limit };
}

export function getPinnedPostSpec(groupId: string): ListSpec<Post> {
  return {
    path: 'posts',
    filters: [
      ['groupId', '==', groupId],
      ['isPinned', '==', true],
    ],
    limit: 1,
  };
}

/** Lists the newest comments first. The security rules need the `groupId` filter. */
export function getCommentsSpec({ id: postId, groupId }: Post): ListSpec<PostComment> {
  return {
    path: 'comments',
    filters: [
      ['groupId', '==', groupId],
      ['postId', '==', postId],
    ],
    order: [['createdAt', 'desc']],
    limit: 20,
  };
}

/** Lists confirmed matches only, because other players cannot open any other activity. */
export function getAttachableMatchesSpec(userId: string): ListSpec<MatchActivity> {
  return {
    path: 'activities',
    filters: [
      ['participantIds', 'array-contains', userId],
      ['type', '==', 'match'],
      ['status', '==', 'confirmed'],
    ],
    order: [['start', 'desc']],
    limit: 20,
  };
}
