import { getValidationMessage } from '../common';
import { activityCommands } from './commands';
import { getUnratedReason } from './lineup';

const MATCH = {
  format: 'singles',
  teamA: ['a'],
  teamB: ['b'],
  guestsA: [],
  guestsB: [],
  sets: [{ a: 6, b: 4 }],
  completion: 'completed',
  winner: 'A',
  isExcludedFromRating: false,
};

function validateInput({ match = {}, ...fields }) {
  const input = {
    activityId: 'x',
    editedAt: 1,
    sport: 'tennis',
    type: 'match',
    start: 1,
    durationMin: 60,
    location: '',
    source: null,
    isDistinctMatch: false,
  };
  return getValidationMessage(activityCommands.saveActivity.input, {
    ...input,
    ...fields,
    match: { ...MATCH, ...match },
  });
}

it('lets the trailing player win by retirement', () => {
  expect(validateInput({ match: { sets: [{ a: 2, b: 3 }], completion: 'retired', winner: 'A' } })).toBeNull();
});

it('accepts a walkover without sets', () => {
  expect(validateInput({ match: { sets: [], completion: 'walkover' } })).toBeNull();
});

it.each([
  [{ match: { winner: 'B' } }, 'The winner must have won more sets.'],
  [{ match: { completion: 'walkover' } }, 'A walkover has no score.'],
  [{ match: { teamB: ['a'] } }, 'A player can only appear once.'],
  [{ match: { teamB: [] } }, 'Choose your opponent.'],
  [{ match: { format: 'doubles' } }, 'Choose your partner.'],
  [{ durationMin: 1441 }, 'Choose a duration from 1 minute to 24 hours.'],
  [{ location: 'x'.repeat(121) }, 'Use at most 120 characters.'],
])('rejects input %#', (fields, expectedMessage) => {
  expect(validateInput(fields)).toBe(expectedMessage);
});

it.each([
  [{}, null],
  [{ guestsB: ['Sam'] }, 'guest'],
  [{ completion: 'retired' }, 'unfinished'],
  [{ completion: 'walkover' }, 'unfinished'],
  [{ isExcludedFromRating: true }, 'excluded'],
])('gives a match with %j the unrated reason %s', (fields, expectedReason) => {
  expect(getUnratedReason({ ...MATCH, ...fields })).toBe(expectedReason);
});
