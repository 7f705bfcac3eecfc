import {
  buildDirectThread,
  getDirectThreadId,
  getOtherThreadMemberIds,
  type Thread,
} from '@crosscourt/domain';
import { type ReactElement, useEffect } from 'react';

import { MessageList, MessageListSkeleton } from './MessageList';
import { ProposeMatchSheet } from './ProposeMatchSheet';
import { DirectThreadFooter, SessionThreadFooter } from './ThreadFooter';
import { DirectThreadHeader, SessionThreadHeader } from './ThreadHeader';
import { Button } from '../../components/Button';
import { ChatLayout } from '../../components/screen/ChatLayout';
import { Screen } from '../../components/screen/Screen';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useUserId } from '../../context/AccountContext';
import { useMarkThreadRead, useThread } from '../../hooks/messages';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';

interface ConversationProps {
  thread: Thread;
  isStored: boolean;
  /** The other member of a one-to-one thread. */
  otherId: string | undefined;
}

function Conversation({ thread, isStored, otherId }: ConversationProps): ReactElement {
  useMarkThreadRead(thread);

  return (
    <ChatLayout>
      <MessageList thread={thread} isStored={isStored} />
      {otherId ? (
        <DirectThreadFooter threadId={thread.id} otherId={otherId} />
      ) : (
        <SessionThreadFooter thread={thread} />
      )}
    </ChatLayout>
  );
}

export function ThreadScreen({ navigation, route: { params } }: RootScreenProps<'Thread'>): ReactElement {
  const now = useNow();
  const viewerId = useUserId();
  const showSheet = useShowSheet();
  const threadQuery = useThread(
    'threadId' in params ? params.threadId : getDirectThreadId(viewerId, params.userId),
  );
  const thread =
    threadQuery.data ?? ('userId' in params ? buildDirectThread(viewerId, params.userId, now) : null);
  const [otherId] = thread && !thread.session ? getOtherThreadMemberIds(thread, viewerId) : [];

  useEffect(() => {
    if ('userId' in params && params.challengeId) {
      showSheet(<ProposeMatchSheet opponentId={params.userId} challengeId={params.challengeId} />);
    }
  }, [params, showSheet]);

  return (
    <Screen>
      {otherId ? <DirectThreadHeader userId={otherId} /> : <SessionThreadHeader session={thread?.session} />}
      <QueryBoundary query={threadQuery} skeleton={<MessageListSkeleton />}>
        {(storedThread) =>
          thread ? (
            <Conversation
              key={thread.id}
              thread={thread}
              isStored={storedThread !== null}
              otherId={otherId}
            />
          ) : (
            <EmptyState
              icon="lock-closed"
              title="You’re not in this chat"
              message="Only its players can read it. You leave a session’s chat when you leave the session."
            >
              <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
