import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { useUserId } from '../../context/AccountContext';
import { useGroupPosts, usePostOutbox } from '../../hooks/feed';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Layout';
import { PlayerAvatar } from '../players/Avatar';
import { PagedList } from '../screen/PagedList';
import { EmptyState } from '../states/EmptyState';

/** The Feed tab of a group that the viewer belongs to. */
export function GroupFeed({ groupId }: { groupId: string }): ReactElement {
  const navigation = useNavigation();
  const userId = useUserId();
  const outbox = usePostOutbox(groupId);
  const postsQuery = useGroupPosts(groupId, outbox.unsentItems);

  function openComposer(): void {
    navigation.navigate('PostComposer', { groupId });
  }

  return (
    <PagedList
      query={postsQuery}
      skeleton={<PostSkeleton postCount={3} />}
      header={
        <Card accessibilityLabel="New post" onPress={openComposer} style={{ paddingVertical: 10 }}>
          <Row>
            <PlayerAvatar userId={userId} size={34} />
            <AppText color="textMuted" isFlexible>
              Share something with the group
            </AppText>
          </Row>
        </Card>
      }
      renderItem={(post) => (
        <PostCard
          post={post}
          delivery={outbox.getDelivery(post)}
          onOpen={() => navigation.navigate('Post', { postId: post.id })}
        />
      )}
      empty={
        <EmptyState
          icon="chatbubbles"
          title="No posts yet"
          message="Club news, ladder moves and new tournaments all appear here."
        >
          <Button label="Write the first post" onPress={openComposer} />
        </EmptyState>
      }
    />
  );
}
