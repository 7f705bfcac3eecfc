export const SESSION_LIMITS = {
  minSlotCount: 2,
  maxSlotCount: 16,
  weekCount: 12,
  waitlistLength: 100,
  invitationCount: 100,
  requestCount: 100,
} as const;
