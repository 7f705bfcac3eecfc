import type { AccountErrorCode } from '@crosscourt/domain';

export const accountErrorMessages: Record<AccountErrorCode, string> = {};
