import { getShareCardHeadline } from './shareCard';

it.each([
  ['6-4', 'completed', 'A', 'Game, set, match'],
  ['6-4', 'completed', 'B', 'On to the next one'],
  ['6-4 7-5', 'completed', 'A', 'Straight sets win'],
  ['6-4 7-5', 'completed', 'B', 'On to the next one'],
  ['4-6 6-4 6-4', 'completed', 'A', 'Comeback win'],
  ['6-4 4-6 6-4', 'completed', 'A', 'Won the decider'],
  ['6-4 4-6 6-4 6-4', 'completed', 'A', 'Game, set, match'],
  ['6-4 4-6 6-4 4-6 6-4', 'completed', 'B', 'Went the distance'],
  ['2-6 1-1', 'retired', 'A', 'Won by retirement'],
  ['2-6 1-1', 'retired', 'B', 'Had to retire'],
  ['', 'walkover', 'A', 'Won by walkover'],
  ['', 'walkover', 'B', 'Walkover given'],
])('headlines "%s" (%s, won by A) for side %s as "%s"', (score, completion, side, expectedHeadline) => {
  const sets = [...score.matchAll(/(\d)-(\d)/g)].map(([, a, b]) => ({ a: Number(a), b: Number(b) }));

  expect(getShareCardHeadline({ sets, completion, winner: 'A' }, side).join(' ')).toBe(expectedHeadline);
});
