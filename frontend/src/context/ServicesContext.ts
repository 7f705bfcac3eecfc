import type { ComponentType } from 'react';

import { createRequiredContext } from './createRequiredContext';
import type { FirebaseServices } from '../api/firebaseServices';
import type { HealthSource } from '../device/health/types';
import type { SessionMapProps } from '../device/map/types';
import type {
  CalendarService,
  DateTimePickerProps,
  IncomingLinks,
  LocationService,
  NetworkStatus,
  PhotoPicker,
  PushService,
  SharingService,
} from '../device/types';

/** Everything that an entry point hands to `App`. */
export interface Services {
  firebase: FirebaseServices;
  /** Prefix of the links that are shared outside the app, without a trailing slash. */
  linkBaseUrl: string;
  incomingLinks: IncomingLinks;
  network: NetworkStatus;
  push: PushService;
  healthSources: HealthSource[];
  location: LocationService;
  sharing: SharingService;
  calendar: CalendarService;
  photoPicker: PhotoPicker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in an Android build that has no maps key. */
  SessionMap: ComponentType<SessionMapProps> | null;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
