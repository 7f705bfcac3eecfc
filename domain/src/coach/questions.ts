import { z } from 'zod';

import { COACH_QUESTION_KINDS, type CoachQuestion } from './types';
import { idSchema, type Instant, messageTextSchema, sportSchema } from '../common';

export const COACH_REVIEW_MATCH_COUNT = 10;
export const COACH_REVIEW_PROMPT = `Review my last ${COACH_REVIEW_MATCH_COUNT} matches`;

/** The stored text of a plan. It holds no name, so a deleted opponent's name is not kept. */
export const COACH_PLAN_PROMPT = 'Give me a plan against this opponent';

/** Leaves room for the suffix of the reply's id. */
const MAX_QUESTION_ID_LENGTH = 100;

/** The input of the `askCoach` callable. A repeated `id` retries the question that was stored first. */
export const askCoachSchema = z
  .object({
    id: idSchema.max(MAX_QUESTION_ID_LENGTH),
    kind: z.enum(COACH_QUESTION_KINDS),
    text: messageTextSchema.min(1, 'Type a question.'),
    opponentId: idSchema.nullable(),
    sport: sportSchema.nullable(),
  })
  .refine(({ kind, opponentId }) => kind !== 'plan' || opponentId !== null, 'Choose an opponent.');

export type AskCoachInput = z.output<typeof askCoachSchema>;

export function createCoachQuestion(input: AskCoachInput, userId: string, now: Instant): CoachQuestion {
  return { ...input, role: 'user', userId, createdAt: now };
}
