import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { TournamentSettings } from './types';
import type { Instant } from '../common';

/** Returns local midnight of a yyyy-MM-dd date. `Date.parse` would return UTC midnight, a day early in the west. */
export function parseTournamentDate(calendarDate: string): Instant {
  return parseISO(calendarDate).getTime();
}

/** Returns the local calendar date of `instant` as yyyy-MM-dd. */
export function getTournamentDate(instant: Instant): string {
  return format(instant, 'yyyy-MM-dd');
}

/** "9 Jan", "9–10 Jan" or "30 Jan – 2 Feb", with the year if it is not that of `now`. */
export function formatTournamentDates(
  { startDate, endDate }: Pick<TournamentSettings, 'startDate' | 'endDate'>,
  now: Instant,
): string {
  const start = parseTournamentDate(startDate);
  const end = parseTournamentDate(endDate);
  const endText = format(end, isSameYear(end, now) ? 'd MMM' : 'd MMM yyyy');

  if (startDate === endDate) return endText;
  return isSameMonth(start, end)
    ? `${format(start, 'd')}–${endText}`
    : `${format(start, 'd MMM')} – ${endText}`;
}
