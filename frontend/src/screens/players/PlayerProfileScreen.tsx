import { DELETED_PLAYER_NAME, getFirstName, type User } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeadToHeadSection } from './HeadToHeadSection';
import { PlayerHero, PlayerRatingsSection } from './PlayerSummary';
import { SharedMatchesSection } from './SharedMatchesSection';
import { Button } from '../../components/Button';
import { ContactActions } from '../../components/contacts/ContactActions';
import { IconButton } from '../../components/IconButton';
import { SharedLaddersSection } from '../../components/ladders/SharedLaddersSection';
import { Row } from '../../components/Layout';
import { ShareSheet } from '../../components/links/ShareSheet';
import { UnblockButton } from '../../components/moderation/UnblockButton';
import { useModerationActions } from '../../components/moderation/useModerationActions';
import { PlayerNotes } from '../../components/notes/PlayerNotes';
import { Notice } from '../../components/Notice';
import { InviteToSessionSheet } from '../../components/openPlay/InviteToSessionSheet';
import { Footer } from '../../components/screen/Footer';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { useUserId } from '../../context/AccountContext';
import { useConnections, useLiveUser } from '../../hooks/users';
import type { RootScreenProps } from '../../navigation/routes';

function HeaderActions({ user: { id, name }, isOwn }: { user: User; isOwn: boolean }): ReactElement {
  const showSheet = useShowSheet();
  const moderationActions = useModerationActions(id);

  return (
    <>
      <IconButton
        icon="share-outline"
        label="Share profile"
        onPress={() => showSheet(<ShareSheet link={{ type: 'profile', id }} title={name} />)}
      />
      {!isOwn && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Player options"
          onPress={() => showSheet(<ActionSheet title={name} actions={moderationActions} />)}
        />
      )}
    </>
  );
}

function OwnProfile({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <ScrollContent>
        <PlayerHero user={user} />
        <PlayerRatingsSection user={user} />
        <Notice
          icon="eye-outline"
          title="This is what other players see"
          message="Your e-mail address, home area, notes and health data stay private."
        />
      </ScrollContent>
      <Footer>
        <Button
          label="Edit profile"
          icon="create-outline"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Footer>
    </>
  );
}

function OtherProfile({ user }: { user: User }): ReactElement {
  const { id: userId, name } = user;
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isBlocked = useConnections().blockedIds.includes(userId);

  return (
    <>
      <ScrollContent>
        <PlayerHero user={user} />
        {isBlocked ? (
          <Notice
            tone="warning"
            icon="ban-outline"
            title={`You’ve blocked ${getFirstName(name)}`}
            message="You can’t message, invite or challenge each other."
          />
        ) : (
          <ContactActions userId={userId} />
        )}
        <PlayerRatingsSection user={user} />
        <HeadToHeadSection userId={userId} />
        {!isBlocked && <SharedLaddersSection userId={userId} />}
        <PlayerNotes playerId={userId} />
        <SharedMatchesSection userId={userId} />
      </ScrollContent>
      <Footer>
        {isBlocked ? (
          <UnblockButton userId={userId} />
        ) : (
          <Row>
            <Button
              isFlexible
              label="Invite to play"
              variant="secondary"
              onPress={() => showSheet(<InviteToSessionSheet userId={userId} />)}
            />
            <Button
              isFlexible
              label="Message"
              icon="chatbubble-outline"
              onPress={() => navigation.navigate('Thread', { userId })}
            />
          </Row>
        )}
      </Footer>
    </>
  );
}

function DeletedProfile({ userId }: { userId: string }): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon="person-remove"
        title="No longer available"
        message="This player has deleted their account. Confirmed matches stay in your history."
      />
      <SharedMatchesSection userId={userId} />
    </ScrollContent>
  );
}

export function PlayerProfileScreen({ route }: RootScreenProps<'PlayerProfile'>): ReactElement {
  const { userId } = route.params;
  const userQuery = useLiveUser(userId);
  const isOwn = userId === useUserId();
  const title = isOwn ? 'Your profile' : 'Player';

  function renderProfile(user: User | null): ReactElement {
    if (!user) return <DeletedProfile userId={userId} />;
    return isOwn ? <OwnProfile user={user} /> : <OtherProfile key={userId} user={user} />;
  }

  return (
    <Screen>
      <ScreenHeader title={userQuery.data === null ? DELETED_PLAYER_NAME : title}>
        {userQuery.data && <HeaderActions user={userQuery.data} isOwn={isOwn} />}
      </ScreenHeader>
      <QueryBoundary query={userQuery} skeleton={<DetailSkeleton />}>
        {renderProfile}
      </QueryBoundary>
    </Screen>
  );
}
