import { z } from 'zod';

import { MINUTE_MS } from '../common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_DELAY_MS = MINUTE_MS;

const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(128, 'Use at most 128 characters.');

/** Returns the digits of a typed or pasted code. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .length(SIGN_IN_CODE_LENGTH, `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`);

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInCodeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export interface SignInCodeResult {
  customToken: string;
  /** True if the address was unverified, so that its password was replaced. */
  isPasswordReplaced: boolean;
}

export type AuthErrorCode =
  | 'code_wrong'
  | 'code_expired'
  | 'code_locked'
  | 'code_resend_too_soon'
  | 'too_many_codes'
  | 'email_not_sent'
  | 'wrong_credentials'
  | 'email_in_use'
  | 'too_many_sign_in_attempts';
