import type { Instant } from '../common';

/** Stored at `users/{userId}/coachMessages/{id}`. */
export interface CoachMessage {
  id: string;
  userId: string;
  role: 'user' | 'assistant';
  text: string;
  opponentId: string | null;
  createdAt: Instant;
}
