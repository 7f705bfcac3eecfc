import { type AppLink, getDirectThreadId } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';

import type { RootRoutes } from './routes';
import { useUserId } from '../context/AccountContext';

/** Returns a function that tells whether `link` names the chat that the player is reading at that moment. */
export function useIsThreadInView(): (link: AppLink) => boolean {
  const navigation = useNavigation();
  const viewerId = useUserId();

  return function isThreadInView(link) {
    const topRoute = navigation.getState()?.routes.at(-1);
    if (link.type !== 'thread' || topRoute?.name !== 'Thread' || !focusManager.isFocused()) return false;

    const params = topRoute.params as RootRoutes['Thread'];
    return link.id === ('threadId' in params ? params.threadId : getDirectThreadId(viewerId, params.userId));
  };
}
