import { describeTiebreak } from './tieText';

it('explains each row of a tie by the criterion that separated it', () => {
  const tiedRows = [
    { tiebreak: 'setDifference', setDifference: 3 },
    { tiebreak: 'headToHead' },
    { tiebreak: 'headToHead' },
    { tiebreak: 'gameDifference', gameDifference: -2 },
  ];

  expect(tiedRows.map((row) => describeTiebreak(row, tiedRows, 'Tom'))).toEqual([
    'Set difference +3',
    'Head-to-head: beat Tom',
    'Head-to-head: lost to Tom',
    'Level on sets. Game difference −2',
  ]);
});
