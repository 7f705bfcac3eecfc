import type { ReactElement } from 'react';

import { ReportSheet } from './ReportSheet';
import { useCommand } from '../../hooks/useCommand';
import { useConnections, useTeamName } from '../../hooks/users';
import type { SheetAction } from '../sheets/ActionSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useShowSheet } from '../sheets/SheetHost';

function BlockSheet({ userId, name }: { userId: string; name: string }): ReactElement {
  const blockPlayer = useCommand('blockPlayer', { successMessage: `${name} is blocked` });

  return (
    <ConfirmSheet
      title={`Block ${name}?`}
      message={`You won’t be contacts, and can’t message, invite or challenge each other. Their posts are hidden and friendly matches you’ve arranged are cancelled. Open challenges, fixtures and results stay. ${name} isn’t told.`}
      confirmLabel="Block"
      onConfirm={() => blockPlayer.mutateAsync({ userId })}
    />
  );
}

/** Returns the "Report" and "Block" entries of a menu about another player. */
export function useModerationActions(userId: string): (SheetAction | false)[] {
  const showSheet = useShowSheet();
  const name = useTeamName([userId], { isShort: true });
  const isBlocked = useConnections().blockedIds.includes(userId);

  return [
    {
      title: `Report ${name}`,
      icon: 'flag-outline',
      tone: 'warning',
      onPress: () => showSheet(<ReportSheet target={{ type: 'player', id: userId }} />),
    },
    !isBlocked && {
      title: `Block ${name}`,
      icon: 'ban-outline',
      tone: 'danger',
      onPress: () => showSheet(<BlockSheet userId={userId} name={name} />),
    },
  ];
}
