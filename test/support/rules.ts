import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';

const CURRENT_TIME_SECONDS = Math.floor(Date.now() / 1000);

/** Without `rules`, the project keeps those that the emulator has loaded. */
export function createRulesEnvironment(projectId = PROJECT_ID, rules = undefined) {
  const clients = {};
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
  });
  afterAll(() => environment.cleanup());

  function createClient(userId, authTimeSeconds) {
    const context =
      userId === null
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, { auth_time: authTimeSeconds });
    return context.firestore();
  }

  return {
    /** Returns a client that is signed in as `userId`, or signed out if it is null. */
    getClientFirestore: (userId, authTimeSeconds = CURRENT_TIME_SECONDS) =>
      (clients[`${userId}/${authTimeSeconds}`] ??= createClient(userId, authTimeSeconds)),

    /** Writes `documents`, keyed by path, without applying the rules. */
    writeDocuments: (documents) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore();
        await Promise.all(
          Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
        );
      }),
  };
}

export const { getClientFirestore } = createRulesEnvironment();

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
