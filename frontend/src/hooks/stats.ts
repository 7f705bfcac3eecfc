import {
  calculateSportStats,
  type Instant,
  type Sport,
  type SportStats,
  type StatsPeriod,
} from '@crosscourt/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';

import { useActivityHistory } from './activities';
import type { QueryState } from './useLiveQuery';
import { useNow } from './useNow';

/** Returns the local midnight that started today. */
export function useTodayStart(): Instant {
  return startOfDay(useNow()).getTime();
}

/** Follows the viewer's statistics. `data` is null if they have no activity in `sport`. */
export function useSportStats(sport: Sport, period: StatsPeriod): QueryState<SportStats | null> {
  const { data: history, error, refetch } = useActivityHistory();
  const todayStart = useTodayStart();

  const data = useMemo(
    () => history && calculateSportStats(history, { sport, period, now: todayStart }),
    [history, sport, period, todayStart],
  );
  return { data, error, refetch };
}
