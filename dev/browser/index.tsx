import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { App } from '../../frontend/src/App';
import type { Services } from '../../frontend/src/context/ServicesContext';
import { devicePhotoPicker } from '../../frontend/src/device/photoPicker';
import { connectEmulators } from '../connectEmulators';
import { LOOPBACK_HOST } from '../environment';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import {
  createPreviewNetworkStatus,
  previewCalendarService,
  previewIncomingLinks,
  previewLocationService,
  previewSharingService,
} from './previewServices';
import { PreviewSessionMap } from './PreviewSessionMap';
import { createDemoHealthSources } from '../fakes/fakeHealthSource';
import { createFakePushService } from '../fakes/fakePushService';

// BottomSheetTextInput calls this on blur, and react-native-web does not implement it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// As on a phone: no scrollbars, no outline around a focused field, and a white thumb on a switch that is on.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>*{scrollbar-width:none}input,textarea{outline:none}div:has(+[role=switch]){background:#fff!important}</style>',
);

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;

const services: Services = {
  firebase: connectEmulators({
    host,
    persistence: browserLocalPersistence,
  }),
  linkBaseUrl: window.location.origin,
  incomingLinks: previewIncomingLinks,
  network: createPreviewNetworkStatus(host),
  push: createFakePushService(console.log),
  healthSources: createDemoHealthSources(),
  location: previewLocationService,
  sharing: previewSharingService,
  calendar: previewCalendarService,
  photoPicker: devicePhotoPicker,
  DateTimePicker: PreviewDateTimePicker,
  SessionMap: PreviewSessionMap,
};

registerRootComponent(() => <App services={services} />);
