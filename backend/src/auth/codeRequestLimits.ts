import { DAY_MS, DomainError, HOUR_MS, type Instant, SIGN_IN_CODE_RESEND_DELAY_MS } from '@crosscourt/domain';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';

import { calculateHash } from './signInCodes';
import { getCollection } from '../core/collections';
import type { ServerContext, TransactionContext } from '../core/context';
import { getDocument } from '../core/documents';

const MAX_CODES_PER_EMAIL_PER_HOUR = 5;
const MAX_CODES_PER_EMAIL_PER_DAY = 10;
/** High enough for a club whose members sign up together on one Wi-Fi network. */
const MAX_CODES_PER_CLIENT_PER_HOUR = 100;

interface CodeRequestLog {
  requestTimes: Instant[];
  /** Read by the TTL policy. */
  expiresAt: Date;
}

/** `requester` is an e-mail address or a client's IP address. */
export function getCodeRequestLogRef(
  { firestore }: ServerContext,
  requester: string,
): DocumentReference<CodeRequestLog> {
  return getCollection<CodeRequestLog>(firestore, 'codeRequests').doc(calculateHash(requester));
}

function filterRecent(requestTimes: Instant[], now: Instant, windowMs: number): Instant[] {
  return requestTimes.filter((requestTime) => requestTime > now - windowMs);
}

/** Records a code request at `context.now`, or throws if it exceeds a limit. */
export async function recordCodeRequest(
  context: TransactionContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { transaction, now } = context;
  const emailLogRef = getCodeRequestLogRef(context, email);
  const clientLogRef = getCodeRequestLogRef(context, clientAddress);
  const [emailLog, clientLog] = await Promise.all([
    getDocument(transaction, emailLogRef),
    getDocument(transaction, clientLogRef),
  ]);

  const emailTimes = filterRecent(emailLog?.requestTimes ?? [], now, DAY_MS);
  const clientTimes = filterRecent(clientLog?.requestTimes ?? [], now, HOUR_MS);

  if (filterRecent(emailTimes, now, SIGN_IN_CODE_RESEND_DELAY_MS).length > 0) {
    throw new DomainError('code_resend_too_soon', 'previous code is younger than the resend delay');
  }
  if (
    filterRecent(emailTimes, now, HOUR_MS).length >= MAX_CODES_PER_EMAIL_PER_HOUR ||
    emailTimes.length >= MAX_CODES_PER_EMAIL_PER_DAY ||
    clientTimes.length >= MAX_CODES_PER_CLIENT_PER_HOUR
  ) {
    throw new DomainError('too_many_codes', 'code request limit reached');
  }

  transaction.set(emailLogRef, { requestTimes: [...emailTimes, now], expiresAt: new Date(now + DAY_MS) });
  transaction.set(clientLogRef, { requestTimes: [...clientTimes, now], expiresAt: new Date(now + HOUR_MS) });
}

/** Removes the request recorded at `context.now` from the limits of `email`. */
export async function cancelCodeRequest(context: ServerContext, email: string): Promise<void> {
  await getCodeRequestLogRef(context, email).update({ requestTimes: FieldValue.arrayRemove(context.now) });
}
