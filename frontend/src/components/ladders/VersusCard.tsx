import {
  formatOrdinal,
  getLadderEntryId,
  getLadderPosition,
  type Ladder,
  type MatchTeams,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useTeamName } from '../../hooks/users';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { TeamAvatar } from '../players/TeamAvatar';
import { Tag } from '../Tag';

const AVATAR_SIZE = 56;

function VersusSide({ ladder, playerIds }: { ladder: Ladder; playerIds: string[] }): ReactElement {
  const name = useTeamName(playerIds);
  const position = getLadderPosition(ladder, getLadderEntryId(playerIds));

  return (
    <Column accessible gap={6} align="center" isFlexible>
      <TeamAvatar userIds={playerIds} size={AVATAR_SIZE} />
      <AppText variant="bodyStrong" align="center" numberOfLines={2} style={{ maxWidth: '100%' }}>
        {name}
      </AppText>
      <Tag label={formatOrdinal(position)} tone="neutral" />
    </Column>
  );
}

/** The two entries of a challenge, with their current positions. */
export function VersusCard({ ladder, teamA, teamB }: MatchTeams & { ladder: Ladder }): ReactElement {
  return (
    <Card>
      <Row gap={4} align="flex-start">
        <VersusSide ladder={ladder} playerIds={teamA} />
        <AppText variant="figure" color="textMuted" style={{ marginTop: 12 }}>
          VS
        </AppText>
        <VersusSide ladder={ladder} playerIds={teamB} />
      </Row>
    </Card>
  );
}
