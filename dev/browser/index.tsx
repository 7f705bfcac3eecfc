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

// A phone draws neither scrollbars nor an outline around a focused field.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>*{scrollbar-width:none}input,textarea{outline:none}</style>',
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
