import type { Note } from './notes';
import { splitSentences } from './sentences';
import { COACH_NOTE_TAG } from './tags';
import { removeDuplicates, truncateText } from '../common';

const SUMMARY_SENTENCE_COUNT = 2;
const MAX_SENTENCE_LENGTH = 110;

export interface CoachReminder {
  summary: string;
  /** The opponents who have at least one note. */
  opponents: { opponentId: string; noteCount: number }[];
}

function getOpeningSentence({ title, body }: Note): string {
  const sentence = truncateText(splitSentences(body)[0] ?? title, MAX_SENTENCE_LENGTH);
  return /[\p{L}\p{N}]$/u.test(sentence) ? `${sentence}.` : sentence;
}

/** Saved coach replies repeat the player's own notes, so they are used only when there are no others. */
function selectObservations(notes: readonly Note[]): readonly Note[] {
  const ownNotes = notes.filter((note) => !note.tags.includes(COACH_NOTE_TAG));
  return ownNotes.length > 0 ? ownNotes : notes;
}

/** Summarizes those of `notes` (newest first) that are on `opponentIds`. Returns null if there are none. */
export function buildCoachReminder(
  notes: readonly Note[],
  opponentIds: readonly string[],
): CoachReminder | null {
  const groups = opponentIds
    .map((opponentId) => ({ opponentId, notes: notes.filter((note) => note.playerId === opponentId) }))
    .filter((group) => group.notes.length > 0);
  if (groups.length === 0) return null;

  const countPerOpponent = Math.ceil(SUMMARY_SENTENCE_COUNT / groups.length);
  const sentences = groups.flatMap((group) =>
    selectObservations(group.notes).slice(0, countPerOpponent).map(getOpeningSentence),
  );
  return {
    summary: removeDuplicates(sentences).join(' '),
    opponents: groups.map((group) => ({ opponentId: group.opponentId, noteCount: group.notes.length })),
  };
}
