import type { AccountErrorCode } from '@crosscourt/domain';

export const accountErrorMessages: Record<AccountErrorCode, string> = {
  recent_sign_in_required: 'That took a while, so please confirm it’s you again.',
};
