import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { ReportSheet } from '../../components/moderation/ReportSheet';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useUserId } from '../../context/AccountContext';
import { useMessageSender } from '../../hooks/messageOutbox';
import type { ThreadMessage } from '../../hooks/messages';
import { useCommand } from '../../hooks/useCommand';
import { showErrorToast, showToast } from '../../utils/feedback';

function DeleteMessageSheet({
  message: { id: messageId, threadId, status },
}: {
  message: ThreadMessage;
}): ReactElement {
  const deleteMessage = useCommand('deleteMessage');
  const { discardMessage } = useMessageSender(threadId);
  const isSent = status === 'sent';

  return (
    <ConfirmSheet
      title="Delete this message?"
      message={
        isSent
          ? 'It will be removed for everyone in this chat.'
          : 'It hasn’t been sent, and will be removed from your phone.'
      }
      confirmLabel="Delete"
      onConfirm={() =>
        isSent ? deleteMessage.mutateAsync({ threadId, messageId }) : discardMessage(messageId)
      }
    />
  );
}

export function MessageMenuSheet({ message }: { message: ThreadMessage }): ReactElement {
  const { id, threadId, senderId, text, status } = message;
  const showSheet = useShowSheet();
  const isOwn = senderId === useUserId();

  return (
    <ActionSheet
      title="Message options"
      actions={[
        text !== '' && {
          title: 'Copy text',
          icon: 'copy-outline',
          onPress: () => void setStringAsync(text).then(() => showToast('success', 'Copied'), showErrorToast),
        },
        isOwn &&
          status !== 'sending' && {
            title: 'Delete message',
            icon: 'trash-outline',
            tone: 'danger',
            onPress: () => showSheet(<DeleteMessageSheet message={message} />),
          },
        !isOwn && {
          title: 'Report message',
          icon: 'flag-outline',
          tone: 'warning',
          onPress: () => showSheet(<ReportSheet target={{ type: 'message', threadId, id }} />),
        },
      ]}
    />
  );
}
