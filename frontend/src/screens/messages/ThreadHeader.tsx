import { SPORT_NAMES, type Thread } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SportIcon } from '../../components/artwork/SportIcon';
import { IconButton } from '../../components/IconButton';
import { useModerationActions } from '../../components/moderation/useModerationActions';
import { PlayerAvatar } from '../../components/players/Avatar';
import { formatPlayerRatings } from '../../components/players/PlayerRow';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { Touchable } from '../../components/Touchable';
import { useSession } from '../../hooks/openPlay';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { getPlayerName, useUser } from '../../hooks/users';
import { formatDayAndTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

export function DirectThreadHeader({ userId }: { userId: string }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isCompact = useIsCompact();
  const user = useUser(userId);
  const moderationActions = useModerationActions(userId);
  const name = getPlayerName(user);

  function openProfile(): void {
    navigation.navigate('PlayerProfile', { userId });
  }

  function showMenu(): void {
    showSheet(
      <ActionSheet
        title={name}
        actions={[
          { title: 'View profile', icon: 'person-outline', onPress: openProfile },
          ...moderationActions,
        ]}
      />,
    );
  }

  const avatar = (
    <Touchable aria-label={`Profile of ${name}`} hitSlop={2} onPress={openProfile}>
      <PlayerAvatar userId={userId} />
    </Touchable>
  );

  return (
    <ScreenHeader title={name} subtitle={formatPlayerRatings(user)} leading={!isCompact && avatar}>
      {user && <IconButton icon="ellipsis-horizontal" label="Chat options" onPress={showMenu} />}
    </ScreenHeader>
  );
}

export function SessionThreadHeader({ session }: Partial<Pick<Thread, 'session'>>): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isCompact = useIsCompact();
  const isCancelled = useSession(session?.id ?? null).data?.isCancelled;
  if (!session) return <ScreenHeader title="Chat" />;

  return (
    <ScreenHeader
      title={session.place}
      subtitle={joinDetails(
        SPORT_NAMES[session.sport],
        isCancelled ? 'Cancelled' : formatDayAndTime(session.start, now),
      )}
      leading={!isCompact && <SportIcon sport={session.sport} />}
    >
      <IconButton
        icon="people-outline"
        label="View session"
        onPress={() => navigation.navigate('Session', { sessionId: session.id })}
      />
    </ScreenHeader>
  );
}
