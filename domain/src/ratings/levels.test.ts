import { parseLevel, roundRating } from './levels';

it.each(['3.5', '3,5', ' 3,50 '])('parses the level "%s"', (text) => {
  expect(parseLevel(text)).toBe(3.5);
});

it.each(['', 'good', '0.9', '7.1'])('rejects the level "%s"', (text) => {
  expect(parseLevel(text)).toBeNull();
});

it('rounds an exact half up regardless of its binary representation', () => {
  expect([1.005, 4.015, 3.575].map(roundRating)).toEqual([1.01, 4.02, 3.58]);
});
