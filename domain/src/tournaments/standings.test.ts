import fc from 'fast-check';

import { createFixtures } from './createFixtures';
import { calculateStandings } from './standings';

/** Parses a result such as "A beat B 6-4 6-3". */
function parseResult(text) {
  const [entryAId, , entryBId] = text.split(' ');
  const sets = [...text.matchAll(/(\d+)-(\d+)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));
  return { entryAId, entryBId, winner: 'A', sets };
}

function describeStandings(seeds, resultTexts) {
  const rows = calculateStandings([...seeds], resultTexts.map(parseResult));
  return rows.map(({ entryId, tiebreak }) => `${entryId} ${tiebreak ?? 'wins'}`);
}

function getWinnerRow(result, sport) {
  return calculateStandings(['A', 'B'], [result], sport)[0];
}

it('orders entries by wins', () => {
  const results = ['C beat A 6-4', 'C beat B 6-4', 'B beat A 6-4'];

  expect(describeStandings('ABC', results)).toEqual(['C wins', 'B wins', 'A wins']);
});

it('separates two tied entries by head-to-head, whatever their differences', () => {
  const results = ['B beat A 7-6 0-6 7-6', 'A beat C 6-0 6-0'];

  expect(describeStandings('ABC', results)).toEqual(['B headToHead', 'A headToHead', 'C wins']);
});

it('separates three tied entries by set difference', () => {
  const results = ['C beat A 7-6 7-6', 'A beat B 6-0 6-7 6-0', 'B beat C 6-0 6-7 6-0'];

  expect(describeStandings('ABC', results)).toEqual([
    'C setDifference',
    'B setDifference',
    'A setDifference',
  ]);
});

it('separates three entries that are level on sets by game difference', () => {
  const results = [
    'A beat D 4-6 7-5 6-1',
    'A beat C 3-6 6-3 6-1',
    'B beat A 6-2 6-7 6-3',
    'B beat D 6-4 3-6 7-6',
    'C beat D 6-4 6-7 7-6',
    'C beat B 6-3 3-6 6-2',
  ];

  expect(describeStandings('DCBA', results)).toEqual([
    'A gameDifference',
    'B gameDifference',
    'C gameDifference',
    'D wins',
  ]);
});

it('returns to head-to-head as soon as only two entries remain tied', () => {
  const results = ['A beat C 6-0', 'C beat B 6-2', 'B beat A 6-4'];

  expect(describeStandings('ABC', results)).toEqual(['A gameDifference', 'C headToHead', 'B headToHead']);
});

it('falls back to the seed when three entries are level on everything', () => {
  const results = ['A beat B 6-4', 'B beat C 6-4', 'C beat A 6-4'];

  expect(describeStandings('CBA', results)).toEqual(['C seed', 'B seed', 'A seed']);
});

it('uses the differences for two tied entries that have not met', () => {
  const results = ['A beat C 6-4', 'B beat C 6-0'];

  expect(describeStandings('ABC', results)).toEqual(['B gameDifference', 'A gameDifference', 'C wins']);
});

it.each([
  ['a match tiebreak as one game', 'A beat B 6-4 4-6 10-2', 'padel', 1],
  ['every point of a deciding pickleball game', 'A beat B 11-9 9-11 11-2', 'pickleball', 9],
  ['every game of a long set that is not the decider', 'A beat B 6-4 10-8', 'tennis', 4],
  ['every game of a one-set match', 'A beat B 10-6', 'tennis', 4],
])('counts %s', (_, resultText, sport, expectedDifference) => {
  expect(getWinnerRow(parseResult(resultText), sport).gameDifference).toBe(expectedDifference);
});

it('counts a walkover as a win with no sets or games', () => {
  expect(getWinnerRow(parseResult('A beat B'))).toMatchObject({
    winCount: 1,
    setDifference: 0,
    gameDifference: 0,
  });
});

it('gives the winner the set in which the opponent retired', () => {
  const result = { ...parseResult('A beat B 2-3'), completion: 'retired' };

  expect(getWinnerRow(result)).toMatchObject({ entryId: 'A', setDifference: 1, gameDifference: -1 });
});

it('gives the same table for any order of the results and of their sides, at every size', () => {
  const outcomes = fc.array(fc.tuple(fc.boolean(), fc.nat(4)), { minLength: 120, maxLength: 120 });

  for (let entryCount = 2; entryCount <= 16; entryCount += 1) {
    const entryIds = [...'ABCDEFGHIJKLMNOP'].slice(0, entryCount);
    const property = fc.property(outcomes, (values) => {
      const results = createFixtures('round_robin', entryIds).map(({ entryAId, entryBId }, index) => {
        const [isUpset, gameCount] = values[index];
        const [winnerId, loserId] = isUpset ? [entryBId, entryAId] : [entryAId, entryBId];
        return parseResult(`${winnerId} beat ${loserId} 6-${gameCount}`);
      });
      const mirroredResults = results.map(({ entryAId, entryBId, sets: [{ a, b }] }) => ({
        entryAId: entryBId,
        entryBId: entryAId,
        winner: 'B',
        sets: [{ a: b, b: a }],
      }));

      expect(calculateStandings(entryIds, mirroredResults.reverse())).toEqual(
        calculateStandings(entryIds, results),
      );
    });
    fc.assert(property, { seed: 6, numRuns: 10 });
  }
});
