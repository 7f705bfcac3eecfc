import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix makes the Firebase CLI refuse to contact any real project. */
export const PROJECT_ID = 'demo-crosscourt';

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  smtp: 2525,
  phone: 8081,
  browser: 8082,
};

export const BROWSER_PREVIEW_URL = `http://localhost:${PORTS.browser}`;

export function getFunctionsBaseUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}
