import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { TeamAvatar } from '../../components/players/TeamAvatar';
import { useTeamName } from '../../hooks/users';

interface TeamRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'leading'> {
  playerIds: readonly string[];
  seed?: number;
}

export function TeamRow({ playerIds, seed, ...rowProps }: TeamRowProps): ReactElement {
  return (
    <ListRow
      title={useTeamName(playerIds)}
      leading={
        <>
          {seed !== undefined && (
            <AppText
              aria-label={`Seed ${seed}`}
              variant="figureSmall"
              align="center"
              style={{ minWidth: 20 }}
            >
              {seed}
            </AppText>
          )}
          <TeamAvatar userIds={playerIds} />
        </>
      }
      {...rowProps}
    />
  );
}
