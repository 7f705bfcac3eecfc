import type { CommandInput, CommandOutput } from '@crosscourt/domain';

import { consumeSignInCode } from '../auth/signInCodes';
import type { CommandContext } from '../core/context';

/** Unlike a sign-in by code this keeps the password, because the caller has shown that they hold both. */
export async function verifyEmail(
  context: CommandContext,
  { code }: CommandInput<'verifyEmail'>,
): Promise<CommandOutput<'verifyEmail'>> {
  const { auth, userId } = context;
  const { email = '' } = await auth.getUser(userId);
  await consumeSignInCode(context, email, code);

  await auth.updateUser(userId, { emailVerified: true });
  return { customToken: await auth.createCustomToken(userId) };
}
