import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { ActivitySummary } from '../activities';
import { calculateSum, type Instant, splitIntoChunks } from '../common';
import { collectByKey } from './collectByKey';
import { calculateMatchRecord, type WinLossRecord } from './records';

const DAYS_PER_WEEK = 7;

export interface MonthlyRecord extends WinLossRecord {
  monthStart: Instant;
}

/** Groups `summaries` by the local midnight that starts their day. */
export function groupActivitiesByDay(summaries: readonly ActivitySummary[]): Map<Instant, ActivitySummary[]> {
  return collectByKey(summaries, ({ start }) => startOfDay(start).getTime());
}

/** Groups `summaries` by the local midnight that starts their month. */
export function groupActivitiesByMonth(
  summaries: readonly ActivitySummary[],
): Map<Instant, ActivitySummary[]> {
  return collectByKey(summaries, ({ start }) => startOfMonth(start).getTime());
}

/** Returns the summaries that start in the local month containing `instant`. */
export function selectActivitiesInMonth(
  summaries: readonly ActivitySummary[],
  instant: Instant,
): ActivitySummary[] {
  const monthStart = startOfMonth(instant).getTime();
  const monthEnd = endOfMonth(instant).getTime();
  return summaries.filter(({ start }) => start >= monthStart && start <= monthEnd);
}

/** Returns the total duration of `summaries`, without void matches and walkovers. */
export function calculateMinutesOnCourt(summaries: readonly ActivitySummary[]): number {
  return calculateSum(
    summaries
      .filter(({ status, match }) => status !== 'void' && match?.completion !== 'walkover')
      .map(({ durationMin }) => durationMin),
  );
}

/** Returns the record of each local month from `start` to `end`, oldest first, including months with no match. */
export function calculateMonthlyRecords(
  summaries: readonly ActivitySummary[],
  start: Instant,
  end: Instant,
): MonthlyRecord[] {
  const summariesByMonth = groupActivitiesByMonth(summaries);

  return eachMonthOfInterval({ start, end }).map((month) => {
    // Where daylight saving skips a midnight, the months after it are listed at 01:00.
    const monthStart = startOfMonth(month).getTime();
    return { monthStart, ...calculateMatchRecord(summariesByMonth.get(monthStart) ?? []) };
  });
}

/**
 * Returns the local month containing `instant` as rows of seven midnights, padded with null.
 * `firstWeekdayIndex` is 0 for a week that starts on Sunday and 1 for Monday.
 */
export function buildMonthGrid(instant: Instant, firstWeekdayIndex: number): (Instant | null)[][] {
  const monthStart = startOfMonth(instant);
  const days = eachDayOfInterval({ start: monthStart, end: endOfMonth(instant) });
  const leadingCellCount = (monthStart.getDay() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const cellCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;

  const cells = Array.from(
    { length: cellCount },
    (_, index) => days[index - leadingCellCount]?.getTime() ?? null,
  );
  return splitIntoChunks(cells, DAYS_PER_WEEK);
}
