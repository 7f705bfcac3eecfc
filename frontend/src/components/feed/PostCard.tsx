import type { AppLink, Post } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { DeliveryStatus } from './DeliveryStatus';
import { MenuButton } from './MenuButton';
import { PostActions } from './PostActions';
import { PostBody } from './PostBody';
import { PostMenuSheet } from './PostMenuSheet';
import { PostSource } from './PostSource';
import type { Delivery } from '../../hooks/feedOutbox';
import { useNow } from '../../hooks/useNow';
import { useOpenLink } from '../../navigation/useOpenLink';
import { formatTimeAgo } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';

/** Opens the author's profile, or the ladder or tournament of a system post. */
function PostHeader({ post }: { post: Post }): ReactElement {
  const { authorId, isAuthorAdmin, event, links, createdAt } = post;
  const openLink = useOpenLink();
  const now = useNow();
  const sourceLink: AppLink | undefined = authorId === null ? links[0] : { type: 'profile', id: authorId };

  return (
    <Touchable
      hitSlop={2}
      onPress={() => sourceLink && openLink(sourceLink)}
      style={{ flex: 1, flexDirection: 'row' }}
    >
      <PostSource post={post}>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(
            isAuthorAdmin && 'Organiser',
            event && 'ladderName' in event && event.ladderName,
            formatTimeAgo(createdAt, now),
          )}
        </AppText>
      </PostSource>
    </Touchable>
  );
}

interface PostCardProps {
  post: Post;
  /** Set while the post is the viewer's own and has not reached the server. */
  delivery?: Delivery | null;
  isExpanded?: boolean;
  /** Shows the whole post with its comments. */
  onOpen: () => void;
}

export function PostCard({ post, delivery, isExpanded = false, onOpen }: PostCardProps): ReactElement {
  return (
    <Card>
      {post.isPinned && (
        <Row>
          <Tag icon="megaphone" label="Pinned announcement" />
        </Row>
      )}
      <Row>
        <PostHeader post={post} />
        {!delivery && <MenuButton label="Post options" sheet={<PostMenuSheet post={post} />} />}
      </Row>
      <PostBody post={post} isExpanded={isExpanded || Boolean(delivery)} onExpand={onOpen} />
      {delivery ? <DeliveryStatus {...delivery} /> : <PostActions post={post} onPressComments={onOpen} />}
    </Card>
  );
}
