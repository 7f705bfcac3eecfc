import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageContent } from './MessageContent';
import { MessageMenuSheet } from './MessageMenuSheet';
import type { MessageRowLayout } from './messageRows';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useUserId } from '../../context/AccountContext';
import { useMessageSender } from '../../hooks/messageOutbox';
import type { ThreadMessage } from '../../hooks/messages';
import { useNow } from '../../hooks/useNow';
import { usePlayerName } from '../../hooks/users';
import { formatDay, formatTime } from '../../utils/formatDates';

function SenderLabel({ userId }: { userId: string }): ReactElement {
  const navigation = useNavigation();
  const name = usePlayerName(userId);

  return (
    <Touchable
      hitSlop={11}
      onPress={() => navigation.navigate('PlayerProfile', { userId })}
      style={styles.sender}
    >
      <PlayerAvatar userId={userId} size={22} />
      <AppText variant="captionStrong" color="textMuted" numberOfLines={1} style={styles.senderName}>
        {name}
      </AppText>
    </Touchable>
  );
}

function FailureCaption({ message: { id, threadId } }: { message: ThreadMessage }): ReactElement {
  const { retryMessage } = useMessageSender(threadId);

  return (
    <Row gap={6} style={styles.caption}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="captionStrong" color="danger">
        Not sent
      </AppText>
      <TextButton label="Retry" onPress={() => retryMessage(id)} />
    </Row>
  );
}

/** The delivery state or the time. A message with only links has no bubble, so its menu opens from here. */
function MessageCaption({ message, isLastOfGroup }: MessageRowLayout): ReactElement | null {
  const { text, links, status, createdAt } = message;
  const showSheet = useShowSheet();
  const hasMenuButton = text === '' && links.length > 0 && status !== 'sending';
  if (status === 'sent' && !isLastOfGroup && !hasMenuButton) return null;

  return (
    <Row>
      {status === 'failed' ? (
        <FailureCaption message={message} />
      ) : (
        <AppText variant="footnote" color="textMuted" style={styles.caption}>
          {status === 'sending' ? 'Sending…' : formatTime(createdAt)}
        </AppText>
      )}
      {hasMenuButton && (
        <Touchable
          aria-label="Message options"
          hitSlop={13}
          onPress={() => showSheet(<MessageMenuSheet message={message} />)}
        >
          <Icon name="ellipsis-horizontal" size={18} color="textMuted" />
        </Touchable>
      )}
    </Row>
  );
}

export function MessageRow({
  layout,
  isSessionThread,
}: {
  layout: MessageRowLayout;
  isSessionThread: boolean;
}): ReactElement {
  const { message, isFirstOfDay, isFirstOfGroup } = layout;
  const now = useNow();
  const isOwn = message.senderId === useUserId();
  const alignment = isOwn ? 'flex-end' : 'flex-start';

  return (
    <View style={{ paddingTop: isFirstOfGroup ? 8 : 4 }}>
      {isFirstOfDay && (
        <AppText role="heading" variant="label" color="textMuted" align="center" style={styles.day}>
          {formatDay(message.createdAt, now)}
        </AppText>
      )}
      <Column gap={4} align={alignment} style={[styles.message, { alignSelf: alignment }]}>
        {isSessionThread && isFirstOfGroup && !isOwn && <SenderLabel userId={message.senderId} />}
        <MessageContent message={message} isOwn={isOwn} />
        <MessageCaption {...layout} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: 6, marginBottom: 12 },
  message: { width: '88%' },
  sender: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  senderName: { flexShrink: 1 },
  caption: { paddingHorizontal: 2 },
});
