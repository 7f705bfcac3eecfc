import { formatCount, type Group } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { GroupMembers } from './members/GroupMembers';
import { Button } from '../../components/Button';
import { buildOptions } from '../../components/Chip';
import { GroupFeed } from '../../components/feed/GroupFeed';
import { GroupPreview } from '../../components/groups/GroupPreview';
import { GroupInviteSheet } from '../../components/groups/InviteCodeSheet';
import { IconButton } from '../../components/IconButton';
import { GroupLadders } from '../../components/ladders/GroupLadders';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader, Toolbar } from '../../components/screen/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { DetailSkeleton } from '../../components/states/Skeleton';
import { GroupTournaments } from '../../components/tournaments/GroupTournaments';
import { useGroup, useOwnMembership } from '../../hooks/groups';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/routes';

const TAB_OPTIONS = buildOptions({
  feed: 'Feed',
  ladders: 'Ladders',
  tournaments: 'Tournaments',
  members: 'Members',
});

export function GroupScreen({ route, navigation }: RootScreenProps<'Group'>): ReactElement {
  const { groupId, tab = 'feed' } = route.params;
  const showSheet = useShowSheet();
  const groupQuery = useGroup(groupId);
  const membershipQuery = useOwnMembership(groupId);
  const joinGroup = useCommand('joinGroup', { successMessage: 'Welcome to the group' });

  const isAdmin = membershipQuery.data?.role === 'admin';
  const joinedGroup = membershipQuery.data && groupQuery.data;

  function renderTabs(group: Group): ReactElement {
    return (
      <>
        <Toolbar>
          <SegmentedControl
            options={TAB_OPTIONS}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        </Toolbar>
        {tab === 'feed' && <GroupFeed groupId={groupId} />}
        {tab === 'ladders' && <GroupLadders groupId={groupId} />}
        {tab === 'tournaments' && <GroupTournaments groupId={groupId} />}
        {tab === 'members' && <GroupMembers group={group} isAdmin={isAdmin} />}
      </>
    );
  }

  function renderPreview(group: Group): ReactElement {
    return (
      <GroupPreview group={group}>
        <Button
          label="Join group"
          isBusy={joinGroup.isPending}
          onPress={() => joinGroup.mutate({ groupId })}
        />
      </GroupPreview>
    );
  }

  return (
    <Screen>
      {joinedGroup ? (
        <ScreenHeader title={joinedGroup.name} subtitle={formatCount(joinedGroup.memberCount, 'member')}>
          <IconButton
            icon="person-add-outline"
            label="Invite players"
            onPress={() => showSheet(<GroupInviteSheet group={joinedGroup} isAdmin={isAdmin} />)}
          />
        </ScreenHeader>
      ) : (
        <ScreenHeader title="Group" />
      )}
      <LinkTargetBoundary
        link={{ type: 'group', id: groupId }}
        query={groupQuery}
        skeleton={<DetailSkeleton />}
      >
        {(group) => (
          <QueryBoundary query={membershipQuery} skeleton={<DetailSkeleton />}>
            {(membership) => (membership ? renderTabs(group) : renderPreview(group))}
          </QueryBoundary>
        )}
      </LinkTargetBoundary>
    </Screen>
  );
}
