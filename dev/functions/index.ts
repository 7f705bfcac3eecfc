import { initializeApp } from 'firebase-admin/app';

import { devBackendServices } from './services';
import { createFunctions } from '../../backend/src/createFunctions';

initializeApp();

// The emulator fires no schedules, so `npm run dev` calls `processDeadlines` on a timer instead.
export const { runCommand, requestSignInCode, verifySignInCode, askCoach, photo, link } = createFunctions(
  () => devBackendServices,
);
