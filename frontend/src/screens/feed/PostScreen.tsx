import { isAuthorBlocked, type Post } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { PostDiscussion } from './PostDiscussion';
import { Button } from '../../components/Button';
import { PostSkeleton } from '../../components/feed/PostSkeleton';
import { IconButton } from '../../components/IconButton';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { usePost } from '../../hooks/feed';
import { useGroup } from '../../hooks/groups';
import { useConnections } from '../../hooks/users';
import type { RootScreenProps } from '../../navigation/routes';
import { useOpenLink } from '../../navigation/useOpenLink';

function PostScreenHeader({ post: { groupId } }: { post: Post }): ReactElement {
  const openLink = useOpenLink();
  const group = useGroup(groupId).data;

  return (
    <ScreenHeader title="Post" subtitle={group?.name}>
      <IconButton
        icon="people-outline"
        label="Open group"
        onPress={() => openLink({ type: 'group', id: groupId })}
      />
    </ScreenHeader>
  );
}

export function PostScreen({ route, navigation }: RootScreenProps<'Post'>): ReactElement {
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const { blockedIds } = useConnections();

  function renderPost(post: Post): ReactElement {
    if (!isAuthorBlocked(post, blockedIds)) return <PostDiscussion post={post} />;
    return (
      <EmptyState icon="eye-off" title="Post hidden" message="You’ve blocked the player who wrote it.">
        <Button
          label="Blocked players"
          variant="secondary"
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      {postQuery.data ? <PostScreenHeader post={postQuery.data} /> : <ScreenHeader title="Post" />}
      <LinkTargetBoundary link={{ type: 'post', id: postId }} query={postQuery} skeleton={<PostSkeleton />}>
        {renderPost}
      </LinkTargetBoundary>
    </Screen>
  );
}
