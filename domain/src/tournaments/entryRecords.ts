import { countSetsWon, orientSets } from '../activities/score';
import type { MatchCompletion, SetScore, Side } from '../activities/types';
import { calculateSum, type Sport } from '../common';

const MATCH_TIEBREAK_POINTS = 10;

export interface RoundRobinResult {
  entryAId: string;
  entryBId: string;
  winner: Side;
  sets: readonly SetScore[];
  completion?: MatchCompletion;
}

export interface EntryRecord {
  entryId: string;
  winCount: number;
  lossCount: number;
  setDifference: number;
  gameDifference: number;
}

export function getResultWinnerId({ entryAId, entryBId, winner }: RoundRobinResult): string {
  return winner === 'A' ? entryAId : entryBId;
}

export function getResultLoserId({ entryAId, entryBId, winner }: RoundRobinResult): string {
  return winner === 'A' ? entryBId : entryAId;
}

function isMatchTiebreak(sets: readonly SetScore[], set: SetScore, setIndex: number): boolean {
  const earlierSetsWon = countSetsWon(sets.slice(0, setIndex));
  const isDecidingSet = setIndex > 0 && setIndex === sets.length - 1 && earlierSetsWon.a === earlierSetsWon.b;
  return isDecidingSet && Math.max(set.a, set.b) >= MATCH_TIEBREAK_POINTS;
}

/** Returns the winner's sets minus the loser's. The set in which the loser retired goes to the winner. */
function calculateSetMargin({ sets, winner, completion }: RoundRobinResult): number {
  return calculateSum(
    orientSets(sets, winner).map(({ a, b }, setIndex) =>
      completion === 'retired' && setIndex === sets.length - 1 ? 1 : Math.sign(a - b),
    ),
  );
}

/** Returns the winner's games minus the loser's. Outside pickleball a match tiebreak is one game. */
function calculateGameMargin({ sets, winner }: RoundRobinResult, sport: Sport): number {
  return calculateSum(
    orientSets(sets, winner).map((set, setIndex) => {
      const isOneGame = sport !== 'pickleball' && isMatchTiebreak(sets, set, setIndex);
      return isOneGame ? Math.sign(set.a - set.b) : set.a - set.b;
    }),
  );
}

export function calculateEntryRecord(
  entryId: string,
  results: readonly RoundRobinResult[],
  sport: Sport,
): EntryRecord {
  const wins = results.filter((result) => getResultWinnerId(result) === entryId);
  const losses = results.filter((result) => getResultLoserId(result) === entryId);

  function calculateDifference(calculateMargin: (result: RoundRobinResult) => number): number {
    return calculateSum(wins.map(calculateMargin)) - calculateSum(losses.map(calculateMargin));
  }

  return {
    entryId,
    winCount: wins.length,
    lossCount: losses.length,
    setDifference: calculateDifference(calculateSetMargin),
    gameDifference: calculateDifference((result) => calculateGameMargin(result, sport)),
  };
}
