import { DAY_MS, HOUR_MS, type Instant, SPORT_NAMES } from '@crosscourt/domain';

import type { Agenda, PendingRequest, UpcomingMatch } from './types';
import type { Reminder } from '../../device/types';
import { formatTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

const START_LEAD_TIME_MS = 2 * HOUR_MS;
const PLAY_BY_LEAD_TIME_MS = DAY_MS;
const ANSWER_LEAD_TIME_MS = 12 * HOUR_MS;

function buildMatchReminders({ sport, label, start, place, playBy, link }: UpcomingMatch): Reminder[] {
  const reminders: Reminder[] = [];
  if (start !== null) {
    reminders.push({
      time: start - START_LEAD_TIME_MS,
      title: `${SPORT_NAMES[sport]} at ${formatTime(start)}`,
      body: joinDetails(label, place),
      link,
    });
  }
  if (playBy !== null) {
    reminders.push({
      time: playBy - PLAY_BY_LEAD_TIME_MS,
      title: label,
      body: 'One day left to play your match and record the score.',
      link,
    });
  }
  return reminders;
}

function buildRequestReminders({ deadline, detail, link }: PendingRequest): Reminder[] {
  return deadline === null
    ? []
    : [{ time: deadline - ANSWER_LEAD_TIME_MS, title: '12 hours left to answer', body: detail, link }];
}

/** Returns the reminders for `agenda` that are due after `now`. */
export function buildReminders({ upcomingMatches, requests }: Agenda, now: Instant): Reminder[] {
  return [...upcomingMatches.flatMap(buildMatchReminders), ...requests.flatMap(buildRequestReminders)].filter(
    ({ time }) => time > now,
  );
}
