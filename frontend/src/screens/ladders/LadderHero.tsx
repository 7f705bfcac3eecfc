import {
  findOpenChallenge,
  findPlayerLadderEntry,
  formatCount,
  formatOrdinal,
  getAwayUntil,
  getLadderPosition,
  type Instant,
  type Ladder,
  type LadderEntry,
} from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/HeroCard';
import { IconSquare } from '../../components/IconSquare';
import { formatEntryCount } from '../../components/ladders/ladderText';
import { OrdinalFigure } from '../../components/ladders/OrdinalFigure';
import { Column, Row } from '../../components/Layout';
import { useUserId } from '../../context/AccountContext';
import { useNow } from '../../hooks/useNow';
import { formatDate } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

function formatViewerStatus(ladder: Ladder, ownEntry: LadderEntry | undefined, now: Instant): string {
  if (!ladder.active) return 'Closed. These are the final standings.';
  if (!ownEntry) return `Join and start ${formatOrdinal(ladder.entries.length + 1)}`;

  const awayUntil = getAwayUntil(ownEntry, now);
  if (awayUntil !== null) return `You’re away until ${formatDate(awayUntil)}`;
  if (findOpenChallenge(ladder, ownEntry.id)) return 'You have an open challenge';

  const nearestPosition = getLadderPosition(ladder, ownEntry.id) - 1;
  const highestPosition = Math.max(1, nearestPosition + 1 - ladder.range);
  if (nearestPosition === 0) return 'You’re top of the ladder';
  return highestPosition === nearestPosition
    ? `You can challenge ${formatOrdinal(nearestPosition)}`
    : `You can challenge ${formatOrdinal(highestPosition)} to ${formatOrdinal(nearestPosition)}`;
}

export function LadderHero({ ladder }: { ladder: Ladder }): ReactElement {
  const now = useNow();
  const ownEntry = findPlayerLadderEntry(ladder, useUserId());

  return (
    <HeroCard sport={ladder.sport} style={{ paddingVertical: 14 }}>
      <Row accessible gap={16} style={{ minHeight: 62 }}>
        {ownEntry ? (
          <OrdinalFigure position={getLadderPosition(ladder, ownEntry.id)} />
        ) : (
          <IconSquare icon="podium" tone="accent" size={48} />
        )}
        <Column gap={0} isFlexible>
          <AppText variant="bodyStrong" color="onFill">
            {ownEntry
              ? joinDetails(`of ${ladder.entries.length}`, formatCount(ownEntry.points, 'point'))
              : formatEntryCount(ladder)}
          </AppText>
          <AppText variant="caption" color="onFillMuted">
            {formatViewerStatus(ladder, ownEntry, now)}
          </AppText>
        </Column>
      </Row>
    </HeroCard>
  );
}
