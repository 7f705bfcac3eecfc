import {
  applyReaction,
  type FeedActor,
  isAuthorBlocked,
  type Post,
  type PostComment,
  sortByKey,
} from '@crosscourt/domain';
import { useEffect, useState } from 'react';

import { type Outbox, useFeedOutbox } from './feedOutbox';
import { useGroupRole, useOwnMemberships } from './groups';
import { useCommand } from './useCommand';
import { type ListState, type QueryState, useLiveDocument, useLiveList, useLiveLists } from './useLiveQuery';
import { useConnections } from './users';
import { runCommand } from '../api/commands';
import { getCommentsSpec, getGroupPostsSpec, getPinnedPostSpec, getPostSpec } from '../api/feed';
import { useUserId } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';

export function useFeedActor(groupId: string): FeedActor {
  return { userId: useUserId(), role: useGroupRole(groupId) };
}

export function usePost(postId: string): QueryState<Post | null> {
  return useLiveDocument(getPostSpec(postId));
}

export function usePostOutbox(groupId: string): Outbox<Post> {
  const { firebase } = useServices();

  function sendPost({ id: postId, text, links, isPinned }: Post): Promise<void> {
    return runCommand(firebase, 'createPost', { postId, groupId, text, links, isPinned });
  }
  return useFeedOutbox(getGroupPostsSpec(groupId), sendPost, 'Posted');
}

export function useCommentOutbox(post: Post): Outbox<PostComment> {
  const { firebase } = useServices();

  function sendComment({ id: commentId, postId, text }: PostComment): Promise<void> {
    return runCommand(firebase, 'createComment', { commentId, postId, text });
  }
  return useFeedOutbox(getCommentsSpec(post), sendComment);
}

/** Returns the announcement, then `unsentPosts`, then the other posts, newest first. Omits blocked authors. */
export function useGroupPosts(groupId: string, unsentPosts: Post[]): ListState<Post> {
  const { blockedIds } = useConnections();
  const query = useLiveList(getGroupPostsSpec(groupId));
  const { data: pinnedPosts = [] } = useLiveList(getPinnedPostSpec(groupId));

  // A page of hidden posts adds no rows, so the list would never ask for the page after it.
  const oldestPost = query.data?.at(-1);
  const isOldestHidden = oldestPost !== undefined && isAuthorBlocked(oldestPost, blockedIds);
  const { loadMore } = query;
  useEffect(() => {
    if (isOldestHidden) loadMore();
  }, [isOldestHidden, loadMore]);

  if (query.data === undefined) return query;

  const otherPosts = [...unsentPosts, ...query.data].filter(({ id }) => id !== pinnedPosts[0]?.id);
  return {
    ...query,
    data: [...pinnedPosts, ...otherPosts].filter((post) => !isAuthorBlocked(post, blockedIds)),
  };
}

/** Returns the latest comments, oldest first, then `unsentComments`. `loadMore` adds earlier ones. */
export function useComments(post: Post, unsentComments: PostComment[]): ListState<PostComment> {
  const { blockedIds } = useConnections();
  const query = useLiveList(getCommentsSpec(post));
  if (query.data === undefined) return query;

  const comments = [...unsentComments, ...query.data].filter(
    (comment) => !isAuthorBlocked(comment, blockedIds),
  );
  return { ...query, data: comments.reverse() };
}

/** Returns the latest post of each of the viewer's groups, newest first. */
export function useLatestPosts(): QueryState<Post[]> {
  const { blockedIds } = useConnections();
  const groupIds = useOwnMemberships().data?.map(({ groupId }) => groupId) ?? [];

  // One query per group, because the rules allow only ten membership lookups in a query.
  const query = useLiveLists(groupIds.map((groupId) => getGroupPostsSpec(groupId, 1)));
  const blockedPosts = query.data?.filter((post) => isAuthorBlocked(post, blockedIds)) ?? [];
  const { data: earlierPosts = [] } = useLiveLists(
    blockedPosts.map(({ groupId }) => getGroupPostsSpec(groupId)),
  );
  if (query.data === undefined) return query;

  const visiblePosts = [...query.data, ...earlierPosts].filter((post) => !isAuthorBlocked(post, blockedIds));
  const latestPosts = groupIds.flatMap(
    (groupId) => visiblePosts.find((post) => post.groupId === groupId) ?? [],
  );
  return { ...query, data: sortByKey(latestPosts, ({ createdAt }) => -createdAt) };
}

interface PostReaction {
  hasReacted: boolean;
  reactionCount: number;
  toggleReaction: () => void;
}

/** Shows the viewer's choice at once, until `post` agrees with it or the command fails. */
export function usePostReaction(post: Post): PostReaction {
  const userId = useUserId();
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  const setPostReaction = useCommand('setPostReaction', {
    scope: { id: `reaction_${post.id}` },
  });

  const storedValue = post.reactionUserIds.includes(userId);
  const isSettled = setPostReaction.isError || (setPostReaction.isSuccess && requestedValue === storedValue);
  if (requestedValue !== null && isSettled) setRequestedValue(null);

  const hasReacted = requestedValue ?? storedValue;
  return {
    hasReacted,
    reactionCount: applyReaction(post.reactionUserIds, userId, hasReacted).length,
    toggleReaction() {
      setRequestedValue(!hasReacted);
      setPostReaction.mutate({ postId: post.id, hasReacted: !hasReacted });
    },
  };
}
