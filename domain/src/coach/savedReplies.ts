import type { CoachReply } from './types';
import { type Instant, LIMITS } from '../common';
import { COACH_NOTE_TAG, type Note } from '../notes';

/** The note limits count UTF-16 code units, whereas `truncateText` counts code points. */
function truncateCodeUnits(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns the note that saves `reply`. It has the reply's id, so saving twice makes one note. */
export function createCoachNote(
  reply: CoachReply,
  { title, body }: Pick<Note, 'title' | 'body'>,
  now: Instant,
): Note {
  return {
    id: reply.id,
    ownerId: reply.userId,
    title: truncateCodeUnits(title.replace(/\s+/g, ' '), LIMITS.nameLength),
    body: truncateCodeUnits(body, LIMITS.noteBodyLength),
    tags: [COACH_NOTE_TAG],
    playerId: reply.opponentId,
    activityId: null,
    updatedAt: now,
  };
}
