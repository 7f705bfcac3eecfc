import type { Instant, Sport } from '../common';
import type { WinLossRecord } from '../stats';

export const COACH_QUESTION_KINDS = ['typed', 'review', 'plan'] as const;
export type CoachQuestionKind = (typeof COACH_QUESTION_KINDS)[number];

interface CoachMessageFields {
  id: string;
  userId: string;
  text: string;
  opponentId: string | null;
  createdAt: Instant;
}

export interface CoachQuestion extends CoachMessageFields {
  role: 'user';
  kind: CoachQuestionKind;
  /** The sport of the next meeting with the opponent. If null, the server infers it. */
  sport: Sport | null;
}

/** How the player compared with an opponent in one sport when the question was asked. */
export interface CoachMatchup {
  sport: Sport;
  opponentRating: number | null;
  headToHead: WinLossRecord;
  /** Null unless both players have a rating in `sport`. */
  winChancePercent: number | null;
}

export interface CoachReply extends CoachMessageFields {
  role: 'assistant';
  status: 'streaming' | 'complete' | 'failed';
  /** Starts at 1 and is incremented by each retry. Only the latest attempt may write the reply. */
  attemptNumber: number;
  updatedAt: Instant;
  matchup: CoachMatchup | null;
  /** How many notes and activities the request held. */
  noteCount: number;
  activityCount: number;
}

/** Stored at `users/{userId}/coachMessages/{id}`. */
export type CoachMessage = CoachQuestion | CoachReply;
