import { type Activity, type ActivityInput, applyNoteChanges } from '@crosscourt/domain';
import type { QueryClient } from '@tanstack/react-query';

import { updateCachedNotes } from './notesCache';
import type { UploadOperation } from './uploadItems';
import { getActivitySpec } from '../api/activities';
import { runCommand } from '../api/commands';
import type { FirebaseServices } from '../api/firebaseServices';
import { deleteNote, saveNote } from '../api/notes';
import { getQueryKey } from '../api/querySpecs';

interface UploadContext {
  firebase: FirebaseServices;
  queryClient: QueryClient;
  userId: string;
}

async function uploadActivity({ firebase, queryClient }: UploadContext, input: ActivityInput): Promise<void> {
  const activity = await runCommand(firebase, 'saveActivity', input);

  // The reply can arrive before or after the snapshot, so the cache keeps whichever is newer.
  queryClient.setQueryData<Activity | null>(getQueryKey(getActivitySpec(input.activityId)), (cached) =>
    cached && cached.editedAt >= input.editedAt ? cached : activity,
  );
}

/** Sends one operation to the server. Every operation is safe to repeat. */
export async function uploadOperation(
  { firebase, queryClient, userId }: UploadContext,
  operation: UploadOperation,
): Promise<void> {
  switch (operation.type) {
    case 'saveActivity':
      return uploadActivity({ firebase, queryClient, userId }, operation.input);
    case 'deleteActivity':
      return runCommand(firebase, 'deleteActivity', { activityId: operation.activityId });
    case 'saveNote':
      await saveNote(firebase, operation.note);
      return updateCachedNotes(queryClient, userId, (notes) => applyNoteChanges(notes, [operation.note], []));
    case 'deleteNote':
      await deleteNote(firebase, userId, operation.noteId);
      return updateCachedNotes(queryClient, userId, (notes) =>
        applyNoteChanges(notes, [], [operation.noteId]),
      );
  }
}
