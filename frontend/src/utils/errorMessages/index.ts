import { DomainError, type ErrorCode } from '@crosscourt/domain';

import { accountErrorMessages } from './account';
import { activityErrorMessages } from './activities';
import { authErrorMessages } from './auth';
import { coachErrorMessages } from './coach';
import { commonErrorMessages } from './common';
import { contactErrorMessages } from './contacts';
import { feedErrorMessages } from './feed';
import { groupErrorMessages } from './groups';
import { ladderErrorMessages } from './ladders';
import { messageErrorMessages } from './messages';
import { openPlayErrorMessages } from './openPlay';
import { tournamentErrorMessages } from './tournaments';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  ...accountErrorMessages,
  ...activityErrorMessages,
  ...authErrorMessages,
  ...coachErrorMessages,
  ...commonErrorMessages,
  ...contactErrorMessages,
  ...feedErrorMessages,
  ...groupErrorMessages,
  ...ladderErrorMessages,
  ...messageErrorMessages,
  ...openPlayErrorMessages,
  ...tournamentErrorMessages,
};

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof DomainError ? error.code : null;
}

/** Returns the player-facing text for a stored or thrown rejection. */
export function getRejectionMessage({ code, details }: Pick<DomainError, 'code' | 'details'>): string {
  // A newer server can send a code that this version of the app does not know.
  return details.userMessage ?? ERROR_MESSAGES[code] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** Returns the player-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof DomainError ? getRejectionMessage(error) : UNEXPECTED_ERROR_MESSAGE;
}
