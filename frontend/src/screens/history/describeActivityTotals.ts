import { type ActivitySummary, calculateMinutesOnCourt, formatCount } from '@crosscourt/domain';

import { formatDuration } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

/** "3 activities · 4 h 30 min", or "No activities". */
export function describeActivityTotals(summaries: readonly ActivitySummary[]): string {
  if (summaries.length === 0) return 'No activities';

  const totalMinutes = calculateMinutesOnCourt(summaries);
  return joinDetails(
    formatCount(summaries.length, 'activity', 'activities'),
    totalMinutes > 0 && formatDuration(totalMinutes),
  );
}
