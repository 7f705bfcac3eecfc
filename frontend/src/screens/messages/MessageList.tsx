import type { Thread } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MessageRow } from './MessageRow';
import { buildMessageRows } from './messageRows';
import { Column } from '../../components/Layout';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useMessages } from '../../hooks/messages';
import { SPACING } from '../../theme/layout';

const SKELETON_WIDTHS = ['62%', '48%', '74%', '56%'] as const;

export function MessageListSkeleton(): ReactElement {
  return (
    <Column justify="flex-end" isFlexible>
      <Skeleton>
        {SKELETON_WIDTHS.map((width, index) => (
          <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
            <SkeletonBlock width={width} height={44} />
          </Column>
        ))}
      </Skeleton>
    </Column>
  );
}

export function MessageList({ thread, isStored }: { thread: Thread; isStored: boolean }): ReactElement {
  const { session } = thread;
  const messagesQuery = useMessages(thread, isStored);
  const { data, hasMore, loadMore } = messagesQuery;

  if (data?.length === 0 && !hasMore) {
    return (
      <ScrollContent>
        <EmptyState
          icon="chatbubbles"
          sport={session?.sport}
          title="Say hello"
          message={
            session
              ? 'Everyone playing in this session can read and write here.'
              : 'Write a message, or propose a time and place to play.'
          }
        />
      </ScrollContent>
    );
  }

  const earlierMessagesButton = (
    <Column align="center" style={styles.earlierMessages}>
      <TextButton label="Earlier messages" onPress={loadMore} />
    </Column>
  );

  return (
    <QueryBoundary query={messagesQuery} skeleton={<MessageListSkeleton />}>
      {(messages) => (
        <FlatList
          inverted
          data={buildMessageRows(messages)}
          renderItem={({ item }) => <MessageRow layout={item} isSessionThread={session !== null} />}
          ListFooterComponent={hasMore ? earlierMessagesButton : null}
          onEndReached={loadMore}
          onEndReachedThreshold={0.3}
          // A rendered row reads its sender and the targets of its links.
          initialNumToRender={7}
          windowSize={3}
          maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 120 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
  earlierMessages: { padding: SPACING.gap },
});
