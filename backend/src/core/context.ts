import type { Instant } from '@crosscourt/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Collections } from './collections';
import type { CoachClient } from '../coach/coachClient';
import type { Mailer } from '../mail/mailer';

/** What an entry point hands in. */
export interface BackendServices {
  mailer: Mailer;
  coachClient: CoachClient;
  /** URL under which the HTTP functions are served, without a trailing slash. */
  functionsBaseUrl: string;
  supportEmail: string;
}

export interface ServerContext extends BackendServices {
  auth: Auth;
  firestore: Firestore;
  collections: Collections;
  now: Instant;
}

export interface Caller {
  userId: string;
  /** The `auth_time` claim of the caller's ID token. */
  authTimeSeconds: number;
}

export interface CommandContext extends ServerContext, Caller {}

/** Firestore requires every read of a transaction to precede its first write. */
export interface TransactionContext extends ServerContext {
  transaction: Transaction;
}

/** Runs `operation` in a Firestore transaction. Contention makes Firestore call it more than once. */
export function runTransaction<Context extends ServerContext, Result>(
  context: Context,
  operation: (context: Context & TransactionContext) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction((transaction) => operation({ ...context, transaction }));
}
