import type { Group } from '@crosscourt/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { GroupPreview } from '../../components/groups/GroupPreview';
import { useGroupRole } from '../../hooks/groups';
import { useCommand } from '../../hooks/useCommand';

export function GroupInvite({ code, group }: { code: string; group: Group }): ReactElement {
  const navigation = useNavigation();
  const role = useGroupRole(group.id);
  const acceptInvite = useCommand('acceptInvite', { successMessage: 'Welcome to the group' });

  function openGroup(): void {
    navigation.dispatch(StackActions.replace('Group', { groupId: group.id }));
  }

  if (role !== null && !acceptInvite.isPending) {
    return (
      <GroupPreview group={group} tagLabel="You’re in">
        <Button label="Open group" onPress={openGroup} />
      </GroupPreview>
    );
  }
  return (
    <GroupPreview group={group} tagLabel="Invited">
      <Button
        label="Join group"
        isBusy={acceptInvite.isPending}
        onPress={() => acceptInvite.mutate({ code }, { onSuccess: openGroup })}
      />
    </GroupPreview>
  );
}
