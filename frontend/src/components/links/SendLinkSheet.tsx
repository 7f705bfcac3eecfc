import {
  type AppLink,
  isNameMatch,
  type MessageTarget,
  SPORT_NAMES,
  type Thread,
  type User,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { useThreads } from '../../hooks/messages';
import { useCommand } from '../../hooks/useCommand';
import { useConnections, useUsers } from '../../hooks/users';
import { formatDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { SportIcon } from '../artwork/SportIcon';
import { Button } from '../Button';
import { ListRow, type ListRowProps } from '../ListRow';
import { PlayerAvatar } from '../players/Avatar';
import { SearchField } from '../SearchField';
import { ListSheet } from '../sheets/ListSheet';
import { EmptyState } from '../states/EmptyState';
import { Tag } from '../Tag';

interface Recipient {
  id: string;
  target: MessageTarget;
  rowProps: Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;
}

function buildContactRecipient({ id, name }: User): Recipient {
  return {
    id,
    target: { type: 'player', userId: id },
    rowProps: { title: name, leading: <PlayerAvatar userId={id} /> },
  };
}

function buildSessionRecipient(
  id: string,
  { sport, place, start }: NonNullable<Thread['session']>,
): Recipient {
  const subtitle = joinDetails(`${SPORT_NAMES[sport]} chat`, formatDate(start));
  return {
    id,
    target: { type: 'thread', threadId: id },
    rowProps: { title: place, subtitle, leading: <SportIcon sport={sport} /> },
  };
}

interface SendButtonProps {
  link: AppLink;
  messageId: string;
  recipient: Recipient;
  onSent: () => void;
}

function SendButton({
  link,
  messageId,
  recipient: { target, rowProps },
  onSent,
}: SendButtonProps): ReactElement {
  const sendMessage = useCommand('sendMessage', { onSuccess: onSent });

  return (
    <Button
      isSmall
      label="Send"
      variant="tinted"
      accessibilityLabel={`Send to ${rowProps.title}`}
      isBusy={sendMessage.isPending}
      onPress={() => sendMessage.mutate({ messageId, target, text: '', links: [link] })}
    />
  );
}

/** Sends `link` to any number of the viewer's contacts and session chats. */
export function SendLinkSheet({ link }: { link: AppLink }): ReactElement {
  const navigation = useNavigation();
  const contacts = useUsers(useConnections().contactIds);
  const threadsQuery = useThreads();
  // A message id is unique within its thread, so every recipient can be sent the same one.
  const [messageId] = useState(randomUUID);
  const [sentIds, setSentIds] = useState<string[]>([]);
  const [searchText, setSearchText] = useState('');

  const recipients = [
    ...contacts.flatMap((user) => (user ? buildContactRecipient(user) : [])),
    ...(threadsQuery.data ?? []).flatMap(({ id, session }) =>
      session ? buildSessionRecipient(id, session) : [],
    ),
  ].filter(({ rowProps }) => isNameMatch(rowProps.title, searchText));
  const isLoading =
    recipients.length === 0 && (threadsQuery.data === undefined || contacts.includes(undefined));

  function renderControl(recipient: Recipient): ReactElement {
    if (sentIds.includes(recipient.id)) return <Tag label="Sent" tone="success" icon="checkmark-circle" />;
    return (
      <SendButton
        link={link}
        messageId={messageId}
        recipient={recipient}
        onSent={() => setSentIds((ids) => [...ids, recipient.id])}
      />
    );
  }

  return (
    <ListSheet
      title="Send in a message"
      query={{ ...threadsQuery, data: isLoading ? undefined : recipients }}
      header={
        <SearchField label="Search contacts and chats" value={searchText} onChangeText={setSearchText} />
      }
      renderItem={(recipient) => <ListRow {...recipient.rowProps} control={renderControl(recipient)} />}
      empty={
        <EmptyState
          icon="chatbubbles"
          title={searchText ? 'Nothing by that name' : 'No contacts yet'}
          message="Your contacts and the chats of your open play sessions are listed here."
        >
          <Button label="Add a contact" variant="tinted" onPress={() => navigation.navigate('Contacts')} />
        </EmptyState>
      }
    />
  );
}
