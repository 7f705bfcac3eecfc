import { addEventListener, getInitialURL } from 'expo-linking';

import type { IncomingLinks } from './types';

export const deviceIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    void getInitialURL().then((url) => {
      if (url !== null) listener(url);
    });

    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
