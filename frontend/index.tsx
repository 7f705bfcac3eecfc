import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { createFirebaseServices } from './src/api/firebaseServices';
import { App } from './src/App';
import type { Services } from './src/context/ServicesContext';
import { deviceServices } from './src/device/deviceServices';
import { deviceHealthSources } from './src/device/health/deviceHealthSources';
import { NativeSessionMap } from './src/device/map/NativeSessionMap';
import { createDevicePushService } from './src/device/pushService';
import { releaseSettings } from './src/releaseSettings';

const services: Services = {
  ...deviceServices,
  firebase: createFirebaseServices(releaseSettings.firebase),
  linkBaseUrl: releaseSettings.linkBaseUrl,
  push: createDevicePushService(),
  healthSources: deviceHealthSources,
  // Android's map crashes without an API key.
  SessionMap: Platform.OS === 'android' && !releaseSettings.hasAndroidMapsKey ? null : NativeSessionMap,
};

void preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
