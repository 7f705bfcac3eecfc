import type { Note, NoteQuery } from '@crosscourt/domain';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import type { FirebaseServices } from './firebaseServices';
import type { ListSpec } from './querySpecs';
import { awaitRequest } from './requests';

export function getNotesPath(userId: string): string {
  return `users/${userId}/notes`;
}

export function getNotesSpec(
  userId: string,
  { playerIds, activityId, cursor, limit }: NoteQuery,
): ListSpec<Note> {
  const filters: ListSpec<Note>['filters'] = [];
  if (playerIds) filters.push(['playerId', 'in', playerIds]);
  if (activityId) filters.push(['activityId', '==', activityId]);

  return {
    path: getNotesPath(userId),
    filters,
    order: [
      ['updatedAt', 'desc'],
      ['id', 'desc'],
    ],
    startAfter: cursor && [cursor.updatedAt, cursor.id],
    limit,
  };
}

export function saveNote({ firestore }: FirebaseServices, note: Note): Promise<void> {
  return awaitRequest(setDoc(doc(firestore, getNotesPath(note.ownerId), note.id), note));
}

export function deleteNote({ firestore }: FirebaseServices, userId: string, noteId: string): Promise<void> {
  return awaitRequest(deleteDoc(doc(firestore, getNotesPath(userId), noteId)));
}
