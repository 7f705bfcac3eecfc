import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from './types';

/** From this version, as on Android, the event dialog needs no calendar permission. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export const deviceCalendarService: CalendarService = {
  async openEventDialog({ title, start, end, location, notes }) {
    if (
      Platform.OS === 'ios' &&
      Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
    ) {
      const { granted } = await requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }

    await createEventInCalendarAsync({
      title,
      startDate: new Date(start),
      endDate: new Date(end),
      location,
      notes,
    });
    return 'closed';
  },
};
