import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { reconnectFirestore } from '../api/firestore';
import { useServices } from '../context/ServicesContext';

function subscribeToOnlineStatus(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}

/** Reports the device's network and foreground status to TanStack Query, which the rest of the app reads. */
export function useDeviceStatusBinding(): void {
  const { network, firebase } = useServices();

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline && !onlineManager.isOnline()) void reconnectFirestore(firebase);
        onlineManager.setOnline(isOnline);
      }),
    [network, firebase],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
