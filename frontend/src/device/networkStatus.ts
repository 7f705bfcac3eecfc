import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from './types';

// Only `isConnected` is used. The reachability check would poll a Google host from every iPhone.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetworkStatus: NetworkStatus = {
  // `isConnected` is null while the status is unknown.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
