import { countSetsWon, formatRating, getPlayerSide, getRatingDifference } from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { formatRatingDifference } from '../../../components/ratings/RatingDifferenceTag';
import { Tag } from '../../../components/Tag';
import { useUserId } from '../../../context/AccountContext';
import { joinDetails } from '../../../utils/joinDetails';
import { useProjectedRatingChange } from '../useProjectedRatingChange';
import { useSideNames } from '../useSideNames';
import { getFormOutcome } from './formSchema';
import type { ActivityFormValues } from './formValues';

/** What a win and a loss are worth; once the score is complete, the result and the new rating. */
export function RatingAtStake({ values }: { values: ActivityFormValues }): ReactElement {
  const { sport, lineup, completion, isExcludedFromRating } = values;
  const sideNames = useSideNames(lineup);
  const isViewerPlaying = getPlayerSide(lineup, useUserId()) !== null;
  const winChange = useProjectedRatingChange(
    { ...lineup, completion, isExcludedFromRating, winner: 'A' },
    sport,
  );
  const lossChange = useProjectedRatingChange(
    { ...lineup, completion, isExcludedFromRating, winner: 'B' },
    sport,
  );
  const outcome = getFormOutcome(values);

  if (!outcome) {
    const hint =
      winChange && lossChange
        ? `Win ${formatRatingDifference(getRatingDifference(winChange))} · lose ${formatRatingDifference(getRatingDifference(lossChange))}`
        : 'Over 11? Tap a box and type it.';
    return (
      <AppText variant="caption" color="textMuted" isFlexible>
        {hint}
      </AppText>
    );
  }
  if (!isViewerPlaying) return <Tag label={`Winner: ${sideNames[outcome.winner]}`} />;

  const isWin = outcome.winner === 'A';
  const setsWon = countSetsWon(outcome.sets);
  const change = isWin ? winChange : lossChange;
  const label = joinDetails(
    clsx(isWin ? 'You win' : 'You lose', completion === 'completed' && `${setsWon.a}–${setsWon.b}`),
    change && `rating ${formatRating(change.before)} → ${formatRating(change.after)}`,
  );
  return <Tag label={label} tone={isWin ? 'success' : 'neutral'} />;
}
