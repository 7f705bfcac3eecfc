import { getNoteExcerpt, indexNotes, searchNotes } from './search';
import { buildNote } from './testBuilders';

const INDEX = indexNotes([
  buildNote({ id: 'rival', title: 'Revés débil', playerId: 'ines' }),
  buildNote({ id: 'lesson', body: 'Toss HIGHER', tags: ['serve'], activityId: 'lesson-1' }),
  buildNote({ id: 'match', body: 'Toss was low', playerId: 'tom', activityId: 'match-1' }),
  buildNote({ id: 'routine', body: 'Meet at the cafe' }),
]);

function findIds(searchText, filter = 'all') {
  const playerNames = new Map([['ines', 'Inès Laurent']]);
  return searchNotes(INDEX, { searchText, filter, playerNames }).map((note) => note.id);
}

describe('searchNotes', () => {
  it.each([
    ['an accented title from plain letters', 'reves', ['rival']],
    ['plain letters from an accented search', 'CAFÉ', ['routine']],
    ['only notes that hold every word', 'higher toss', ['lesson']],
    ['a tag typed with its hash sign', '#serve', ['lesson']],
    ['the name of the linked player', 'ines', ['rival']],
    ['nothing for the characters of a regular expression', '.*', []],
  ])('finds %s', (_, searchText, expectedIds) => {
    expect(findIds(searchText)).toEqual(expectedIds);
  });

  it.each([
    ['opponent', ['rival', 'match']],
    ['activity', ['lesson', 'match']],
    ['general', ['routine']],
  ])('applies the %s filter', (filter, expectedIds) => {
    expect(findIds('', filter)).toEqual(expectedIds);
  });
});

describe('getNoteExcerpt', () => {
  it('starts at the sentence that matches', () => {
    expect(getNoteExcerpt('Go high. Lob often. Stay back.', 'LOB')).toBe('…Lob often. Stay back.');
  });

  it('starts at the beginning when there is no search', () => {
    expect(getNoteExcerpt('Go high.\n\nLob often.', '')).toBe('Go high.\nLob often.');
  });
});
