export const LIMITS = {
  nameLength: 120,
  messageLength: 4000,
  noteBodyLength: 20_000,
  noteTagCount: 20,
  setCount: 5,
  setScore: 99,
  durationMinutes: 24 * 60,
  groupMemberCount: 2000,
  ladderEntryCount: 500,
  eliminationEntryCount: 128,
  roundRobinEntryCount: 16,
  pendingMatchCountPerPlayer: 20,
  photoByteCount: 200_000,
} as const;

/** Maximum uses per player per UTC day. `outreach` counts new threads, contact requests and invitations. */
export const DAILY_LIMITS = {
  coach_question: 50,
  outreach: 100,
  wrong_invite_code: 30,
  report: 20,
} as const;

export type DailyLimitName = keyof typeof DAILY_LIMITS;
