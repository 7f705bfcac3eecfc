import { createRequiredContext } from './createRequiredContext';

export type PasswordPromptReason = 'forgotten' | 'replaced';

/** Sets whether a new password is offered once the sign-in in progress has completed. */
export const [PasswordPromptContext, useSetPasswordPromptReason] =
  createRequiredContext<(reason: PasswordPromptReason | null) => void>('PasswordPromptContext');
