import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { PORTS, PROJECT_ID } from './environment';
import {
  createFirebaseServices,
  type FirebaseServices,
  type FirebaseSettings,
} from '../frontend/src/api/firebaseServices';

interface EmulatorSettings extends Pick<FirebaseSettings, 'persistence' | 'appName'> {
  host: string;
  /** Replaces the default ports, to route the client through a proxy. */
  ports?: Pick<typeof PORTS, 'auth' | 'firestore' | 'functions'>;
}

/** Returns the app's Firebase services, connected to the emulators on `host`. */
export function connectEmulators({ host, ports = PORTS, ...settings }: EmulatorSettings): FirebaseServices {
  const firebase = createFirebaseServices({
    ...settings,
    options: { projectId: PROJECT_ID, apiKey: 'demo-key' },
  });

  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
