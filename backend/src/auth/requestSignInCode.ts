import {
  DomainError,
  parseInput,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeRequestSchema,
} from '@crosscourt/domain';

import { cancelCodeRequest, recordCodeRequest } from './codeRequestLimits';
import { createSignInCode } from './signInCodes';
import { runTransaction, type ServerContext } from '../core/context';
import { logError } from '../core/logging';

/** E-mails a sign-in code. No account is looked up, so known and unknown addresses get the same response. */
export async function requestSignInCode(
  serverContext: ServerContext,
  input: unknown,
  clientAddress: string,
): Promise<void> {
  const { email } = parseInput(signInCodeRequestSchema, input);

  const code = await runTransaction(serverContext, async (context) => {
    await recordCodeRequest(context, email, clientAddress);
    return createSignInCode(context, email);
  });

  try {
    await serverContext.mailer.sendEmail({
      to: email,
      subject: `${code} is your Crosscourt code`,
      text:
        `Your Crosscourt code is ${code}.\n\n` +
        `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this e-mail.`,
    });
  } catch (error) {
    logError('sign-in e-mail failed', error);
    // Otherwise Retry would be refused as a resend of a code that never arrived.
    await cancelCodeRequest(serverContext, email);
    throw new DomainError('email_not_sent', 'SMTP server did not accept the sign-in e-mail');
  }
}
