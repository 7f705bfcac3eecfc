import {
  formatCount,
  formatOrdinal,
  formatRating,
  getRatingDifference,
  type LadderChange,
  type MatchActivity,
  type RatingChange,
} from '@crosscourt/domain';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { AnimatedRating } from '../../../components/ratings/AnimatedRating';
import {
  describeRatingDifference,
  RatingDifferenceTag,
} from '../../../components/ratings/RatingDifferenceTag';
import { Tag } from '../../../components/Tag';
import { useUserId } from '../../../context/AccountContext';
import { joinDetails } from '../../../utils/joinDetails';
import { useProjectedRatingChange } from '../useProjectedRatingChange';

function Tile({
  label,
  accessibilityLabel,
  children,
}: PropsWithChildren<{ label: string; accessibilityLabel: string }>): ReactElement {
  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      style={{ flex: 1, gap: 0, paddingVertical: 12, paddingHorizontal: 14 }}
    >
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <Row gap={6} canWrap style={{ rowGap: 0 }}>
        {children}
      </Row>
    </Card>
  );
}

/** Holds the old rating until the match is confirmed, so that it then counts to the new one. */
function RatingTile({ change, isConfirmed }: { change: RatingChange; isConfirmed: boolean }): ReactElement {
  const difference = getRatingDifference(change);
  const description = `${isConfirmed ? 'Rating' : 'Rating once confirmed'} ${formatRating(change.after)}, ${describeRatingDifference(difference)}`;

  return (
    <Tile label="Rating" accessibilityLabel={description}>
      <AnimatedRating variant="figureLarge" rating={isConfirmed ? change.after : change.before} />
      {isConfirmed ? (
        <RatingDifferenceTag difference={difference} />
      ) : (
        <Tag tone="neutral" label={`→ ${formatRating(change.after)} once confirmed`} />
      )}
    </Tile>
  );
}

function LadderTile({
  change: { positionBefore, positionAfter, points },
}: {
  change: LadderChange;
}): ReactElement {
  const positionGain = positionBefore - positionAfter;
  const movement = positionGain !== 0 && `${positionGain > 0 ? '▲' : '▼'} ${Math.abs(positionGain)}`;

  return (
    <Tile
      label="Ladder"
      accessibilityLabel={`Ladder position ${positionAfter}, was ${positionBefore}, plus ${formatCount(points, 'point')}`}
    >
      <AppText variant="figureLarge">{formatOrdinal(positionAfter)}</AppText>
      <Tag
        tone={positionGain < 0 ? 'danger' : 'success'}
        label={joinDetails(movement, `+${formatCount(points, 'pt')}`)}
      />
    </Tile>
  );
}

/** What the match did, or will do, to the viewer's rating and ladder position. */
export function MatchOutcomeTiles({
  activity: { status, sport, match },
}: {
  activity: MatchActivity;
}): ReactElement | null {
  const userId = useUserId();
  const projectedChange = useProjectedRatingChange(match, sport);

  const isConfirmed = status === 'confirmed';
  const ratingChange = isConfirmed ? match.ratingChanges[userId] : projectedChange;
  const ladderChange = match.ladderChanges[userId];
  if (status === 'void' || !(ratingChange ?? ladderChange)) return null;

  return (
    <Row align="stretch">
      {ratingChange && <RatingTile change={ratingChange} isConfirmed={isConfirmed} />}
      {ladderChange && <LadderTile change={ladderChange} />}
    </Row>
  );
}
