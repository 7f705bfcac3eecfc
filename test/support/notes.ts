import { createId, createTestContext, readCollection } from './server';
import { buildNote } from '../../domain/src/notes/testBuilders';

/** Stores one note of `owner` for each of `noteFields`, newest first. */
export async function storeNotes(owner, ...noteFields) {
  const { firestore, collections, now } = createTestContext();
  const batch = firestore.batch();

  noteFields.forEach((fields, index) => {
    const note = buildNote({ id: createId(), ownerId: owner.id, updatedAt: now - index, ...fields });
    batch.set(collections.getNotes(owner.id).doc(note.id), note);
  });
  await batch.commit();
}

export function readNotes(owner) {
  return readCollection(`users/${owner.id}/notes`);
}
