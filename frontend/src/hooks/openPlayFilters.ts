import type { Instant, SessionLevelFilter, Sport } from '@crosscourt/domain';
import { addDays } from 'date-fns/addDays';
import { nextMonday } from 'date-fns/nextMonday';
import { startOfDay } from 'date-fns/startOfDay';

import type { StartRange } from '../api/openPlay';

export type DatePreset = 'today' | 'tomorrow' | 'weekend' | 'week' | 'month' | 'any';

export interface SessionFilters {
  sport: Sport | null;
  /** A preset, or an instant on the chosen day. */
  date: DatePreset | Instant;
  /** In the viewer's distance unit; null for any distance. */
  maxDistance: number | null;
  level: SessionLevelFilter;
}

export const DEFAULT_SESSION_FILTERS: SessionFilters = {
  sport: null,
  date: 'month',
  maxDistance: 25,
  level: 'any',
};

export const CLEARED_SESSION_FILTERS: SessionFilters = {
  sport: null,
  date: 'any',
  maxDistance: null,
  level: 'any',
};

function getDayRange(firstDay: Date | Instant, dayCount: number): StartRange {
  const from = startOfDay(firstDay);
  return { from: from.getTime(), until: addDays(from, dayCount).getTime() };
}

/** Returns whole local days, so that the listener stays the same all day. */
export function getStartRange(date: SessionFilters['date'], now: Instant): StartRange {
  switch (date) {
    case 'today':
      return getDayRange(now, 1);
    case 'tomorrow':
      return getDayRange(addDays(now, 1), 1);
    case 'weekend':
      return getDayRange(addDays(nextMonday(now), -2), 2);
    case 'week':
      return getDayRange(now, 7);
    case 'month':
      return getDayRange(now, 30);
    case 'any':
      return { from: startOfDay(now).getTime(), until: Number.MAX_SAFE_INTEGER };
    default:
      return getDayRange(date, 1);
  }
}
