import type { OpenPlayErrorCode } from '@crosscourt/domain';

export const openPlayErrorMessages: Record<OpenPlayErrorCode, string> = {};
