import { deviceCalendarService } from './calendarService';
import { deviceIncomingLinks } from './incomingLinks';
import { deviceLocationService } from './locationService';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { deviceNetworkStatus } from './networkStatus';
import { devicePhotoPicker } from './photoPicker';
import { deviceSharingService } from './sharingService';
import type { Services } from '../context/ServicesContext';

/** The adapters that need no configuration, and that every phone entry point hands in. */
export const deviceServices = {
  incomingLinks: deviceIncomingLinks,
  network: deviceNetworkStatus,
  location: deviceLocationService,
  sharing: deviceSharingService,
  calendar: deviceCalendarService,
  photoPicker: devicePhotoPicker,
  DateTimePicker: NativeDateTimePicker,
} satisfies Partial<Services>;
