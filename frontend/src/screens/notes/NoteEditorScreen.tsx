import type { Note } from '@crosscourt/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { NoteForm } from './NoteForm';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useUserId } from '../../context/AccountContext';
import { useLocalNotes } from '../../hooks/notes';
import type { RootScreenProps } from '../../navigation/routes';

function createBlankNote(fields: Pick<Note, 'ownerId' | 'playerId' | 'activityId'>): Note {
  return { ...fields, id: randomUUID(), title: '', body: '', tags: [], updatedAt: Date.now() };
}

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>): ReactElement {
  const { noteId, playerId = null, activityId = null } = route.params ?? {};
  const ownerId = useUserId();
  const notes = useLocalNotes();
  const isNew = noteId === undefined;

  // The note is read once, so that a change on another phone does not discard what is being typed.
  const [note] = useState(() =>
    isNew ? createBlankNote({ ownerId, playerId, activityId }) : notes.find(({ id }) => id === noteId),
  );

  return (
    <Screen>
      {note ? (
        <NoteForm note={note} isNew={isNew} />
      ) : (
        <>
          <ScreenHeader isModal title="Note" />
          <EmptyState icon="trash" title="No longer available" message="This note has been deleted." />
        </>
      )}
    </Screen>
  );
}
