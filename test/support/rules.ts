import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';

let environment;

// The emulator has already loaded firestore.rules for this project.
beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client that is signed in as `userId`, or signed out if it is null. */
export function getClientFirestore(userId, authTimeSeconds = Math.floor(Date.now() / 1000)) {
  const context =
    userId === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId, { auth_time: authTimeSeconds });
  return context.firestore();
}

/** Writes `documents`, keyed by path, without applying the rules. */
export function writeDocuments(documents) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)));
  });
}

/** Resolves to true if the rules allow `request`, and to false if they deny it. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
