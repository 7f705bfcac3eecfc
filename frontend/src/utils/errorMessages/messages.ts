import type { MessageErrorCode } from '@crosscourt/domain';

export const messageErrorMessages: Record<MessageErrorCode, string> = {};
