import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { terminate } from 'firebase/firestore';

import { connectEmulators } from '../../../dev/connectEmulators';
import { LOOPBACK_HOST } from '../../../dev/environment';
import { App } from '../../../frontend/src/App';
import { createFakeDevice } from '../../fakes/fakeDevice';
import { TEST_PASSWORD } from '../server';

configure({ asyncUtilTimeout: 15_000 });

// The Firestore emulator occasionally corrupts a gRPC listen stream ("Received message larger than max"),
// after which the SDK's Node build waits a minute before it reconnects.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

let runningFirebase = null;

/** Ends the app as the system would. What it stored on the phone stays. */
export async function killApp() {
  cleanup();
  if (!runningFirebase) return;

  await terminate(runningFirebase.firestore);
  await deleteApp(runningFirebase.auth.app);
  runningFirebase = null;
}

// Snapshots arrive from a real server at any time, so updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await killApp();
  await AsyncStorage.clear();
});

/**
 * Renders the real `App` against the emulators. With `player` it is signed in, and with `link` it starts
 * from that link. `services` replaces fakes of the device.
 */
export async function launchApp({ player, link, isOnline = true, services = {} } = {}) {
  const firebase = connectEmulators({ host: LOOPBACK_HOST });
  runningFirebase = firebase;
  if (player) await signInWithEmailAndPassword(firebase.auth, player.email, TEST_PASSWORD);

  const device = createFakeDevice({ isOnline, initialLink: link });
  const appServices = { ...device.services, firebase, ...services };
  render(<App services={appServices} />);
  if (player && !link) await screen.findByLabelText('Home tab');

  return {
    services: appServices,
    setOnline: (isNowOnline) => act(() => device.setOnline(isNowOnline)),
    openLink: (appLink) => act(() => device.openLink(appLink)),
  };
}
