import { randomBytes } from 'node:crypto';

import {
  DomainError,
  parseInput,
  SECOND_MS,
  type SignInCodeResult,
  signInCodeVerificationSchema,
} from '@crosscourt/domain';

import { consumeSignInCode } from './signInCodes';
import { getAccountStates } from '../core/accountState';
import type { ServerContext } from '../core/context';

/** Anyone can register an unverified address, so its password and sessions may belong to a stranger. */
async function revokeUnverifiedAccess(context: ServerContext, userId: string): Promise<void> {
  await context.auth.updateUser(userId, { password: randomBytes(32).toString('base64') });
  await context.auth.revokeRefreshTokens(userId);

  // Auth's own revocation time covers a password sign-in that completed after this request began.
  const { tokensValidAfterTime } = await context.auth.getUser(userId);
  if (!tokensValidAfterTime)
    throw new DomainError('unreachable', `user ${userId} has no tokensValidAfterTime`);
  const revokedAtSeconds = Date.parse(tokensValidAfterTime) / SECOND_MS;
  await getAccountStates(context).doc(userId).set({ revokedAtSeconds }, { merge: true });

  // Last, so that the next sign-in repeats an interrupted revocation.
  await context.auth.updateUser(userId, { emailVerified: true });
}

/** Exchanges a sign-in code for a custom token, and creates the account if the address is new. */
export async function verifySignInCode(context: ServerContext, input: unknown): Promise<SignInCodeResult> {
  const { email, code } = parseInput(signInCodeVerificationSchema, input);
  await consumeSignInCode(context, email, code);

  const { users } = await context.auth.getUsers([{ email }]);
  const authUser = users[0] ?? (await context.auth.createUser({ email, emailVerified: true }));
  if (!authUser.emailVerified) await revokeUnverifiedAccess(context, authUser.uid);

  return {
    customToken: await context.auth.createCustomToken(authUser.uid),
    isPasswordReplaced: !authUser.emailVerified,
  };
}
