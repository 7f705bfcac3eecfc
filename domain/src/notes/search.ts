import type { Note } from './notes';
import { splitSentences } from './sentences';
import { normalizeSearchText } from '../common';

export type NoteFilter = 'all' | 'opponent' | 'activity' | 'general';

const FILTER_PREDICATES: Record<NoteFilter, (note: Note) => boolean> = {
  all: () => true,
  opponent: (note) => note.playerId !== null,
  activity: (note) => note.activityId !== null,
  general: (note) => note.playerId === null && note.activityId === null,
};

export interface IndexedNote {
  note: Note;
  normalizedText: string;
}

export interface NoteSearch {
  searchText: string;
  filter: NoteFilter;
  /** Names of the linked players, keyed by user id. */
  playerNames: ReadonlyMap<string | null, string>;
}

function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText)
    .split(' ')
    .map((term) => term.replace(/^#/, ''));
}

/** Normalizes each note once, so that a keystroke in the search field only compares strings. */
export function indexNotes(notes: readonly Note[]): IndexedNote[] {
  return notes.map((note) => ({
    note,
    normalizedText: normalizeSearchText([note.title, note.body, ...note.tags].join(' ')),
  }));
}

/** Returns the notes that pass `filter` and hold every search term in their text, tags or player's name. */
export function searchNotes(
  index: readonly IndexedNote[],
  { searchText, filter, playerNames }: NoteSearch,
): Note[] {
  const terms = splitSearchTerms(searchText);

  return index
    .filter(({ note, normalizedText }) => {
      const playerName = normalizeSearchText(playerNames.get(note.playerId) ?? '');
      return terms.every((term) => normalizedText.includes(term) || playerName.includes(term));
    })
    .map(({ note }) => note)
    .filter(FILTER_PREDICATES[filter]);
}

/** Returns `body` from the first sentence that holds a search term, or from its start if none does. */
export function getNoteExcerpt(body: string, searchText: string): string {
  const terms = splitSearchTerms(searchText);
  const sentences = splitSentences(body);
  const matchIndex = sentences.findIndex((sentence) =>
    terms.some((term) => normalizeSearchText(sentence).includes(term)),
  );

  return matchIndex > 0 ? `…${sentences.slice(matchIndex).join(' ')}` : body.replace(/\n\s*/g, '\n');
}
