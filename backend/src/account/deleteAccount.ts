import { DomainError, MINUTE_MS, SECOND_MS } from '@crosscourt/domain';

import { eraseAccount } from './eraseAccount';
import { getAccountStates } from '../core/accountState';
import type { CommandContext } from '../core/context';
import { logError } from '../core/logging';

const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

export async function deleteAccount(context: CommandContext): Promise<void> {
  const { userId, authTimeSeconds, now } = context;
  if (now - authTimeSeconds * SECOND_MS > MAX_SIGN_IN_AGE_MS) {
    throw new DomainError(
      'recent_sign_in_required',
      `sign-in of user ${userId} is older than ${MAX_SIGN_IN_AGE_MS} ms`,
    );
  }

  await getAccountStates(context).doc(userId).set({ isDeleted: true, isDeletionPending: true });

  // From here the deletion cannot fail for the caller, because `processDeadlines` resumes it.
  await eraseAccount(context, userId).catch((error: unknown) =>
    logError('account erasure failed', error, { userId }),
  );
}
