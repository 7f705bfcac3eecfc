import { type Activity, type ActivityInput, buildDraftActivity } from '@crosscourt/domain';
import type { QueryClient } from '@tanstack/react-query';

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

async function uploadActivity(
  { firebase, queryClient, userId }: UploadContext,
  input: ActivityInput,
): Promise<void> {
  await runCommand(firebase, 'saveActivity', input);

  // The reply can arrive before the snapshot. Until then the cache must not say that the activity is missing.
  queryClient.setQueryData<Activity | null>(
    getQueryKey(getActivitySpec(input.activityId)),
    (cachedActivity) => cachedActivity ?? buildDraftActivity(input, userId),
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
      return saveNote(firebase, operation.note);
    case 'deleteNote':
      return deleteNote(firebase, userId, operation.noteId);
  }
}
