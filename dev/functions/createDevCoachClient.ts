import type { CoachClient } from '../../backend/src/coach/coachClient';

// STARTER
export function createDevCoachClient(): CoachClient {
  return { async *streamReply() {} };
}
