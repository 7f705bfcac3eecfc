import { buildCoachReminder } from './reminder';
import { buildNote } from './testBuilders';

function getSummary(...noteFields) {
  const notes = noteFields.map((fields) => buildNote({ playerId: 'diego', ...fields }));
  return buildCoachReminder(notes, ['diego', 'tom']).summary;
}

it('returns null when the notes are on other players', () => {
  expect(buildCoachReminder([buildNote({ playerId: 'priya' })], ['diego'])).toBeNull();
});

it('counts the notes of each opponent who has any', () => {
  const notes = ['diego', 'priya', 'diego'].map((playerId) => buildNote({ playerId }));

  expect(buildCoachReminder(notes, ['diego', 'tom']).opponents).toEqual([
    { opponentId: 'diego', noteCount: 2 },
  ]);
});

it('joins the opening sentences of the two newest notes', () => {
  const summary = getSummary({ body: 'Go high. It drops short.' }, { body: 'Serves wide' }, { body: 'Old.' });

  expect(summary).toBe('Go high. Serves wide.');
});

it('takes one note on each opponent in doubles', () => {
  const summary = getSummary(
    { body: 'Go high.' },
    { body: 'Serves wide.' },
    { body: 'Lob him.', playerId: 'tom' },
  );

  expect(summary).toBe('Go high. Lob him.');
});

it('uses the title of a note without a body', () => {
  expect(getSummary({ title: 'Left-handed' })).toBe('Left-handed.');
});

it('skips a list marker', () => {
  expect(getSummary({ body: '1. Plays like a 4.5\n2. Lob him' })).toBe('Plays like a 4.5.');
});

it('prefers own notes to saved coach replies', () => {
  expect(getSummary({ body: 'Here is a plan.', tags: ['coach'] }, { body: 'Go high.' })).toBe('Go high.');
});

it('shortens a long sentence', () => {
  expect(getSummary({ body: 'a'.repeat(20_000) })).toHaveLength(110);
});
