import type { ReactElement } from 'react';

import { ThreadRow } from './ThreadRow';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { PlayerPickerSheet } from '../../components/players/PlayerPickerSheet';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { useThreads } from '../../hooks/messages';
import type { RootScreenProps } from '../../navigation/routes';

export function ThreadsScreen({ navigation }: RootScreenProps<'Threads'>): ReactElement {
  const showSheet = useShowSheet();
  const threadsQuery = useThreads();

  function chooseRecipient(): void {
    showSheet(
      <PlayerPickerSheet
        title="New message"
        onSelect={(userId) => navigation.navigate('Thread', { userId })}
      />,
    );
  }

  function findPlayers(): void {
    navigation.navigate('FindPlayers');
  }

  return (
    <Screen>
      <ScreenHeader title="Messages">
        <IconButton icon="person-add-outline" label="Find players" onPress={findPlayers} />
      </ScreenHeader>
      <PagedList
        isGrouped
        hasFloatingButton
        query={threadsQuery}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={
          <EmptyState
            icon="chatbubbles"
            title="No messages yet"
            message="Write to a player to arrange a match. Each session you join has a chat here too."
          >
            <Button label="New message" icon="create-outline" onPress={chooseRecipient} />
            <Button label="Find players" variant="tinted" onPress={findPlayers} />
          </EmptyState>
        }
      />
      {Boolean(threadsQuery.data?.length) && (
        <FloatingButton label="New message" icon="create-outline" onPress={chooseRecipient} />
      )}
    </Screen>
  );
}
