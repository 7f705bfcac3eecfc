import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { TeamAvatar } from '../../../components/players/TeamAvatar';
import { Footer } from '../../../components/screen/Footer';
import { useTeamName } from '../../../hooks/users';

/** Children are the buttons. */
interface ActionFooterProps extends PropsWithChildren {
  playerIds: string[];
  formatTitle: (teamName: string) => string;
  detail: string;
}

/** A footer that says what is open between the viewer and `playerIds`, above the actions on it. */
export function ActionFooter({ playerIds, formatTitle, detail, children }: ActionFooterProps): ReactElement {
  const teamName = useTeamName(playerIds, { isShort: true });

  return (
    <Footer>
      <Row accessible gap={10}>
        <TeamAvatar userIds={playerIds} />
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {formatTitle(teamName)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </Column>
      </Row>
      <Row gap={10}>{children}</Row>
    </Footer>
  );
}
