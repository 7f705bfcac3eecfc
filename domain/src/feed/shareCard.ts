import { countSetsWon, orientSets } from '../activities/score';
import type { MatchOutcome, Side } from '../activities/types';

type ShareCardHeadline = [firstLine: string, secondLine: string];

/** Returns the headline of a match card from the point of view of `side`. */
export function getShareCardHeadline(
  { sets, completion, winner }: MatchOutcome,
  side: Side,
): ShareCardHeadline {
  const isWin = winner === side;
  if (completion === 'walkover') return isWin ? ['Won by', 'walkover'] : ['Walkover', 'given'];
  if (completion === 'retired') return isWin ? ['Won by', 'retirement'] : ['Had to', 'retire'];

  const ownSets = orientSets(sets, side);
  const { a: wonSetCount, b: lostSetCount } = countSetsWon(ownSets);
  const hasDecidingSet = sets.length > 1 && Math.abs(wonSetCount - lostSetCount) === 1;
  if (!isWin) return hasDecidingSet ? ['Went the', 'distance'] : ['On to the', 'next one'];

  const hasLostFirstSet = countSetsWon(ownSets.slice(0, 1)).b === 1;
  if (hasLostFirstSet) return ['Comeback', 'win'];
  if (hasDecidingSet) return ['Won the', 'decider'];
  return sets.length > 1 && lostSetCount === 0 ? ['Straight', 'sets win'] : ['Game, set,', 'match'];
}
