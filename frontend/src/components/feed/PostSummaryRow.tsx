import { isAuthorBlocked, type Post } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EventSentence } from './EventSentence';
import { type SentencePart, summarizePostEvent } from './postEvents';
import { PostSource } from './PostSource';
import { useGroup } from '../../hooks/groups';
import { useNow } from '../../hooks/useNow';
import { useConnections } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';
import { formatTimeAgo } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getLinkTargetNoun } from '../links/linkDescriptions';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

function summarizePost({ event, text, links: [firstLink] }: Post): SentencePart[] {
  if (event) return summarizePostEvent(event);
  return [text === '' && firstLink ? `Shared ${getLinkTargetNoun(firstLink)}` : text.replace(/\s+/g, ' ')];
}

/** A post in one line, with its group. It opens the post. */
export function PostSummaryRow({ post }: { post: Post }): ReactElement {
  const openLink = useOpenLink();
  const now = useNow();
  const group = useGroup(post.groupId).data;
  const { blockedIds } = useConnections();

  if (isAuthorBlocked(post, blockedIds)) {
    return (
      <ListRow
        icon="eye-off-outline"
        tone="neutral"
        title="Post hidden"
        subtitle="You’ve blocked its author"
      />
    );
  }
  return (
    <Touchable onPress={() => openLink({ type: 'post', id: post.id })} style={styles.row}>
      <PostSource post={post}>
        <EventSentence isShort parts={summarizePost(post)} />
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(formatTimeAgo(post.createdAt, now), group?.name)}
        </AppText>
      </PostSource>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
});
