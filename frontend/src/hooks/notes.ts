import {
  applyNoteChanges,
  buildCoachReminder,
  type CoachReminder,
  isNoteInScope,
  mergeNotePage,
  type Note,
  type NoteQuery,
} from '@crosscourt/domain';
import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useContext, useEffect, useMemo } from 'react';

import { useUploadItems } from './uploads';
import { getNotesSpec } from '../api/notes';
import { subscribeToSpec } from '../api/subscribeToSpec';
import { useAccount, useUserId } from '../context/AccountContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import {
  getNotePageCountKey,
  getNotePageKeys,
  NOTES_FETCH_SIZE,
  updateCachedNotes,
} from '../offline/notesCache';
import type { UploadItem } from '../offline/uploadItems';

const REMINDER_NOTE_COUNT = 3;

function concatenatePages(results: { data: unknown }[]): Note[] {
  return results.flatMap(({ data }) => (data as Note[] | undefined) ?? []);
}

function applyUploads(notes: Note[], uploadItems: UploadItem[]): Note[] {
  const savedNotes = uploadItems.flatMap(({ operation }) =>
    operation.type === 'saveNote' ? [operation.note] : [],
  );
  const deletedIds = uploadItems
    .filter(({ operation, rejection }) => operation.type === 'deleteNote' && !rejection)
    .map(({ id }) => id);
  return applyNoteChanges(notes, savedNotes, deletedIds);
}

/** Returns the notes on this phone, cached or waiting to upload, newest first. It reads nothing. */
export function useLocalNotes(): Note[] {
  const userId = useUserId();
  const uploadItems = useUploadItems();
  const { data: pageCount = 0 } = useQuery<number>({
    queryKey: getNotePageCountKey(userId),
    queryFn: skipToken,
  });
  const cachedNotes = useQueries({
    queries: getNotePageKeys(userId, pageCount).map(
      (queryKey) => ({ queryKey, queryFn: skipToken }) as const,
    ),
    combine: concatenatePages,
  });

  return useMemo(() => applyUploads(cachedNotes, uploadItems), [cachedNotes, uploadItems]);
}

/** Keeps the cached notes that `noteQuery` covers current while the screen is in view. */
export function useNoteSubscription(noteQuery: NoteQuery): void {
  const { firebase } = useServices();
  const { userId, queryClient } = useAccount();
  const isFocused = useContext(ScreenFocusContext);
  const queryJson = JSON.stringify(noteQuery);

  useEffect(() => {
    const query = JSON.parse(queryJson) as NoteQuery;
    if (!isFocused || query.playerIds?.length === 0) return;

    return subscribeToSpec(firebase, getNotesSpec(userId, query), {
      onData: (page) =>
        updateCachedNotes(queryClient, userId, (notes) => mergeNotePage(notes, query, page as Note[])),
      // The cached notes stay on screen while the subscription retries.
      onError: () => undefined,
    });
  }, [firebase, queryClient, userId, queryJson, isFocused]);
}

/** Returns the viewer's notes on some players or on an activity, newest first. */
export function useLinkedNotes(link: Pick<NoteQuery, 'playerIds' | 'activityId'>): Note[] {
  const query = { ...link, limit: NOTES_FETCH_SIZE };
  useNoteSubscription(query);
  return useLocalNotes().filter((note) => isNoteInScope(note, query));
}

/** Returns the summary of the viewer's notes on `opponentIds`, or null if there are none. */
export function useCoachReminder(opponentIds: readonly string[]): CoachReminder | null {
  useNoteSubscription({ playerIds: opponentIds, limit: REMINDER_NOTE_COUNT });
  return buildCoachReminder(useLocalNotes(), opponentIds);
}

/** Returns the change to note `noteId` that is waiting to upload or was rejected, if any. */
export function useNoteUpload(noteId: string): UploadItem | undefined {
  return useUploadItems().find(({ id }) => id === noteId);
}
