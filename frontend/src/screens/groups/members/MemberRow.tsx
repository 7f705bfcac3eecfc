import type { Membership, Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { MemberMenuSheet } from './MemberMenuSheet';
import { IconButton } from '../../../components/IconButton';
import { formatPlayerRatings, PlayerRow } from '../../../components/players/PlayerRow';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { Tag } from '../../../components/Tag';
import { useUserId } from '../../../context/AccountContext';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { getPlayerName, useUser } from '../../../hooks/users';
import { useOpenLink } from '../../../navigation/useOpenLink';
import { joinDetails } from '../../../utils/joinDetails';

interface MemberRowProps {
  membership: Membership;
  /** Null shows the ratings in the player's own first sports. */
  sport: Sport | null;
  canManage: boolean;
}

export function MemberRow({ membership, sport, canManage }: MemberRowProps): ReactElement {
  const { userId, role } = membership;
  const openLink = useOpenLink();
  const showSheet = useShowSheet();
  const isViewer = useUserId() === userId;
  const user = useUser(userId);
  const isCompact = useIsCompact();
  const isAdmin = role === 'admin';

  return (
    <PlayerRow
      userId={userId}
      subtitle={joinDetails(
        isViewer && 'You',
        isAdmin && isCompact && 'Organiser',
        formatPlayerRatings(user, sport ?? undefined),
      )}
      trailing={isAdmin && !isCompact ? <Tag tone="warning" label="Organiser" /> : undefined}
      isHighlighted={isViewer}
      onPress={() => openLink({ type: 'profile', id: userId })}
      control={
        canManage && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Manage ${getPlayerName(user)}`}
            onPress={() => showSheet(<MemberMenuSheet membership={membership} />)}
          />
        )
      }
    />
  );
}
