import type { Note } from './notes';
import { removeDuplicates, sortByKey } from '../common';

/** The tag of a note that was saved from a coach reply. */
export const COACH_NOTE_TAG = 'coach';

/** Parses comma-separated tags into distinct lower-case ones, without a leading hash sign. */
export function parseNoteTags(text: string): string[] {
  const tags = text.split(',').map((tag) =>
    tag
      .replace(/^[\s#]+/, '')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase(),
  );
  return removeDuplicates(tags.filter((tag) => tag !== ''));
}

/** Returns the distinct tags of `notes`, most used first. */
export function rankNoteTags(notes: readonly Note[]): string[] {
  const useCounts = new Map<string, number>();
  for (const tag of notes.flatMap((note) => note.tags)) useCounts.set(tag, (useCounts.get(tag) ?? 0) + 1);

  return sortByKey([...useCounts], ([, count]) => -count).map(([tag]) => tag);
}
