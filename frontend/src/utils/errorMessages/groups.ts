import type { GroupErrorCode } from '@crosscourt/domain';

export const groupErrorMessages: Record<GroupErrorCode, string> = {};
