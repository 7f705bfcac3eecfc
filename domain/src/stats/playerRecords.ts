import type { ActivitySummary, MatchSummary } from '../activities';
import { collectByKey } from './collectByKey';
import { selectPlayedMatches, type WinLossRecord } from './records';

const MIN_SHARED_MATCH_COUNT = 2;

/** The viewer's record with or against the player `userId`. */
export interface PlayerRecord extends WinLossRecord {
  userId: string;
}

function calculatePlayerRecords(
  summaries: readonly ActivitySummary[],
  getUserIds: (match: MatchSummary) => string[],
): PlayerRecord[] {
  const results = selectPlayedMatches(summaries).flatMap(({ match }) =>
    getUserIds(match).map((userId) => ({ userId, isWin: match.isWin })),
  );

  return [...collectByKey(results, ({ userId }) => userId)].map(([userId, playerResults]) => {
    const wins = playerResults.filter(({ isWin }) => isWin).length;
    return { userId, wins, losses: playerResults.length - wins };
  });
}

function countMatches({ wins, losses }: WinLossRecord): number {
  return wins + losses;
}

/** Returns the record with the highest share of `outcome`. A tie goes to the record with more matches. */
function findHighestShare(
  records: readonly PlayerRecord[],
  outcome: keyof WinLossRecord,
): PlayerRecord | null {
  const [highestRecord] = records
    .filter((record) => record[outcome] > 0 && countMatches(record) >= MIN_SHARED_MATCH_COUNT)
    .sort(
      (first, second) =>
        second[outcome] / countMatches(second) - first[outcome] / countMatches(first) ||
        countMatches(second) - countMatches(first) ||
        first.userId.localeCompare(second.userId),
    );
  return highestRecord ?? null;
}

export function findBestPartner(summaries: readonly ActivitySummary[]): PlayerRecord | null {
  const records = calculatePlayerRecords(summaries, ({ partnerId }) => (partnerId ? [partnerId] : []));
  return findHighestShare(records, 'wins');
}

export function findToughestRival(summaries: readonly ActivitySummary[]): PlayerRecord | null {
  const records = calculatePlayerRecords(summaries, ({ opponentIds }) => opponentIds);
  return findHighestShare(records, 'losses');
}
