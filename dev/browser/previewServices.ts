import { captureRef } from 'react-native-view-shot';

import type {
  CalendarService,
  IncomingLinks,
  LocationService,
  NetworkStatus,
  SharingService,
} from '../../frontend/src/device/types';
import { showToast } from '../../frontend/src/utils/feedback';
import { PORTS } from '../environment';
import { DEMO_HOME_AREA } from '../seed/demoClub';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Opens the link in the address bar once, so that a reload starts on Home as a relaunch does. */
export const previewIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    function reportAddress(): void {
      listener(window.location.href);
      window.history.replaceState(null, '', '/');
    }

    reportAddress();
    window.addEventListener('popstate', reportAddress);
    return () => window.removeEventListener('popstate', reportAddress);
  },
};

/** Asks the emulator itself: `navigator.onLine` is false on a machine with no network, where loopback still works. */
export function createPreviewNetworkStatus(emulatorHost: string): NetworkStatus {
  return {
    subscribe(listener) {
      function reportStatus(): void {
        fetch(`http://${emulatorHost}:${PORTS.auth}`, { cache: 'no-store' }).then(
          () => listener(true),
          () => listener(false),
        );
      }

      const controller = new AbortController();
      window.addEventListener('online', reportStatus, { signal: controller.signal });
      window.addEventListener('offline', reportStatus, { signal: controller.signal });
      reportStatus();
      return () => controller.abort();
    },
  };
}

/** Places the browser beside the demo club, where the seeded sessions are. */
export const previewLocationService: LocationService = {
  getPosition: () =>
    Promise.resolve({
      status: 'available',
      coordinates: { lat: DEMO_HOME_AREA.lat, lng: DEMO_HOME_AREA.lng },
    }),
};

export const previewSharingService: SharingService = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('success', 'Copied. A phone opens its share sheet here.');
  },
  shareJsonFile(fileName, json) {
    downloadFile(fileName, URL.createObjectURL(new Blob([json], { type: 'application/json' })));
    return Promise.resolve();
  },
  deleteSharedFiles: () => undefined,
  async shareViewImage(view, size) {
    downloadFile('crosscourt.png', await captureRef(view, { ...size, format: 'png', result: 'data-uri' }));
  },
};

export const previewCalendarService: CalendarService = {
  openEventDialog({ title }) {
    showToast('success', `A phone opens its calendar here, with “${title}”.`);
    return Promise.resolve('closed');
  },
};
