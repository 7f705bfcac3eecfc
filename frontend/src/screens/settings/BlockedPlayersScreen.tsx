import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { UnblockButton } from '../../components/moderation/UnblockButton';
import { PlayerRow } from '../../components/players/PlayerRow';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useBlockedPlayers } from '../../hooks/moderation';
import type { RootScreenProps } from '../../navigation/routes';

export function BlockedPlayersScreen({ navigation }: RootScreenProps<'BlockedPlayers'>): ReactElement {
  const blockedQuery = useBlockedPlayers();

  return (
    <Screen>
      <ScreenHeader title="Blocked players" />
      <PagedList
        isGrouped
        query={blockedQuery}
        header={
          Boolean(blockedQuery.data?.length) && (
            <AppText color="textMuted">
              You and these players can’t message, invite or challenge each other, and their posts are hidden.
              They haven’t been told.
            </AppText>
          )
        }
        renderItem={({ id: userId }) => (
          <PlayerRow
            userId={userId}
            subtitle=""
            onPress={() => navigation.navigate('PlayerProfile', { userId })}
            control={<UnblockButton isSmall userId={userId} />}
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark"
            title="Nobody is blocked"
            message="To block a player, open their profile and choose Block from its menu."
          >
            <Button
              label="Find a player"
              variant="tinted"
              onPress={() => navigation.navigate('FindPlayers')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
