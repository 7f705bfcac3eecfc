import { createEliminationDraw } from './eliminationDraw';
import { splitIntoChunks } from '../common';

function buildSeeds(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => String(index + 1));
}

function getByeSeeds(slots) {
  return splitIntoChunks(slots, 2)
    .filter((pair) => pair.includes(null))
    .map(([seed]) => seed)
    .sort((first, second) => first - second);
}

it('gives seeds 1 and 2 of six entries a bye, and pairs 4 with 5 and 3 with 6', () => {
  expect(createEliminationDraw(buildSeeds(6))).toEqual(['1', null, '4', '5', '3', '6', '2', null]);
});

it('gives three byes to five entries', () => {
  expect(createEliminationDraw(buildSeeds(5))).toEqual(['1', null, '4', '5', '3', null, '2', null]);
});

it('refuses a single entry', () => {
  expect(() => createEliminationDraw(['1'])).toThrow('entryIds must hold at least 2 ids, received 1');
});

describe('for every size from 2 to 128 entries', () => {
  const draws = Array.from({ length: 127 }, (_, index) => {
    const seeds = buildSeeds(index + 2);
    return { seeds, slots: createEliminationDraw(seeds) };
  });

  it('has as many slots as the next power of two', () => {
    for (const { seeds, slots } of draws) {
      expect(slots).toHaveLength([2, 4, 8, 16, 32, 64, 128].find((size) => size >= seeds.length));
    }
  });

  it('holds each entry once', () => {
    for (const { seeds, slots } of draws) {
      expect(slots.filter(Boolean).sort((first, second) => first - second)).toEqual(seeds);
    }
  });

  it('gives the byes to the top seeds', () => {
    for (const { seeds, slots } of draws) {
      expect(getByeSeeds(slots)).toEqual(seeds.slice(0, slots.length - seeds.length));
    }
  });

  it('puts seeds 1 and 2 in opposite halves', () => {
    for (const { slots } of draws) {
      expect(['1', '2'].map((seed) => Math.floor((slots.indexOf(seed) * 2) / slots.length))).toEqual([0, 1]);
    }
  });

  it('puts seeds 1 to 4 in separate quarters', () => {
    for (const { slots } of draws.filter(({ seeds }) => seeds.length >= 4)) {
      const quarterIndexes = buildSeeds(4).map((seed) =>
        Math.floor((slots.indexOf(seed) * 4) / slots.length),
      );
      expect(quarterIndexes.sort()).toEqual([0, 1, 2, 3]);
    }
  });
});
