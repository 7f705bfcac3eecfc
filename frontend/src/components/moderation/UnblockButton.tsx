import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { useTeamName } from '../../hooks/users';
import { Button, type ButtonProps } from '../Button';

export function UnblockButton({
  userId,
  ...buttonProps
}: Pick<ButtonProps, 'isSmall'> & { userId: string }): ReactElement {
  const name = useTeamName([userId], { isShort: true });
  const unblockPlayer = useCommand('unblockPlayer', { successMessage: `${name} is unblocked` });

  return (
    <Button
      {...buttonProps}
      label="Unblock"
      accessibilityLabel={`Unblock ${name}`}
      variant="tinted"
      isBusy={unblockPlayer.isPending}
      onPress={() => unblockPlayer.mutate({ userId })}
    />
  );
}
