import { createFixtures } from './createFixtures';

describe('a round robin of every size from 2 to 16 entries', () => {
  const schedules = Array.from({ length: 15 }, (_, index) => {
    const entryIds = [...'abcdefghijklmnop'].slice(0, index + 2);
    return { entryIds, fixtures: createFixtures('round_robin', entryIds) };
  });

  function getPairKey({ entryAId, entryBId }) {
    return [entryAId, entryBId].sort().join('');
  }

  it('has every pair of entries meet once', () => {
    for (const { entryIds, fixtures } of schedules) {
      const expectedPairs = entryIds.flatMap((id, index) =>
        entryIds.slice(index + 1).map((other) => id + other),
      );
      expect(fixtures.map(getPairKey).sort()).toEqual(expectedPairs);
    }
  });

  it('has nobody play twice in a round', () => {
    for (const { fixtures } of schedules) {
      const appearances = fixtures.flatMap(({ roundIndex, entryAId, entryBId }) => [
        `${roundIndex}${entryAId}`,
        `${roundIndex}${entryBId}`,
      ]);
      expect(new Set(appearances).size).toBe(appearances.length);
    }
  });

  it('has seeds 1 and 2 meet in the last round', () => {
    for (const { fixtures } of schedules) {
      expect(fixtures.find((fixture) => getPairKey(fixture) === 'ab').roundIndex).toBe(
        fixtures.at(-1).roundIndex,
      );
    }
  });
});

it('halves the fixtures of a knock-out in each round', () => {
  const fixtures = createFixtures('single_elimination', [...'abcde']);

  expect(fixtures.map(({ id }) => id)).toEqual([
    'r1-m1',
    'r1-m2',
    'r1-m3',
    'r1-m4',
    'r2-m1',
    'r2-m2',
    'r3-m1',
  ]);
});
