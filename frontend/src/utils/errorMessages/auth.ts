import type { AuthErrorCode } from '@crosscourt/domain';

export const authErrorMessages: Record<AuthErrorCode, string> = {
  code_wrong: 'That code isn’t right. Check the latest e-mail and try again.',
  code_expired: 'That code has expired. Send a new one.',
  code_locked: 'That code is locked after five wrong tries. Send a new one.',
  code_resend_too_soon: 'We’ve just sent you a code. You can ask for another in a minute.',
  too_many_codes: 'Too many codes: the limit is 5 an hour and 10 a day. Try later, or use a password.',
  email_not_sent: 'We couldn’t send the e-mail. Check the address and try again.',
  wrong_credentials: 'That e-mail and password don’t match an account.',
  email_in_use: 'This address already has an account. Sign in instead.',
  too_many_sign_in_attempts: 'Too many tries. Wait a few minutes, or sign in with a code.',
};
