import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from './types';

export const deviceNetworkStatus: NetworkStatus = {
  // `isConnected` is null while the status is unknown.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
