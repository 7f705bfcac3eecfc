import { indexNotes, type Note, type NoteFilter, removeDuplicates, searchNotes } from '@crosscourt/domain';
import { useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';

import { useLocalNotes, useNoteSubscription } from './notes';
import type { QueryState } from './useLiveQuery';
import { useUsers } from './users';
import { useAccount } from '../context/AccountContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import { getNotebookSyncOptions, NOTES_FETCH_SIZE } from '../offline/notesCache';

interface NoteSearchState extends QueryState<Note[]> {
  /** The number of notes before searching and filtering. */
  totalCount: number;
  isSyncing: boolean;
}

/** Searches the whole notebook. Cached notes are searched at once, while every page loads again. */
export function useNoteSearch(searchText: string, filter: NoteFilter): NoteSearchState {
  const { firebase } = useServices();
  const { userId, queryClient } = useAccount();
  const sync = useQuery({
    ...getNotebookSyncOptions(firebase, queryClient, userId),
    enabled: useContext(ScreenFocusContext),
    refetchOnMount: 'always',
  });
  useNoteSubscription({ limit: NOTES_FETCH_SIZE });

  const notes = useLocalNotes();
  const index = useMemo(() => indexNotes(notes), [notes]);
  const linkedPlayerIds = removeDuplicates(notes.flatMap((note) => note.playerId ?? []));
  const players = useUsers(searchText === '' ? [] : linkedPlayerIds);
  const playerNames = new Map(
    players.flatMap((player) => (player ? [[player.id, player.name] as const] : [])),
  );

  const hasLoaded = sync.data === true || notes.length > 0;
  return {
    data: hasLoaded ? searchNotes(index, { searchText, filter, playerNames }) : undefined,
    error: sync.error,
    refetch: sync.refetch,
    totalCount: notes.length,
    isSyncing: sync.isFetching,
  };
}
