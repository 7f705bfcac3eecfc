import type { Note } from '@crosscourt/domain';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import type { FirebaseServices } from './firebaseServices';
import { awaitRequest } from './requests';

function getNotesPath(userId: string): string {
  return `users/${userId}/notes`;
}

export function saveNote({ firestore }: FirebaseServices, note: Note): Promise<void> {
  return awaitRequest(setDoc(doc(firestore, getNotesPath(note.ownerId), note.id), note));
}

export function deleteNote({ firestore }: FirebaseServices, userId: string, noteId: string): Promise<void> {
  return awaitRequest(deleteDoc(doc(firestore, getNotesPath(userId), noteId)));
}
