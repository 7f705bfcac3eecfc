import { DomainError } from '@crosscourt/domain';
import type { CollectionReference } from 'firebase-admin/firestore';

import { getCollection } from './collections';
import type { CommandContext, ServerContext } from './context';

/** Stored at `accountStates/{userId}`. The security rules read the same fields. */
export interface AccountState {
  /** ID tokens with an earlier `auth_time` are refused. */
  revokedAtSeconds?: number;
  isDeleted?: boolean;
  /** True from the start of an account deletion until its last step. */
  isDeletionPending?: boolean;
}

export function getAccountStates({ firestore }: ServerContext): CollectionReference<AccountState> {
  return getCollection(firestore, 'accountStates');
}

/** An ID token outlives revocation and deletion by up to an hour, and callables do not check either. */
export async function assertActiveCaller(context: CommandContext): Promise<void> {
  const snapshot = await getAccountStates(context).doc(context.userId).get();
  const { isDeleted = false, revokedAtSeconds = 0 } = snapshot.data() ?? {};

  if (isDeleted || context.authTimeSeconds < revokedAtSeconds) {
    throw new DomainError('unauthenticated', `token of user ${context.userId} is revoked`);
  }
}
