import { MINUTE_MS } from '@crosscourt/domain';

import { useServices } from '../context/ServicesContext';
import type { CalendarEvent } from '../device/types';
import { showToast } from '../utils/feedback';

/** Matches and sessions have a start but no end. */
const EVENT_DURATION_MS = 90 * MINUTE_MS;

/** Returns a function that opens the system's event dialog for an upcoming match or session. */
export function useAddToCalendar(): (event: Omit<CalendarEvent, 'end'>) => void {
  const { calendar } = useServices();

  return function addToCalendar(event) {
    calendar.openEventDialog({ ...event, end: event.start + EVENT_DURATION_MS }).then(
      (result) => {
        if (result === 'denied')
          showToast('error', 'Allow calendar access for Crosscourt in your phone’s settings.');
      },
      () => showToast('error', 'Your calendar couldn’t be opened.'),
    );
  };
}
