import { calculateRatingChanges } from './ratings';

function buildPlayer(userId, rating, matchesCounted = 0) {
  return { userId, rating, matchesCounted };
}

function calculateNewRatings(winners, losers) {
  return Object.values(calculateRatingChanges(winners, losers)).map((change) => change.after);
}

it('moves two new 3.5 players to 3.65 and 3.35', () => {
  expect(calculateNewRatings([buildPlayer('a', 3.5)], [buildPlayer('b', 3.5)])).toEqual([3.65, 3.35]);
});

it('uses team means and individual K factors in doubles', () => {
  const winners = [buildPlayer('a', 4, 12), buildPlayer('b', 3, 2)];
  const losers = [buildPlayer('c', 3.6, 0), buildPlayer('d', 4, 10)];

  expect(calculateNewRatings(winners, losers)).toEqual([4.09, 3.18, 3.42, 3.91]);
});

it('halves the K factor from the eleventh match', () => {
  expect(calculateNewRatings([buildPlayer('a', 3.5, 9)], [buildPlayer('b', 3.5, 10)])).toEqual([3.65, 3.43]);
});

it('clamps a rating at 7', () => {
  expect(calculateNewRatings([buildPlayer('a', 6.95)], [buildPlayer('b', 6.95)])).toEqual([7, 6.8]);
});

it('clamps a rating at 1', () => {
  expect(calculateNewRatings([buildPlayer('a', 1.05)], [buildPlayer('b', 1.05)])).toEqual([1.2, 1]);
});
