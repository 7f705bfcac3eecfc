import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { MainStack } from './MainStack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useIsThreadInView } from './useIsThreadInView';
import { useOpenLink } from './useOpenLink';
import type { PendingLink } from './usePendingLink';
import { useReminders } from '../hooks/agenda/useReminders';
import { useAutomaticHealthSync } from '../hooks/health/useAutomaticHealthSync';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { usePushDelivery } from '../hooks/usePushDelivery';

/** Work that continues whichever screen is in view. As a sibling of the stack, it never renders a screen again. */
function BackgroundTasks(): null {
  usePushDelivery(useIsThreadInView());
  useReminders();
  useAutomaticHealthSync();
  useOfflinePrefetch();
  return null;
}

function PendingLinkOpener({ link, clearLink }: PendingLink): null {
  const openLink = useOpenLink();
  const openPendingLink = useEffectEvent(() => {
    if (!link) return;
    clearLink();
    openLink(link);
  });

  useEffect(() => openPendingLink(), [link]);
  return null;
}

export function MainNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const [isReady, setIsReady] = useState(false);

  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <MainStack />
      <BackgroundTasks />
      {isReady && <PendingLinkOpener {...pendingLink} />}
    </ThemedNavigationContainer>
  );
}
