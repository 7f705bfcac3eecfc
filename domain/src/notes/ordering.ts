import type { Note } from './notes';

export type NoteCursor = Pick<Note, 'updatedAt' | 'id'>;

/** A page of one player's notes, newest first. Without `playerIds` or `activityId` it spans the notebook. */
export interface NoteQuery {
  playerIds?: readonly string[];
  activityId?: string;
  /** The last note of the previous page. */
  cursor?: NoteCursor;
  limit: number;
}

/** Orders by `updatedAt`, then by `id`, both descending, as the server does. */
function compareNotes(first: NoteCursor, second: NoteCursor): number {
  if (first.updatedAt !== second.updatedAt) return second.updatedAt - first.updatedAt;
  if (first.id === second.id) return 0;
  return first.id > second.id ? -1 : 1;
}

/** Returns `notes` in order, with `savedNotes` added or replaced and `deletedIds` removed. */
export function applyNoteChanges(
  notes: readonly Note[],
  savedNotes: readonly Note[],
  deletedIds: readonly string[],
): Note[] {
  const changedIds = new Set([...savedNotes.map((note) => note.id), ...deletedIds]);
  return [...savedNotes, ...notes.filter((note) => !changedIds.has(note.id))].sort(compareNotes);
}

/** Returns true if `note` is linked as `query` asks, whichever page it is on. */
export function isNoteInScope(note: Note, { playerIds, activityId }: NoteQuery): boolean {
  const hasPlayer = playerIds?.some((playerId) => playerId === note.playerId) ?? true;
  return hasPlayer && (activityId === undefined || activityId === note.activityId);
}

/** Merges the server's result for `query` into `notes`. A note that `page` should hold but lacks was deleted. */
export function mergeNotePage(notes: readonly Note[], query: NoteQuery, page: readonly Note[]): Note[] {
  const pageEnd = page.length < query.limit ? undefined : page.at(-1);
  const coveredIds = notes
    .filter((note) => isNoteInScope(note, query))
    .filter((note) => !query.cursor || compareNotes(note, query.cursor) > 0)
    .filter((note) => !pageEnd || compareNotes(note, pageEnd) <= 0)
    .map((note) => note.id);

  return applyNoteChanges(notes, page, coveredIds);
}
