import type { CoachErrorCode } from '@crosscourt/domain';

export const coachErrorMessages: Record<CoachErrorCode, string> = {
  coach_consent_required: 'Agree to what the coach sees before you ask a question.',
  coach_unavailable: 'The coach couldn’t answer. Try again in a moment.',
};
