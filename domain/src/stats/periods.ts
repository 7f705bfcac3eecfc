import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Instant } from '../common';

export type StatsPeriod = '30_days' | '90_days' | '1_year' | 'all';

export const STATS_PERIOD_NAMES: Record<StatsPeriod, string> = {
  '30_days': '30 days',
  '90_days': '90 days',
  '1_year': '1 year',
  all: 'All',
};

const PERIOD_DAY_COUNTS = { '30_days': 30, '90_days': 90, '1_year': 365 };

/** Returns the local midnight at which `period` starts. The day of `now` is the period's last day. */
export function getStatsPeriodStart(period: StatsPeriod, now: Instant): Instant {
  return period === 'all' ? 0 : startOfDay(subDays(now, PERIOD_DAY_COUNTS[period] - 1)).getTime();
}
