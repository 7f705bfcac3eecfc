import {
  formatRating,
  formatScore,
  getRatingDifference,
  isProvisional,
  type MatchSummary,
  PROVISIONAL_MATCH_COUNT,
  type RatingChange,
  type RatingHistoryEntry,
  type Sport,
  SPORT_NAMES,
  type SportRating,
  type SportStats,
} from '@crosscourt/domain';
import { selectionAsync } from 'expo-haptics';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { FormStrip } from './FormStrip';
import { RatingChart } from './RatingChart';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { RatingDifferenceTag } from '../../components/ratings/RatingDifferenceTag';
import { Tag } from '../../components/Tag';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTeamName } from '../../hooks/users';
import { formatDate } from '../../utils/formatDates';

function getOverallChange(history: readonly RatingHistoryEntry[]): RatingChange | undefined {
  const firstEntry = history[0];
  const lastEntry = history.at(-1);
  return firstEntry && lastEntry && { before: firstEntry.before, after: lastEntry.after };
}

function SelectedMatch({ match }: { match: MatchSummary }): ReactElement {
  const opponentName = useTeamName(match.opponentIds, { isShort: true });

  return (
    <Column gap={2} isFlexible>
      <AppText variant="captionStrong" align="right" numberOfLines={1}>
        {match.isWin ? `Beat ${opponentName}` : `Lost to ${opponentName}`}
      </AppText>
      <AppText variant="caption" color="textMuted" align="right" numberOfLines={1}>
        {formatScore(match)}
      </AppText>
    </Column>
  );
}

/** Children go below the chart. */
interface RatingCardProps extends PropsWithChildren {
  sport: Sport;
  sportRating: SportRating;
  stats: SportStats;
}

/** The current rating and form. While the chart is scrubbed, it shows the match under the finger instead. */
export function RatingCard({
  sport,
  sportRating,
  stats: { ratingHistory, form },
  children,
}: RatingCardProps): ReactElement {
  const isCompact = useIsCompact();
  const [selection, setSelection] = useState<{ history: RatingHistoryEntry[]; index: number | null }>();

  // A screen reader's selection has no release event, so it ends when the history changes.
  const selectedIndex = selection?.history === ratingHistory ? selection.index : null;
  const selectedEntry = selectedIndex === null ? undefined : ratingHistory[selectedIndex];
  const change = selectedEntry ?? getOverallChange(ratingHistory);

  function selectIndex(index: number | null): void {
    if (index === selectedIndex) return;
    if (index !== null) void selectionAsync();
    setSelection({ history: ratingHistory, index });
  }

  return (
    <Card style={{ gap: 8 }}>
      <Row gap={8} justify="space-between">
        <Column accessible gap={0} style={{ flexShrink: 1 }}>
          <AppText variant="label" color={selectedEntry ? 'link' : 'textMuted'}>
            {selectedEntry ? formatDate(selectedEntry.confirmedAt) : `${SPORT_NAMES[sport]} rating`}
          </AppText>
          <Row gap={6} canWrap style={{ rowGap: 0 }}>
            <AppText variant={isCompact ? 'figureLarge' : 'figureDisplay'}>
              {formatRating(selectedEntry?.after ?? sportRating.rating)}
            </AppText>
            {change && <RatingDifferenceTag difference={getRatingDifference(change)} />}
          </Row>
        </Column>
        {selectedEntry ? <SelectedMatch match={selectedEntry.match} /> : <FormStrip form={form} />}
      </Row>
      {isProvisional(sportRating) && (
        <Row accessible gap={8} canWrap>
          <Tag label="Provisional" tone="warning" />
          <AppText variant="caption" color="textMuted">
            {`${sportRating.matchesCounted} of ${PROVISIONAL_MATCH_COUNT} rated matches`}
          </AppText>
        </Row>
      )}
      <RatingChart
        history={ratingHistory}
        currentRating={sportRating.rating}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      {children}
    </Card>
  );
}
