import { getFirstName, type Membership } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useCommand } from '../../../hooks/useCommand';
import { usePlayerName } from '../../../hooks/users';

/** What an admin can do to a member, or to their own role. */
export function MemberMenuSheet({
  membership: { groupId, userId, role },
}: {
  membership: Membership;
}): ReactElement {
  const showSheet = useShowSheet();
  const isViewer = useUserId() === userId;
  const playerName = usePlayerName(userId);
  const firstName = getFirstName(playerName);
  const setRole = useCommand('setGroupRole', { successMessage: 'Role changed' });
  const removeMember = useCommand('removeGroupMember', { successMessage: `${firstName} was removed` });

  function confirmPromotion(): void {
    showSheet(
      <ConfirmSheet
        title={`Make ${firstName} an organiser?`}
        message="Organisers run ladders and tournaments, settle disputes, and can remove any member, including you."
        confirmLabel="Make organiser"
        isDestructive={false}
        onConfirm={() => setRole.mutateAsync({ groupId, userId, role: 'admin' })}
      />,
    );
  }

  function confirmDemotion(): void {
    showSheet(
      <ConfirmSheet
        title={isViewer ? 'Step down as organiser?' : `Remove ${firstName} as organiser?`}
        message={`${isViewer ? 'You' : 'They'}’ll stay in the group as a member. Only an organiser can give the role back.`}
        confirmLabel={isViewer ? 'Step down' : 'Remove role'}
        onConfirm={() => setRole.mutateAsync({ groupId, userId, role: 'member' })}
      />,
    );
  }

  function confirmRemoval(): void {
    showSheet(
      <ConfirmSheet
        title={`Remove ${firstName} from the group?`}
        message="They’ll be taken off its ladders and tournaments, and can’t join again until an organiser allows it."
        confirmLabel="Remove"
        onConfirm={() => removeMember.mutateAsync({ groupId, userId })}
      />,
    );
  }

  return (
    <ActionSheet
      title={playerName}
      actions={[
        role === 'member' && {
          title: 'Make an organiser',
          icon: 'ribbon-outline',
          onPress: confirmPromotion,
        },
        role === 'admin' && {
          title: isViewer ? 'Step down as organiser' : 'Remove as organiser',
          icon: 'arrow-down-circle-outline',
          tone: 'warning',
          onPress: confirmDemotion,
        },
        !isViewer && {
          title: 'Remove from group',
          icon: 'person-remove-outline',
          tone: 'danger',
          onPress: confirmRemoval,
        },
      ]}
    />
  );
}
