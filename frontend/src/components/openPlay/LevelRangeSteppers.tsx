import { MAX_RATING, MIN_RATING, type SessionLevelRange } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { ListCard } from '../ListCard';
import { getLevelName } from '../ratings/levelDescriptions';
import { StepperRow } from '../StepperRow';

const LEVEL_STEP = 0.5;

export const ANY_LEVEL_RANGE: SessionLevelRange = { minLevel: MIN_RATING, maxLevel: MAX_RATING };

/** Returns one step either side of the step nearest to `rating`, or the whole scale if there is no rating. */
export function getLevelRangeAround(rating: number | undefined): SessionLevelRange {
  if (rating === undefined) return ANY_LEVEL_RANGE;

  const nearestLevel = Math.round(rating / LEVEL_STEP) * LEVEL_STEP;
  return {
    minLevel: Math.max(MIN_RATING, nearestLevel - LEVEL_STEP),
    maxLevel: Math.min(MAX_RATING, nearestLevel + LEVEL_STEP),
  };
}

interface LevelRangeSteppersProps {
  range: SessionLevelRange;
  onChange: (range: SessionLevelRange) => void;
}

export function LevelRangeSteppers({
  range: { minLevel, maxLevel },
  onChange,
}: LevelRangeSteppersProps): ReactElement {
  const scaleProps = {
    minimum: MIN_RATING,
    maximum: MAX_RATING,
    step: LEVEL_STEP,
    formatValue: (level: number) => level.toFixed(1),
  };

  return (
    <ListCard>
      <StepperRow
        {...scaleProps}
        title="Lowest level"
        subtitle={getLevelName(minLevel)}
        value={minLevel}
        onChange={(level) => onChange({ minLevel: level, maxLevel: Math.max(level, maxLevel) })}
      />
      <StepperRow
        {...scaleProps}
        title="Highest level"
        subtitle={getLevelName(maxLevel)}
        value={maxLevel}
        onChange={(level) => onChange({ minLevel: Math.min(level, minLevel), maxLevel: level })}
      />
    </ListCard>
  );
}
