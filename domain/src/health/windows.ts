import type { ActivitySummary } from '../activities';
import { getActivityEnd } from '../activities/duplicates';
import { DAY_MS, type Instant, sortByKey } from '../common';
import type { HealthWindow, SyncableActivity } from './types';

/** Health Connect serves 30 days of history without an additional permission. */
export const HEALTH_SYNC_DAY_COUNT = 30;

/** A watch can deliver its samples to the phone days after recording them. */
const LATE_SAMPLE_ALLOWANCE_MS = 3 * DAY_MS;

export function getHealthWindow({ start, durationMin }: Omit<SyncableActivity, 'id'>): HealthWindow {
  return { start, end: getActivityEnd({ start, durationMin }) };
}

/** Returns the share of `sample`, from 0 to 1, that lies in `window`. The window excludes its end. */
export function calculateOverlapShare(sample: HealthWindow, window: HealthWindow): number {
  if (sample.end <= sample.start) return sample.start >= window.start && sample.start < window.end ? 1 : 0;

  const overlapMs = Math.min(sample.end, window.end) - Math.max(sample.start, window.start);
  return Math.max(0, overlapMs) / (sample.end - sample.start);
}

/** Returns the activities that a sync reads, newest first. A null `lastSuccessAt` selects the full range. */
export function selectActivitiesToSync(
  summaries: readonly ActivitySummary[],
  lastSuccessAt: Instant | null,
  now: Instant,
): ActivitySummary[] {
  const earliestStart = Math.max(
    now - HEALTH_SYNC_DAY_COUNT * DAY_MS,
    (lastSuccessAt ?? 0) - LATE_SAMPLE_ALLOWANCE_MS,
  );
  const selectedSummaries = summaries.filter(
    ({ start, status }) => start >= earliestStart && status !== 'void',
  );
  return sortByKey(selectedSummaries, ({ start }) => -start);
}
