import { z } from 'zod';

import { idSchema } from '../common';
import { sessionDetailsSchema, sessionWeekCountSchema } from './schemas';

/** Leaves room within `idSchema` for the suffix of a later week and the prefix of the thread id. */
const MAX_NEW_SESSION_ID_LENGTH = 100;
const MAX_TIME_ZONE_LENGTH = 64;

const sessionInput = z.object({ sessionId: idSchema });
const sessionPlayerInput = sessionInput.extend({ userId: idSchema });

export const openPlayCommands = {
  createSession: {
    input: z.object({
      sessionId: idSchema.max(MAX_NEW_SESSION_ID_LENGTH),
      details: sessionDetailsSchema,
      weekCount: sessionWeekCountSchema,
      /** The IANA zone in which later weeks keep the local time of the first. */
      timeZone: z.string().min(1).max(MAX_TIME_ZONE_LENGTH),
    }),
  },
  /** Edits one date. */
  updateSession: { input: sessionInput.extend({ details: sessionDetailsSchema }) },
  cancelSession: { input: sessionInput.extend({ scope: z.enum(['this_date', 'this_and_later']) }) },
  joinSession: { input: sessionInput, output: z.object({ isWaitlisted: z.boolean() }) },
  /** Also leaves the waitlist, withdraws a level request and declines an invitation. */
  leaveSession: { input: sessionInput },
  inviteToSession: { input: sessionPlayerInput },
  requestToJoinSession: { input: sessionInput },
  approveSessionRequest: { input: sessionPlayerInput },
  declineSessionRequest: { input: sessionPlayerInput },
};
