import type { PostComment } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { DeliveryStatus } from '../../components/feed/DeliveryStatus';
import { LinkedText } from '../../components/feed/LinkedText';
import { MenuButton } from '../../components/feed/MenuButton';
import { useModerationActions } from '../../components/feed/useModerationActions';
import { Column, Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { Touchable } from '../../components/Touchable';
import type { Delivery } from '../../hooks/feedOutbox';
import { useCommand } from '../../hooks/useCommand';
import { useNow } from '../../hooks/useNow';
import { usePlayerName } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';
import { formatTimeAgo } from '../../utils/formatDates';

function CommentMenuSheet({ comment }: { comment: PostComment }): ReactElement {
  const deleteComment = useCommand('deleteComment', { successMessage: 'Comment deleted' });
  const actions = useModerationActions('comment', comment, () =>
    deleteComment.mutateAsync({ commentId: comment.id }),
  );
  return <ActionSheet title="Comment options" actions={actions} />;
}

export function CommentRow({
  comment,
  delivery,
}: {
  comment: PostComment;
  delivery: Delivery | null;
}): ReactElement {
  const { authorId, text, createdAt } = comment;
  const openLink = useOpenLink();
  const now = useNow();
  const authorName = usePlayerName(authorId);

  return (
    <Row align="flex-start" style={{ padding: 14 }}>
      <Touchable
        aria-label={`Profile of ${authorName}`}
        hitSlop={5}
        onPress={() => openLink({ type: 'profile', id: authorId })}
      >
        <PlayerAvatar userId={authorId} size={34} />
      </Touchable>
      <Column gap={3} isFlexible>
        <Row gap={8}>
          <Row gap={8} isFlexible>
            <AppText variant="captionStrong" numberOfLines={1} style={{ flexShrink: 1 }}>
              {authorName}
            </AppText>
            <AppText variant="caption" color="textMuted" style={{ flexShrink: 0 }}>
              {formatTimeAgo(createdAt, now)}
            </AppText>
          </Row>
          {!delivery && <MenuButton label="Comment options" sheet={<CommentMenuSheet comment={comment} />} />}
        </Row>
        <LinkedText selectable text={text} />
        {delivery && <DeliveryStatus {...delivery} />}
      </Column>
    </Row>
  );
}
