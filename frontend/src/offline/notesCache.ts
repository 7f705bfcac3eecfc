import { mergeNotePage, type Note, type NoteCursor, splitIntoChunks } from '@crosscourt/domain';
import {
  type FetchQueryOptions,
  notifyManager,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { FirebaseServices } from '../api/firebaseServices';
import { fetchList } from '../api/firestore';
import { getNotesPath, getNotesSpec } from '../api/notes';

/*
 * The query cache holds one copy of the notebook. Every read and every upload is merged into it, so all
 * screens agree when offline. It is split into pages because the cache persists or drops a query whole.
 */

/** Twenty notes of the maximum length, at three bytes a character, fit in the persisted cache. */
const CACHE_PAGE_SIZE = 20;

export const NOTES_FETCH_SIZE = 50;

export function getNotePageCountKey(userId: string): QueryKey {
  return [getNotesPath(userId), 'pageCount'];
}

export function getNotePageKeys(userId: string, pageCount: number): QueryKey[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => [getNotesPath(userId), 'page', pageIndex]);
}

/** Replaces the cached notebook with the result of `updateNotes`, which must return notes newest first. */
export function updateCachedNotes(
  queryClient: QueryClient,
  userId: string,
  updateNotes: (notes: Note[]) => Note[],
): void {
  const previousPageCount = queryClient.getQueryData<number>(getNotePageCountKey(userId)) ?? 0;
  const notes = getNotePageKeys(userId, previousPageCount).flatMap(
    (pageKey) => queryClient.getQueryData<Note[]>(pageKey) ?? [],
  );
  const pages = splitIntoChunks(updateNotes(notes), CACHE_PAGE_SIZE);
  const now = Date.now();

  notifyManager.batch(() => {
    getNotePageKeys(userId, Math.max(pages.length, previousPageCount)).forEach((pageKey, pageIndex) => {
      // A full cache drops the least recently updated queries, which this offset makes the oldest notes.
      queryClient.setQueryData(pageKey, pages[pageIndex] ?? [], { updatedAt: now - pageIndex });
    });
    queryClient.setQueryData(getNotePageCountKey(userId), pages.length);
  });
}

/** Describes the query that reads every note into the cache. Its data is true once it has completed. */
export function getNotebookSyncOptions(
  firebase: FirebaseServices,
  queryClient: QueryClient,
  userId: string,
): FetchQueryOptions<boolean> {
  async function syncNotebook(): Promise<boolean> {
    let cursor: NoteCursor | undefined;
    do {
      const query = { cursor, limit: NOTES_FETCH_SIZE };
      const page = await fetchList(firebase, getNotesSpec(userId, query));
      updateCachedNotes(queryClient, userId, (notes) => mergeNotePage(notes, query, page));
      cursor = page.length === NOTES_FETCH_SIZE ? page.at(-1) : undefined;
    } while (cursor);
    return true;
  }

  return { queryKey: [getNotesPath(userId), 'isSynced'], queryFn: syncNotebook };
}

export async function prefetchNotes(
  firebase: FirebaseServices,
  queryClient: QueryClient,
  userId: string,
): Promise<void> {
  await queryClient.ensureQueryData(getNotebookSyncOptions(firebase, queryClient, userId));
}
