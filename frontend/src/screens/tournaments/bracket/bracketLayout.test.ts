import {
  calculateBracketMetrics,
  getBracketHeight,
  getFixtureCenterY,
  isFixtureInViewport,
} from './bracketLayout';

/** 128 entries on a 390-point phone. A row is 94 points high. */
const METRICS = calculateBracketMetrics(7, { width: 390, height: 844, fontScale: 1 });

it('centres a fixture between the two that lead to it', () => {
  const positions = [
    { roundIndex: 0, indexInRound: 2 },
    { roundIndex: 1, indexInRound: 1 },
    { roundIndex: 0, indexInRound: 3 },
  ];

  expect(positions.map((position) => getFixtureCenterY(METRICS, 0, position))).toEqual([235, 282, 329]);
});

it('halves its rows with each round scrolled past, down to the quarter-finals', () => {
  const rowCounts = [0, 1, 2, 3, 4, 5, 6].map((roundIndex) => getBracketHeight(METRICS, roundIndex) / 94);

  expect(rowCounts).toEqual([64, 32, 16, 8, 4, 4, 4]);
});

it('mounts only the first-round fixtures near the viewport', () => {
  const mountedIndexes = Array.from({ length: 64 }, (_, index) => index).filter((indexInRound) =>
    isFixtureInViewport(METRICS, { roundIndex: 0, rowIndex: 30 }, { roundIndex: 0, indexInRound }),
  );

  expect([mountedIndexes[0], mountedIndexes.at(-1)]).toEqual([28, 40]);
});
