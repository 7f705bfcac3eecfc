import type { CoachQuestion } from '@crosscourt/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { CoachTurnView } from './CoachTurnView';
import { Column } from '../../components/Layout';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryPlaceholder } from '../../components/states/QueryBoundary';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { TextButton } from '../../components/TextButton';
import type { ChatTurn } from '../../hooks/coach';
import type { ListState } from '../../hooks/useLiveQuery';
import { useIsOnline } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { SPACING } from '../../theme/layout';
import { formatDay } from '../../utils/formatDates';

function TurnSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column align="flex-end">
        <SkeletonBlock height={42} width="60%" />
      </Column>
      <SkeletonBlock height={220} />
    </Skeleton>
  );
}

interface CoachTurnListProps {
  query: ListState<ChatTurn>;
  onRetry: (question: CoachQuestion) => void;
  onShowDisclosure: () => void;
}

export function CoachTurnList({ query, onRetry, onShowDisclosure }: CoachTurnListProps): ReactElement {
  const now = useNow();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ChatTurn>>(null);
  const turns = query.data ?? [];
  const newestQuestionId = turns[0]?.question.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQuestionId]);

  function renderTurn({ item, index }: ListRenderItemInfo<ChatTurn>): ReactElement {
    const { createdAt } = item.question;
    const isFirstOfDay = !isSameDay(createdAt, turns[index + 1]?.question.createdAt ?? 0);
    return (
      <CoachTurnView
        turn={item}
        dayLabel={isFirstOfDay ? formatDay(createdAt, now) : null}
        onRetry={() => onRetry(item.question)}
      />
    );
  }

  const disclosureLink = (
    <Column align="center" style={styles.disclosure}>
      <TextButton label="What does the coach see?" onPress={onShowDisclosure} />
    </Column>
  );

  if (turns.length === 0) {
    return (
      <ScrollContent>
        {query.data === undefined && isOnline ? (
          <QueryPlaceholder query={query} skeleton={<TurnSkeleton />} />
        ) : (
          <EmptyState
            icon="sparkles"
            title="Meet your AI coach"
            message="Get a review of your recent matches, or a plan for your next opponent built on your own notes."
          >
            {disclosureLink}
          </EmptyState>
        )}
      </ScrollContent>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Coach conversation"
      data={turns}
      keyExtractor={({ question }) => question.id}
      renderItem={renderTurn}
      ListFooterComponent={query.hasMore ? null : disclosureLink}
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      initialNumToRender={4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` starts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.gutter },
  disclosure: { paddingVertical: 14 },
});
