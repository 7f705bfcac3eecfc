import type { ReactElement } from 'react';

import { OfflineRow, QuickPrompts, TopicRow } from './CoachPrompts';
import { CoachTurnList } from './CoachTurnList';
import type { CoachChatController } from './useCoachChat';
import { ChatLayout } from '../../components/screen/ChatLayout';
import { Composer } from '../../components/screen/Composer';
import { useIsOnline } from '../../hooks/useNetwork';

export function CoachChat({ chat }: { chat: CoachChatController }): ReactElement {
  const isOnline = useIsOnline();
  const turns = chat.turnsQuery.data ?? [];
  const isTyping = turns.some(({ status }) => status === 'typing');
  const hasFailureNotice = turns[0]?.status === 'failed';

  return (
    <ChatLayout>
      <CoachTurnList
        query={chat.turnsQuery}
        onRetry={chat.retryQuestion}
        onShowDisclosure={chat.showDisclosure}
      />
      <Composer
        label="Ask your coach"
        text={chat.draftText}
        onChangeText={chat.setDraftText}
        onSend={chat.askTypedQuestion}
        isBusy={isTyping}
      >
        {!isOnline && !hasFailureNotice && <OfflineRow />}
        {!isTyping && chat.draftText === '' && (
          <QuickPrompts onReview={chat.askForReview} onPlan={chat.askForPlan} />
        )}
        {chat.topicOpponentId !== null && (
          <TopicRow opponentId={chat.topicOpponentId} onClear={chat.clearTopic} />
        )}
      </Composer>
    </ChatLayout>
  );
}
