import { calculateRatingChartLayout } from './ratingChartLayout';

const WIDTH = 309;

it('draws only an axis around the current rating when there is no match', () => {
  const { points, ticks } = calculateRatingChartLayout([], 3.5, WIDTH);

  expect(points).toEqual([]);
  expect(ticks.map(({ rating }) => rating)).toEqual([3.4, 3.5, 3.6]);
});

it('draws one match as a line from the rating before it', () => {
  const { points } = calculateRatingChartLayout([{ before: 3.5, after: 3.7, confirmedAt: 0 }], 3.7, WIDTH);

  expect(points).toMatchObject([
    { x: 28, y: 130 },
    { x: 300, y: 10 },
  ]);
});

it('keeps 1,000 matches inside the plotted area', () => {
  const history = Array.from({ length: 1000 }, (_, index) => ({
    before: 4,
    after: 4 + 3 * Math.sin(index / 40),
    confirmedAt: index,
  }));

  const { points } = calculateRatingChartLayout(history, 4, WIDTH);

  expect(points.filter(({ x, y }) => x >= 28 && x <= 300 && y >= 10 && y <= 130)).toHaveLength(1001);
});
