import { formatCount, type Instant, type Ladder, type LadderSettings, SPORT_NAMES } from '@crosscourt/domain';
import { format as formatInstant } from 'date-fns/format';

/** "14 Jan", for a row with no room for the weekday. */
export function formatShortDate(instant: Instant): string {
  return formatInstant(instant, 'd MMM');
}

/** "Tennis singles". */
export function formatDiscipline({ sport, format }: Pick<LadderSettings, 'sport' | 'format'>): string {
  return `${SPORT_NAMES[sport]} ${format}`;
}

/** "15 players" or "6 pairs". */
export function formatEntryCount({ entries, format }: Ladder): string {
  return formatCount(entries.length, format === 'singles' ? 'player' : 'pair');
}
