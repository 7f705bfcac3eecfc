import { type AppLink, parseLinkUrl } from '@crosscourt/domain';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

export interface PendingLink {
  link: AppLink | null;
  clearLink: () => void;
}

/** Holds a link from a URL or a tapped notification through sign-in and Onboarding, until it is opened. */
export function usePendingLink(): PendingLink {
  const { incomingLinks, push, linkBaseUrl } = useServices();
  const [link, setLink] = useState<AppLink | null>(null);

  useEffect(
    () =>
      incomingLinks.subscribe((url) =>
        setLink((currentLink) => parseLinkUrl(url, linkBaseUrl) ?? currentLink),
      ),
    [incomingLinks, linkBaseUrl],
  );

  useEffect(
    () =>
      push.onMessage((message) => {
        if (message.isOpened) setLink(message.link);
      }),
    [push],
  );

  return { link, clearLink: () => setLink(null) };
}
