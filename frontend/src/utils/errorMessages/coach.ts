import type { CoachErrorCode } from '@crosscourt/domain';

export const coachErrorMessages: Record<CoachErrorCode, string> = {};
