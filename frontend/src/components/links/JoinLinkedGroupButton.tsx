import type { JoinableGroup } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { Button } from '../Button';

interface JoinLinkedGroupButtonProps {
  group: JoinableGroup;
  isSmall?: boolean;
  onJoined: () => void;
}

export function JoinLinkedGroupButton({
  group,
  isSmall,
  onJoined,
}: JoinLinkedGroupButtonProps): ReactElement {
  const joinGroup = useCommand('joinGroup', {
    successMessage: `You’ve joined ${group.name}`,
    onSuccess: () => onJoined(),
  });

  return (
    <Button
      label="Join"
      accessibilityLabel={`Join ${group.name}`}
      isSmall={isSmall}
      isBusy={joinGroup.isPending}
      onPress={() => joinGroup.mutate({ groupId: group.id })}
    />
  );
}
