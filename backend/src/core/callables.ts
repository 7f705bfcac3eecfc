import { DomainError } from '@crosscourt/domain';
import { type CallableRequest, HttpsError } from 'firebase-functions/https';

import type { Caller } from './context';
import { logError } from './logging';

export function getCaller({ auth }: CallableRequest<unknown>): Caller {
  if (!auth) throw new DomainError('unauthenticated', 'request has no ID token');
  return { userId: auth.uid, authTimeSeconds: auth.token.auth_time };
}

/** Sends a `DomainError` to the app in `details`, and hides every other error behind `internal`. */
export async function translateErrors<Result>(
  functionName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof DomainError) {
      throw new HttpsError('failed-precondition', error.message, {
        code: error.code,
        details: error.details,
      });
    }
    logError('callable failed', error, { functionName });
    throw new HttpsError('internal', `${functionName} failed`);
  }
}
