import { getFirstName, getOtherThreadMemberIds, type MessageTarget, type Thread } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProposeMatchSheet } from './ProposeMatchSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { UnblockButton } from '../../components/moderation/UnblockButton';
import { PlayerRow } from '../../components/players/PlayerRow';
import { Composer } from '../../components/screen/Composer';
import { FooterBar } from '../../components/screen/Footer';
import { Sheet } from '../../components/sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../../components/sheets/SheetHost';
import { useUserId } from '../../context/AccountContext';
import { useMessageSender } from '../../hooks/messageOutbox';
import { useMessageDraft } from '../../hooks/messages';
import { getPlayerName, useConnections, useLiveUser } from '../../hooks/users';

interface MessageComposerProps {
  threadId: string;
  target: MessageTarget;
  /** What "Propose match" opens; null hides the button. */
  proposalSheet: ReactElement | null;
}

function MessageComposer({ threadId, target, proposalSheet }: MessageComposerProps): ReactElement {
  const showSheet = useShowSheet();
  const [text, setText] = useMessageDraft(threadId);
  const { sendText } = useMessageSender(threadId);

  function sendMessage(trimmedText: string): void {
    if (sendText(target, trimmedText)) setText('');
  }

  return (
    <Composer label="Message" text={text} onChangeText={setText} onSend={sendMessage}>
      {proposalSheet && (
        <Row>
          <Button
            isSmall
            label="Propose match"
            icon="calendar-outline"
            variant="tinted"
            onPress={() => showSheet(proposalSheet)}
          />
        </Row>
      )}
    </Composer>
  );
}

/** A proposal is between two players, so one made in a session's thread continues in their own. */
function OpponentSheet({ opponentIds }: { opponentIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const closeSheet = useCloseSheet();

  function proposeMatch(userId: string): void {
    closeSheet();
    showSheet(
      <ProposeMatchSheet
        opponentId={userId}
        onSent={() => navigation.dispatch(StackActions.push('Thread', { userId }))}
      />,
    );
  }

  return (
    <Sheet title="Who do you want to play?">
      <AppText color="textMuted">Your proposal goes to your own chat with them.</AppText>
      <ListCard>
        {opponentIds.map((userId) => (
          <PlayerRow key={userId} userId={userId} onPress={() => proposeMatch(userId)} />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function SessionThreadFooter({ thread }: { thread: Thread }): ReactElement {
  const { blockedIds } = useConnections();
  const opponentIds = getOtherThreadMemberIds(thread, useUserId()).filter(
    (userId) => !blockedIds.includes(userId),
  );

  return (
    <MessageComposer
      threadId={thread.id}
      target={{ type: 'thread', threadId: thread.id }}
      proposalSheet={opponentIds.length > 0 ? <OpponentSheet opponentIds={opponentIds} /> : null}
    />
  );
}

export function DirectThreadFooter({
  threadId,
  otherId,
}: {
  threadId: string;
  otherId: string;
}): ReactElement {
  const { data: otherUser } = useLiveUser(otherId);
  const isBlocked = useConnections().blockedIds.includes(otherId);
  const isDeleted = otherUser === null;

  if (isDeleted || isBlocked) {
    return (
      <FooterBar>
        <AppText color="textMuted" align="center">
          {isDeleted
            ? 'This player has deleted their account.'
            : `You’ve blocked ${getFirstName(getPlayerName(otherUser))}, so you can’t message each other.`}
        </AppText>
        {!isDeleted && <UnblockButton userId={otherId} />}
      </FooterBar>
    );
  }

  return (
    <MessageComposer
      threadId={threadId}
      target={{ type: 'player', userId: otherId }}
      proposalSheet={<ProposeMatchSheet opponentId={otherId} />}
    />
  );
}
