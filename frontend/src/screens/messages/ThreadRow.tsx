import {
  formatCount,
  getOtherThreadMemberIds,
  getVisiblePreview,
  type Instant,
  type MessagePreview,
  SPORT_NAMES,
  type Thread,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { SportIcon } from '../../components/artwork/SportIcon';
import { CountBadge } from '../../components/CountBadge';
import { FieldError } from '../../components/FieldError';
import { Column, Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { Touchable } from '../../components/Touchable';
import { useUserId } from '../../context/AccountContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useOutbox } from '../../hooks/messageOutbox';
import { useNow } from '../../hooks/useNow';
import { useConnections, useTeamName } from '../../hooks/users';
import { SPACING } from '../../theme/layout';
import { formatDate, formatDay, formatTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

const AVATAR_SIZE = 48;
const FAILURE_TEXT = 'Message not sent';

const PREVIEW_TEXTS: Record<Exclude<MessagePreview['kind'], 'text'>, string> = {
  link: 'Shared a link',
  deleted: 'Deleted a message',
  proposed: 'Proposed a match',
  accepted: 'Accepted the match',
  declined: 'Declined the match',
  cancelled: 'Cancelled the match',
};

function usePreviewText(thread: Thread, preview: MessagePreview | null): string {
  const userId = useUserId();
  const isSenderNamed = preview !== null && (thread.session !== null || preview.senderId === userId);
  const senderName = useTeamName(isSenderNamed ? [preview.senderId] : [], { isShort: true });
  if (!preview) return joinDetails(thread.session?.place, 'No messages yet');

  const text = preview.kind === 'text' ? preview.text : PREVIEW_TEXTS[preview.kind];
  return isSenderNamed ? `${senderName}: ${text}` : text;
}

function formatPreviewTime({ createdAt }: MessagePreview, now: Instant): string {
  return isSameDay(createdAt, now) ? formatTime(createdAt) : formatDay(createdAt, now);
}

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { id: threadId, session, unreadCounts } = thread;
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const userId = useUserId();
  const [otherId = userId] = getOtherThreadMemberIds(thread, userId);
  const otherName = useTeamName(session ? [] : [otherId]);
  const preview = getVisiblePreview(thread, useConnections().blockedIds);
  const previewText = usePreviewText(thread, preview);
  const hasFailure = useOutbox().some(
    (message) => message.threadId === threadId && message.status === 'failed',
  );

  const title = session ? joinDetails(SPORT_NAMES[session.sport], formatDate(session.start)) : otherName;
  const time = preview && formatPreviewTime(preview, now);
  const unreadCount = unreadCounts[userId] ?? 0;
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={joinDetails(
        title,
        isUnread && formatCount(unreadCount, 'unread message'),
        hasFailure ? FAILURE_TEXT : previewText,
        time,
      )}
      onPress={() => navigation.navigate('Thread', session ? { threadId } : { userId: otherId })}
      style={styles.row}
    >
      {session ? (
        <SportIcon sport={session.sport} size={AVATAR_SIZE} />
      ) : (
        <PlayerAvatar userId={otherId} size={AVATAR_SIZE} />
      )}
      <Column gap={2} isFlexible>
        <Row gap={8}>
          <AppText variant="bodyStrong" numberOfLines={1} isFlexible>
            {title}
          </AppText>
          <AppText variant={isUnread ? 'tag' : 'footnote'} color={isUnread ? 'link' : 'textMuted'}>
            {time}
          </AppText>
        </Row>
        {hasFailure ? (
          <FieldError message={FAILURE_TEXT} />
        ) : (
          <Row gap={8} align="flex-start">
            <AppText variant="caption" color={isUnread ? 'text' : 'textMuted'} numberOfLines={2} isFlexible>
              {previewText}
            </AppText>
            {isUnread && <CountBadge count={unreadCount} style={styles.badge} />}
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 14 },
  badge: { backgroundColor: colors.primary },
}));
