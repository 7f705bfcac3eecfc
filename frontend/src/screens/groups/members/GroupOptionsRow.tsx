import { getGroupDepartureEffect, type Group } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LeaveGroupSheet } from './LeaveGroupSheet';
import { RemovedMembersSheet } from './RemovedMembersSheet';
import { ShareSheet } from '../../../components/links/ShareSheet';
import { ListRow } from '../../../components/ListRow';
import { ActionSheet, type SheetAction } from '../../../components/sheets/ActionSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useFirstGroupMembers } from '../../../hooks/groups';
import { joinDetails } from '../../../utils/joinDetails';

export function GroupOptionsRow({ group, isAdmin }: { group: Group; isAdmin: boolean }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const viewerId = useUserId();

  // Admins sort first, so the first members include a second admin if there is one.
  const firstAdminIds = useFirstGroupMembers(group.id)
    .filter(({ role }) => role === 'admin')
    .map(({ userId }) => userId);
  const departureEffect = getGroupDepartureEffect(group, firstAdminIds, viewerId);

  const actions: (SheetAction | false)[] = [
    isAdmin && {
      title: 'Edit group',
      subtitle: 'Name, sport and who can join',
      icon: 'create-outline',
      onPress: () => navigation.navigate('GroupForm', { groupId: group.id }),
    },
    group.isListed && {
      title: 'Share group',
      subtitle: 'To a chat or another group',
      icon: 'share-outline',
      tone: 'success',
      onPress: () => showSheet(<ShareSheet link={{ type: 'group', id: group.id }} title={group.name} />),
    },
    isAdmin && {
      title: 'Removed players',
      subtitle: 'Allow someone back',
      icon: 'person-remove-outline',
      tone: 'warning',
      onPress: () => showSheet(<RemovedMembersSheet groupId={group.id} />),
    },
    {
      title: 'Leave group',
      icon: 'log-out-outline',
      tone: 'danger',
      onPress: () => showSheet(<LeaveGroupSheet group={group} effect={departureEffect} />),
    },
  ];

  return (
    <ListRow
      icon="settings-outline"
      tone="neutral"
      title="Group options"
      subtitle={joinDetails(isAdmin && 'Edit', group.isListed && 'Share', 'Leave')}
      onPress={() => showSheet(<ActionSheet title={group.name} actions={actions} />)}
    />
  );
}
