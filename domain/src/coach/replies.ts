import type { CoachQuestion, CoachReply } from './types';
import { type Instant, SECOND_MS } from '../common';

/** A reply that makes no progress for this long has stalled, and a retry may replace it. */
export const COACH_STALL_TIMEOUT_MS = 45 * SECOND_MS;

const FREE_RETRY_COUNT = 3;

export function getCoachReplyId(questionId: string): string {
  return `${questionId}_reply`;
}

export function isCoachReplyStreaming(reply: CoachReply, now: Instant): boolean {
  return reply.status === 'streaming' && now - reply.updatedAt < COACH_STALL_TIMEOUT_MS;
}

/** Returns false if `previousReply` is complete or another call is still writing it. */
export function canStartCoachReply(previousReply: CoachReply | null, now: Instant): boolean {
  return (
    !previousReply || (previousReply.status !== 'complete' && !isCoachReplyStreaming(previousReply, now))
  );
}

/** The first retries do not count towards the daily limit. Later ones do, which bounds the cost of one question. */
export function isFreeCoachRetry({ attemptNumber }: CoachReply): boolean {
  return attemptNumber > 1 && attemptNumber <= 1 + FREE_RETRY_COUNT;
}

/** Returns the empty reply with which the next attempt at `question` starts. */
export function createCoachReply(
  question: CoachQuestion,
  previousReply: CoachReply | null,
  now: Instant,
): CoachReply {
  return {
    id: getCoachReplyId(question.id),
    userId: question.userId,
    role: 'assistant',
    text: '',
    opponentId: question.opponentId,
    // Ordering by `createdAt` keeps a reply directly after its question, however late the retry.
    createdAt: question.createdAt + 1,
    status: 'streaming',
    attemptNumber: (previousReply?.attemptNumber ?? 0) + 1,
    updatedAt: now,
    matchup: null,
    noteCount: 0,
    activityCount: 0,
  };
}
