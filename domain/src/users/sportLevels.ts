import type { Instant } from '../common';
import { createSportRating, type SportRating } from '../ratings';
import type { SportLevel } from './commands';
import type { User } from './types';

export function canChangeLevel(sportRating: SportRating | undefined): boolean {
  return sportRating === undefined || sportRating.matchesCounted === 0;
}

/** Seeds `ratings` from self-rated levels. A sport with a counted match keeps its rating. */
export function applySportLevels(
  ratings: User['ratings'],
  sportLevels: SportLevel[],
  now: Instant,
): User['ratings'] {
  const updatedRatings = { ...ratings };
  for (const { sport, level } of sportLevels) {
    if (canChangeLevel(ratings[sport])) updatedRatings[sport] = createSportRating(level, now);
  }
  return updatedRatings;
}
