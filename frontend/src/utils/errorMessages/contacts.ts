import type { ContactErrorCode } from '@crosscourt/domain';

export const contactErrorMessages: Record<ContactErrorCode, string> = {};
