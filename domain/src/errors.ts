import type { AccountErrorCode } from './account/errors';
import type { ActivityErrorCode } from './activities/errors';
import type { AuthErrorCode } from './auth';
import type { CoachErrorCode } from './coach/errors';
import type { DailyLimitName } from './common';
import type { ContactErrorCode } from './contacts/errors';
import type { FeedErrorCode } from './feed/errors';
import type { GroupErrorCode } from './groups/errors';
import type { LadderErrorCode } from './ladders/errors';
import type { MessageErrorCode } from './messages/errors';
import type { OpenPlayErrorCode } from './openPlay/errors';
import type { TournamentErrorCode } from './tournaments/errors';

export type CommonErrorCode =
  | 'unauthenticated'
  | 'permission_denied'
  | 'not_found'
  | 'invalid_input'
  | 'not_group_member'
  | 'not_group_admin'
  | 'player_unavailable'
  | 'level_required'
  | `daily_limit_${DailyLimitName}`
  | 'offline'
  | 'unreachable';

export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | ActivityErrorCode
  | AuthErrorCode
  | CoachErrorCode
  | ContactErrorCode
  | FeedErrorCode
  | GroupErrorCode
  | LadderErrorCode
  | MessageErrorCode
  | OpenPlayErrorCode
  | TournamentErrorCode;

export interface ErrorDetails {
  /** For `invalid_input`: the schema's message. */
  userMessage?: string;
  /** For `duplicate_match`: the match that already exists. */
  activityId?: string;
}

/** An expected failure. `message` is for developers; the app chooses the player's text from `code`. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'DomainError';
  }
}
