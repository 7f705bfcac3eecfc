import fc from 'fast-check';

import {
  buildAreaPath,
  calculateAxisTicks,
  createLinearScale,
  findNearestIndex,
  selectLabelIndexes,
} from './chartGeometry';

it('maps a domain of one value to the middle of the range', () => {
  expect(createLinearScale([140, 140], [80, 0])(140)).toBe(40);
});

it('closes an area along the baseline', () => {
  const points = [
    { x: 0, y: 10 },
    { x: 50, y: 20 },
  ];

  expect(buildAreaPath(points, 100)).toBe('M0.0 10.0L50.0 20.0L50.0 100.0L0.0 100.0Z');
});

it('builds no area from no points', () => {
  expect(buildAreaPath([], 100)).toBe('');
});

it.each([
  [-20, 0],
  [12, 0],
  [13, 1],
  [500, 4],
])('finds the point nearest to x = %d at index %d', (x, expectedIndex) => {
  expect(findNearestIndex(x, 5, [0, 100])).toBe(expectedIndex);
});

it.each([
  [0, []],
  [1, [0]],
  [1000, [0, 333, 666, 999]],
])('spreads labels over %d points', (pointCount, expectedIndexes) => {
  expect(selectLabelIndexes(pointCount, 4)).toEqual(expectedIndexes);
});

it('gives a constant value an axis with height', () => {
  expect(calculateAxisTicks([3.5])).toEqual([3.4, 3.5, 3.6]);
});

it('keeps every rating within the axis', () => {
  const ratings = fc.array(
    fc.integer({ min: 100, max: 700 }).map((hundredths) => hundredths / 100),
    { minLength: 1 },
  );

  fc.assert(
    fc.property(ratings, (values) => {
      const [bottom, , top] = calculateAxisTicks(values);
      expect(values.filter((value) => value < bottom || value > top)).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
