import { DomainError, type ErrorCode } from '@crosscourt/domain';

import { applyTimeout } from '../utils/applyTimeout';

const FIREBASE_ERROR_CODES: Record<string, ErrorCode> = {
  'permission-denied': 'permission_denied',
  'functions/unauthenticated': 'unauthenticated',
  // Production answers with the first of these three, and the emulator with the other two.
  'auth/invalid-credential': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/email-already-in-use': 'email_in_use',
  'auth/too-many-requests': 'too_many_sign_in_attempts',
};

interface FirebaseFailure {
  code?: string;
  message?: string;
  /** Set by the backend's callables. */
  details?: Pick<DomainError, 'code' | 'details'>;
}

/** Converts what the Firebase SDK throws. A failure that is not recognized counts as `unreachable`. */
export function convertFirebaseError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;

  const { code = '', message = 'request failed', details } = Object(error) as FirebaseFailure;
  if (details?.code) return new DomainError(details.code, message, details.details);
  return new DomainError(FIREBASE_ERROR_CODES[code] ?? 'unreachable', message);
}

/** Awaits a Firebase call with a timeout, and rejects with a `DomainError` only. */
export async function awaitRequest<Result>(request: Promise<Result>, timeoutMs?: number): Promise<Result> {
  try {
    return await applyTimeout(request, timeoutMs);
  } catch (error) {
    throw convertFirebaseError(error);
  }
}
