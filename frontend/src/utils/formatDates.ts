import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '@crosscourt/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { getCalendars } from 'expo-localization';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const UNAMBIGUOUS_DATE_RANGE_MS = 180 * DAY_MS;

export function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}

/** "18:30" or "6:30 PM", following the phone's clock format. */
export function formatTime(instant: Instant): string {
  return format(instant, is24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** "Sat 9 Jan", with the year where it would otherwise be ambiguous. */
export function formatDate(instant: Instant): string {
  const isYearImplied = isThisYear(instant) || Math.abs(instant - Date.now()) < UNAMBIGUOUS_DATE_RANGE_MS;
  return format(instant, isYearImplied ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan". */
export function formatDay(instant: Instant, now: Instant): string {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)] ?? formatDate(instant);
}

/** "Today, 18:30". */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "5 min", "30 h" or "3 d". */
export function formatInterval(intervalMs: number): string {
  if (intervalMs < HOUR_MS) return `${Math.max(1, Math.floor(intervalMs / MINUTE_MS))} min`;
  return intervalMs < 2 * DAY_MS
    ? `${Math.round(intervalMs / HOUR_MS)} h`
    : `${Math.round(intervalMs / DAY_MS)} d`;
}

/** "2 d left", or "time’s up" after `deadline`. */
export function formatTimeLeft(deadline: Instant, now: Instant): string {
  return deadline <= now ? 'time’s up' : `${formatInterval(deadline - now)} left`;
}

/** "Just now", "3 h ago", then the day. */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  if (now - instant < MINUTE_MS) return 'Just now';
  return now - instant < DAY_MS ? `${formatInterval(now - instant)} ago` : formatDay(instant, now);
}
