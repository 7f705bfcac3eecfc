import type { ActivitySummary, ActivityType, HealthSummary } from '../activities';
import { calculateMean, calculateSum, type Instant, type Sport } from '../common';
import { calculateMinutesOnCourt, calculateMonthlyRecords, type MonthlyRecord } from './calendar';
import { getStatsPeriodStart, type StatsPeriod } from './periods';
import { findBestPartner, findToughestRival, type PlayerRecord } from './playerRecords';
import { buildRatingHistory, type RatingHistoryEntry } from './ratingHistory';
import {
  calculateDecidingSetRecord,
  calculateFirstSetRecords,
  calculateForm,
  calculateMatchRecord,
  type FirstSetRecords,
  type FormResult,
  type WinLossRecord,
} from './records';

interface SummaryWithHealth extends ActivitySummary {
  health: HealthSummary | null;
}

export interface SportStats {
  ratingHistory: RatingHistoryEntry[];
  record: WinLossRecord;
  unconfirmedMatchCount: number;
  form: FormResult[];
  monthlyRecords: MonthlyRecord[];
  minutesByType: Record<ActivityType, number>;
  /** Beats per minute, weighted by the duration of each activity. */
  averageHeartRate: number | null;
  /** Kilocalories per activity that has any. */
  averageCalories: number | null;
  decidingSetRecord: WinLossRecord;
  firstSetRecords: FirstSetRecords;
  bestPartner: PlayerRecord | null;
  toughestRival: PlayerRecord | null;
}

function calculateMinutesByType(summaries: readonly ActivitySummary[]): Record<ActivityType, number> {
  function calculateMinutes(type: ActivityType): number {
    return calculateMinutesOnCourt(summaries.filter((summary) => summary.type === type));
  }

  return {
    match: calculateMinutes('match'),
    practice: calculateMinutes('practice'),
    lesson: calculateMinutes('lesson'),
    rally: calculateMinutes('rally'),
  };
}

function calculateAverageHeartRate(summaries: readonly SummaryWithHealth[]): number | null {
  const measurements = summaries.flatMap(({ health, durationMin }) =>
    health?.averageHeartRate ? [{ beatCount: health.averageHeartRate * durationMin, durationMin }] : [],
  );
  if (measurements.length === 0) return null;

  const totalBeatCount = calculateSum(measurements.map(({ beatCount }) => beatCount));
  return Math.round(totalBeatCount / calculateSum(measurements.map(({ durationMin }) => durationMin)));
}

function calculateAverageCalories(summaries: readonly SummaryWithHealth[]): number | null {
  const values = summaries.flatMap(({ health }) => health?.calories ?? []);
  return values.length === 0 ? null : Math.round(calculateMean(values));
}

/** Returns the statistics of `sport` in `period`, or null if `history` has no activity of that sport at all. */
export function calculateSportStats(
  history: readonly SummaryWithHealth[],
  { sport, period, now }: { sport: Sport; period: StatsPeriod; now: Instant },
): SportStats | null {
  const sportHistory = history.filter((summary) => summary.sport === sport && summary.status !== 'void');
  if (sportHistory.length === 0) return null;

  const periodStart = getStatsPeriodStart(period, now);
  const summaries = sportHistory.filter(({ start }) => start >= periodStart);
  const earliestStart = summaries.reduce((earliest, { start }) => Math.min(earliest, start), now);

  return {
    ratingHistory: buildRatingHistory(sportHistory).filter(({ confirmedAt }) => confirmedAt >= periodStart),
    record: calculateMatchRecord(summaries),
    unconfirmedMatchCount: summaries.filter(({ match, status }) => match && status !== 'confirmed').length,
    form: calculateForm(summaries),
    monthlyRecords: calculateMonthlyRecords(summaries, period === 'all' ? earliestStart : periodStart, now),
    minutesByType: calculateMinutesByType(summaries),
    averageHeartRate: calculateAverageHeartRate(summaries),
    averageCalories: calculateAverageCalories(summaries),
    decidingSetRecord: calculateDecidingSetRecord(summaries),
    firstSetRecords: calculateFirstSetRecords(summaries),
    bestPartner: findBestPartner(summaries),
    toughestRival: findToughestRival(summaries),
  };
}
