export type CoachErrorCode = 'coach_consent_required' | 'coach_unavailable';
