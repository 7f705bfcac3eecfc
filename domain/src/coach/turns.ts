import { getCoachReplyId, isCoachReplyStreaming } from './replies';
import type { CoachMessage, CoachQuestion, CoachReply } from './types';
import { type Instant, sortByKey } from '../common';

export interface CoachTurn {
  question: CoachQuestion;
  reply: CoachReply | null;
}

export type CoachTurnStatus = 'typing' | 'complete' | 'failed';

/** What the phone knows about the replies that it is waiting for. */
export interface CoachChatState {
  isOnline: boolean;
  /** True once nothing has been sent or received for `COACH_STALL_TIMEOUT_MS`. */
  isStalled: boolean;
  /** The question that this phone sent last, unless that call failed. */
  awaitedQuestionId: string | null;
  /** The latest `updatedAt` of any reply. It replaces the phone's clock, which may be wrong. */
  serverTime: Instant;
}

/** Pairs each question in `messages` with its reply, newest first. A reply without its question is omitted. */
export function buildCoachTurns(messages: readonly CoachMessage[]): CoachTurn[] {
  const questions = messages.filter((message) => message.role === 'user');
  const replies = messages.filter((message) => message.role === 'assistant');
  const repliesById = new Map(replies.map((reply) => [reply.id, reply]));

  return sortByKey(questions, ({ createdAt }) => -createdAt).map((question) => ({
    question,
    reply: repliesById.get(getCoachReplyId(question.id)) ?? null,
  }));
}

export function getCoachTurnStatus({ question, reply }: CoachTurn, state: CoachChatState): CoachTurnStatus {
  if (reply?.status === 'complete') return 'complete';
  if (!state.isOnline || state.isStalled) return 'failed';

  const isStreaming = reply !== null && isCoachReplyStreaming(reply, state.serverTime);
  return isStreaming || question.id === state.awaitedQuestionId ? 'typing' : 'failed';
}
