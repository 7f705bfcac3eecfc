import { formatLinkUrl } from '@crosscourt/domain';
import { View } from 'react-native';

import { createFakePushService } from '../../dev/fakes/fakePushService';

export const LINK_BASE_URL = 'https://crosscourt.test/link';

function createEventSource(initialValue) {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (initialValue !== undefined) listener(initialValue);
      return () => listeners.delete(listener);
    },
    emitValue: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function FakeDateTimePicker({ onChange }) {
  return <View aria-label="Date and time" onValueChange={onChange} />;
}

export function createFakeDevice({ isOnline, initialLink }) {
  const network = createEventSource(isOnline);
  const incomingLinks = createEventSource(initialLink && formatLinkUrl(initialLink, LINK_BASE_URL));

  return {
    setOnline: network.emitValue,
    openLink: (link) => incomingLinks.emitValue(formatLinkUrl(link, LINK_BASE_URL)),
    services: {
      linkBaseUrl: LINK_BASE_URL,
      incomingLinks,
      network,
      push: createFakePushService(),
      healthSources: [],
      location: { getPosition: jest.fn(async () => ({ status: 'denied', canAskAgain: true })) },
      sharing: {
        shareText: jest.fn(async () => {}),
        shareJsonFile: jest.fn(async () => {}),
        deleteSharedFiles: jest.fn(),
        shareViewImage: jest.fn(async () => {}),
      },
      calendar: { openEventDialog: jest.fn(async () => 'closed') },
      photoPicker: { pickPhoto: jest.fn(async () => null) },
      DateTimePicker: FakeDateTimePicker,
      SessionMap: null,
    },
  };
}
