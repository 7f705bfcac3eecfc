import type { Note } from './notes';

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: 'note',
    ownerId: 'maya',
    title: '',
    body: '',
    tags: [],
    playerId: null,
    activityId: null,
    updatedAt: 1000,
    ...fields,
  };
}
