import { sortByKey, truncateText } from '../common';
import type { Note } from '../notes';

export const COACH_NOTE_COUNT = 50;

/** Characters of notes in one request. Some servers silently cut a prompt that exceeds their context. */
const MAX_TOTAL_NOTE_LENGTH = 24_000;

export type CoachNote = Pick<Note, 'title' | 'body' | 'tags'>;

/** Returns the newest notes by `ownerId` on `opponentId` that fit in a request. The last may be shortened. */
export function selectCoachNotes(notes: readonly Note[], ownerId: string, opponentId: string): CoachNote[] {
  const opponentNotes = notes.filter((note) => note.ownerId === ownerId && note.playerId === opponentId);
  const newestNotes = sortByKey(opponentNotes, ({ updatedAt }) => -updatedAt).slice(0, COACH_NOTE_COUNT);

  const selectedNotes: CoachNote[] = [];
  let remainingLength = MAX_TOTAL_NOTE_LENGTH;
  for (const { title, body, tags } of newestNotes) {
    remainingLength -= title.length + tags.join('').length;
    if (remainingLength <= 0) break;

    selectedNotes.push({ title, body: truncateText(body, remainingLength), tags });
    remainingLength -= body.length;
  }
  return selectedNotes;
}
