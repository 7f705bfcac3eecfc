import { applyNoteChanges, mergeNotePage } from './ordering';
import { buildNote } from './testBuilders';

function buildNotes(updateTimes, fields = {}) {
  return Object.entries(updateTimes).map(([id, updatedAt]) => buildNote({ id, updatedAt, ...fields }));
}

function getIds(notes) {
  return notes.map((note) => note.id);
}

describe('applyNoteChanges', () => {
  it('moves an edited note to the front', () => {
    const notes = applyNoteChanges(buildNotes({ a: 2, b: 1 }), buildNotes({ b: 3 }), []);

    expect(getIds(notes)).toEqual(['b', 'a']);
  });

  it('removes a deleted note', () => {
    expect(getIds(applyNoteChanges(buildNotes({ a: 2, b: 1 }), [], ['a']))).toEqual(['b']);
  });
});

describe('mergeNotePage', () => {
  it('removes every cached note that the last page lacks', () => {
    const notes = mergeNotePage(buildNotes({ a: 3, b: 2, c: 1 }), { limit: 2 }, buildNotes({ b: 2 }));

    expect(getIds(notes)).toEqual(['b']);
  });

  it('keeps cached notes that are older than a full page', () => {
    const notes = mergeNotePage(buildNotes({ a: 4, b: 3, d: 1 }), { limit: 2 }, buildNotes({ a: 4, c: 2 }));

    expect(getIds(notes)).toEqual(['a', 'c', 'd']);
  });

  it('keeps cached notes up to the cursor, even with the same updatedAt', () => {
    const query = { cursor: { id: 'b', updatedAt: 1 }, limit: 2 };

    expect(getIds(mergeNotePage(buildNotes({ c: 1, b: 1, a: 1 }), query, []))).toEqual(['c', 'b']);
  });

  it.each([
    ['player', { playerIds: ['diego'] }, { playerId: 'diego' }],
    ['activity', { activityId: 'match' }, { activityId: 'match' }],
  ])('changes only the notes on the queried %s', (_, scope, link) => {
    const cachedNotes = [buildNote({ id: 'linked', ...link }), buildNote({ id: 'other' })];

    expect(getIds(mergeNotePage(cachedNotes, { ...scope, limit: 3 }, []))).toEqual(['other']);
  });
});
