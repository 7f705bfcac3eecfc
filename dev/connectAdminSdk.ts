import { Agent } from 'node:http';

import { type App, initializeApp } from 'firebase-admin/app';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './environment';

/** Initializes the Admin SDK of this process against the emulators. */
export function connectAdminSdk(): App {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  });
  // A pooled connection can go stale while a test file loads, and the next Auth request would then fail.
  return initializeApp({ projectId: PROJECT_ID, httpAgent: new Agent({ keepAlive: false }) });
}
