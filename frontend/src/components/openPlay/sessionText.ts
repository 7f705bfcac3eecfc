import {
  countOpenSlots,
  formatCount,
  MAX_RATING,
  MIN_RATING,
  type OpenSession,
  type SessionLevelRange,
} from '@crosscourt/domain';

/** "3.0–4.0", or "Any" for the whole scale. */
export function formatLevelRange({ minLevel, maxLevel }: SessionLevelRange): string {
  const isWholeScale = minLevel === MIN_RATING && maxLevel === MAX_RATING;
  return isWholeScale ? 'Any' : `${minLevel.toFixed(1)}–${maxLevel.toFixed(1)}`;
}

/** "2 spots left" or "Full". */
export function formatAvailability(session: OpenSession): string {
  const openSlotCount = countOpenSlots(session);
  return openSlotCount > 0 ? `${formatCount(openSlotCount, 'spot')} left` : 'Full';
}
