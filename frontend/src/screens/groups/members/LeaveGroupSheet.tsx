import type { Group, GroupDepartureEffect } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MemberPickerSheet } from '../../../components/players/MemberPickerSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';

const LEAVING_CONSEQUENCES = 'You’ll lose your place on its ladders and be withdrawn from its tournaments.';

export function LeaveGroupSheet({
  group,
  effect,
}: {
  group: Group;
  effect: GroupDepartureEffect;
}): ReactElement {
  const navigation = useNavigation();
  const viewerId = useUserId();
  const showSheet = useShowSheet();
  const { mutateAsync: leaveGroup } = useCommand('leaveGroup', {
    successMessage: effect === 'deletes_group' ? 'Group deleted' : 'You’ve left the group',
    onSuccess: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' })),
  });

  function chooseSuccessor(): void {
    showSheet(
      <MemberPickerSheet
        title="Who takes over?"
        groupId={group.id}
        requiredCount={1}
        unavailableIds={[viewerId]}
        unavailableReason="That’s you"
        submitLabel="Hand over and leave"
        onSubmit={([successorId]) => leaveGroup({ groupId: group.id, successorId })}
      />,
    );
  }

  switch (effect) {
    case 'needs_successor':
      return (
        <ConfirmSheet
          title="You’re the only organiser"
          message={`Choose who runs the group after you leave. ${LEAVING_CONSEQUENCES}`}
          confirmLabel="Choose an organiser"
          isDestructive={false}
          onConfirm={chooseSuccessor}
        />
      );
    case 'deletes_group':
      return (
        <ConfirmSheet
          title="Leave and delete this group?"
          message="You’re its last member, so its posts, ladders and tournaments will be deleted for good. Your matches stay."
          confirmLabel="Leave and delete"
          onConfirm={() => leaveGroup({ groupId: group.id })}
        />
      );
    case 'none':
      return (
        <ConfirmSheet
          title={`Leave ${group.name}?`}
          message={`${LEAVING_CONSEQUENCES} Your matches and ratings stay.`}
          confirmLabel="Leave"
          onConfirm={() => leaveGroup({ groupId: group.id })}
        />
      );
  }
}
