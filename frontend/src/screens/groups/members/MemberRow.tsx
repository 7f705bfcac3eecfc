import type { Membership, Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { MemberMenuSheet } from './MemberMenuSheet';
import { IconButton } from '../../../components/IconButton';
import { formatPlayerRatings, PlayerRow } from '../../../components/players/PlayerRow';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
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

  return (
    <PlayerRow
      userId={userId}
      subtitle={joinDetails(
        isViewer && 'You',
        role === 'admin' && 'Organiser',
        formatPlayerRatings(user, sport ?? undefined),
      )}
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
