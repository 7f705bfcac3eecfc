import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';

import { App } from '../../frontend/src/App';
import type { Services } from '../../frontend/src/context/ServicesContext';
import { deviceServices } from '../../frontend/src/device/deviceServices';
import { NativeSessionMap } from '../../frontend/src/device/map/NativeSessionMap';
import { connectEmulators } from '../connectEmulators';
import { LOOPBACK_HOST } from '../environment';
import { createDemoHealthSources } from '../fakes/fakeHealthSource';
import { createFakePushService } from '../fakes/fakePushService';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;

const services: Services = {
  ...deviceServices,
  firebase: connectEmulators({ host }),
  // Expo Go cannot own the app's scheme, so shared links use its own address.
  linkBaseUrl: createURL('link'),
  push: createFakePushService(console.log),
  healthSources: createDemoHealthSources(),
  SessionMap: NativeSessionMap,
};

registerRootComponent(() => <App services={services} />);
