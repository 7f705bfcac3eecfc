import {
  countOpenSlots,
  formatCount,
  isWholeLevelScale,
  type OpenSession,
  type SessionLevelRange,
} from '@crosscourt/domain';

/** "3.0–4.0", or "Any" for the whole scale. */
export function formatLevelRange(range: SessionLevelRange): string {
  return isWholeLevelScale(range) ? 'Any' : `${range.minLevel.toFixed(1)}–${range.maxLevel.toFixed(1)}`;
}

/** "2 spots left" or "Full". */
export function formatAvailability(session: OpenSession): string {
  const openSlotCount = countOpenSlots(session);
  return openSlotCount > 0 ? `${formatCount(openSlotCount, 'spot')} left` : 'Full';
}
