import { TZDate } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';

import type { Instant } from '../common';
import { DomainError } from '../errors';

/**
 * Returns `weekCount` starts, a week apart, at the same local time in the IANA zone `timeZone`.
 * Runs on the server only: Hermes lacks the Intl features that `TZDate` needs.
 */
export function getWeeklyStarts(firstStart: Instant, weekCount: number, timeZone: string): Instant[] {
  const firstDate = new TZDate(firstStart, timeZone);
  const laterStarts = Array.from({ length: weekCount - 1 }, (_, index) =>
    addWeeks(firstDate, index + 1).getTime(),
  );

  if (laterStarts.some(Number.isNaN)) {
    throw new DomainError('invalid_input', `timeZone "${timeZone}" is not an IANA time zone`);
  }
  return [firstStart, ...laterStarts];
}
