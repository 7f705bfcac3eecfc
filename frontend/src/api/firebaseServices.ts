import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, getReactNativePersistence, initializeAuth, type Persistence } from 'firebase/auth';
import {
  type Firestore,
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
} from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsRegion?: string;
  /** Where the sign-in is kept across restarts. The default is the phone's storage. */
  persistence?: Persistence;
  appName?: string;
}

export function createFirebaseServices({
  options,
  functionsRegion,
  persistence = getReactNativePersistence(AsyncStorage),
  appName,
}: FirebaseSettings): FirebaseServices {
  const app = initializeApp(options, appName);
  // The LRU collector keeps resume tokens, so returning to a screen reads only what has changed.
  const localCache = memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() });

  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { localCache }),
    functions: getFunctions(app, functionsRegion),
  };
}
