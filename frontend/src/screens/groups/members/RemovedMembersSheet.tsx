import type { RemovedMember } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PlayerRow } from '../../../components/players/PlayerRow';
import { ListSheet } from '../../../components/sheets/ListSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useRemovedMembers } from '../../../hooks/groups';
import { useCommand } from '../../../hooks/useCommand';
import { usePlayerName } from '../../../hooks/users';
import { formatDate } from '../../../utils/formatDates';

function RemovedMemberRow({ groupId, member }: { groupId: string; member: RemovedMember }): ReactElement {
  const playerName = usePlayerName(member.id);
  const allowRejoin = useCommand('allowGroupRejoin', { successMessage: `${playerName} can join again` });

  return (
    <PlayerRow
      userId={member.id}
      subtitle={`Removed ${formatDate(member.removedAt)}`}
      control={
        <Button
          isSmall
          label="Allow"
          accessibilityLabel={`Allow ${playerName} back`}
          variant="tinted"
          isBusy={allowRejoin.isPending}
          onPress={() => allowRejoin.mutate({ groupId, userId: member.id })}
        />
      }
    />
  );
}

export function RemovedMembersSheet({ groupId }: { groupId: string }): ReactElement {
  return (
    <ListSheet
      title="Removed players"
      query={useRemovedMembers(groupId)}
      header={
        <AppText color="textMuted">They can’t join again, even with the code, until you allow it.</AppText>
      }
      renderItem={(member) => <RemovedMemberRow groupId={groupId} member={member} />}
      empty={
        <EmptyState
          icon="people"
          title="Nobody to allow back"
          message="Players you remove from the group are listed here."
        />
      }
    />
  );
}
