import { isSessionUpcoming, type OpenSession } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CancelSessionSheet } from './CancelSessionSheet';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useNow } from '../../../hooks/useNow';

/** The creator's menu, until the session starts. */
export function SessionMenuButton({ session }: { session: OpenSession }): ReactElement | null {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isCreator = session.creatorId === useUserId();
  const isUpcoming = isSessionUpcoming(session, useNow());
  if (!isCreator || !isUpcoming) return null;

  const actions: SheetAction[] = [
    {
      title: 'Edit session',
      icon: 'create-outline',
      onPress: () => navigation.navigate('SessionForm', { sessionId: session.id }),
    },
    {
      title: 'Cancel session',
      icon: 'close-circle-outline',
      tone: 'danger',
      onPress: () => showSheet(<CancelSessionSheet session={session} />),
    },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Manage session"
      onPress={() => showSheet(<ActionSheet title="Your session" actions={actions} />)}
    />
  );
}
