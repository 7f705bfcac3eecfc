import type { Sport } from '@crosscourt/domain';

// STARTER
export function CoachReminderCard(_props: { opponentIds: string[]; sport: Sport }): null {
  return null;
}
