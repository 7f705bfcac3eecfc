import { createHash, randomBytes, randomInt } from 'node:crypto';

import {
  type AuthErrorCode,
  DomainError,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@crosscourt/domain';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { getCollection } from '../core/collections';
import { runTransaction, type ServerContext, type TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

const MAX_FAILED_ATTEMPTS = 5;

interface SignInCodeRecord {
  salt: string;
  codeHash: string;
  failedAttemptCount: number;
  expiresAt: Timestamp;
}

export function calculateHash(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function getSignInCodeRef(
  { firestore }: ServerContext,
  email: string,
): DocumentReference<SignInCodeRecord> {
  return getCollection<SignInCodeRecord>(firestore, 'signInCodes').doc(calculateHash(email));
}

/** Replaces the code of `email` and returns the new one, of which only a salted hash is stored. */
export function createSignInCode(context: TransactionContext, email: string): string {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');

  context.transaction.set(getSignInCodeRef(context, email), {
    salt,
    codeHash: calculateHash(salt + code),
    failedAttemptCount: 0,
    expiresAt: Timestamp.fromMillis(context.now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

async function recordAttempt(
  context: TransactionContext,
  email: string,
  code: string,
): Promise<AuthErrorCode | null> {
  const codeRef = getSignInCodeRef(context, email);
  const record = await getDocument(context.transaction, codeRef);

  if (!record || record.expiresAt.toMillis() <= context.now) return 'code_expired';
  if (record.failedAttemptCount >= MAX_FAILED_ATTEMPTS) return 'code_locked';

  if (calculateHash(record.salt + code) === record.codeHash) {
    context.transaction.delete(codeRef);
    return null;
  }

  const failedAttemptCount = record.failedAttemptCount + 1;
  context.transaction.update(codeRef, { failedAttemptCount });
  return failedAttemptCount >= MAX_FAILED_ATTEMPTS ? 'code_locked' : 'code_wrong';
}

/** Uses up the code of `email`, or throws if `code` is wrong, expired or locked. */
export async function consumeSignInCode(
  serverContext: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  // Throwing inside the transaction would roll back the count of failed attempts.
  const errorCode = await runTransaction(serverContext, (context) => recordAttempt(context, email, code));
  if (errorCode) throw new DomainError(errorCode, `sign-in code refused: ${errorCode}`);
}
