import {
  findPlayerLadderEntry,
  formatCount,
  getLadderPosition,
  type Ladder,
  type LadderEntry,
} from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDiscipline, formatEntryCount } from './ladderText';
import { OrdinalFigure } from './OrdinalFigure';
import { useUserId } from '../../context/AccountContext';
import { useTeamName } from '../../hooks/users';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { SportIcon } from '../artwork/SportIcon';
import { HeroCard } from '../HeroCard';
import { Column, Row } from '../Layout';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';

function LeaderTag({ entry }: { entry: LadderEntry }): ReactElement {
  return (
    <Tag tone="onFill" icon="trophy" label={`Top: ${useTeamName(entry.playerIds, { isShort: true })}`} />
  );
}

export function LadderCard({ ladder }: { ladder: Ladder }): ReactElement {
  const { id: ladderId, name, sport, openChallenges } = ladder;
  const navigation = useNavigation();
  const ownEntry = findPlayerLadderEntry(ladder, useUserId());
  const [leader] = ladder.entries;

  function openLadder(): void {
    navigation.navigate('Ladder', { ladderId });
  }

  if (!ladder.active) {
    return (
      <ListCard>
        <ListRow
          leading={<SportIcon sport={sport} />}
          title={name}
          subtitle={joinDetails(formatDiscipline(ladder), formatEntryCount(ladder))}
          trailing={<Tag label="Closed" tone="neutral" />}
          onPress={openLadder}
        />
      </ListCard>
    );
  }
  return (
    <HeroCard sport={sport} onPress={openLadder}>
      <Row>
        <Column gap={4} isFlexible>
          <AppText variant="label" color="onFillMuted">
            {formatDiscipline(ladder)}
          </AppText>
          <AppText variant="heroTitle" color="onFill" numberOfLines={2}>
            {name}
          </AppText>
          <AppText color="onFillMuted">
            {joinDetails(formatEntryCount(ladder), ownEntry ? 'you’re in' : 'open to join')}
          </AppText>
        </Column>
        {ownEntry && <OrdinalFigure position={getLadderPosition(ladder, ownEntry.id)} />}
      </Row>
      {leader && (
        <Row gap={6} canWrap>
          <LeaderTag entry={leader} />
          {openChallenges.length > 0 && (
            <Tag tone="onFill" icon="flash" label={formatCount(openChallenges.length, 'open challenge')} />
          )}
        </Row>
      )}
    </HeroCard>
  );
}
